import type { ImportResult, RowRefusal } from './contract';

/** Adds up the results of a file's batches and the rows that its parser refused. */
export function mergeResults(results: ImportResult[], fileRefusals: RowRefusal[]): ImportResult {
  const addedNames = results.flatMap((result) => result.addedNames);
  const refusals = [...fileRefusals, ...results.flatMap((result) => result.refusals)];
  return {
    newRowNumbers: results.flatMap((result) => result.newRowNumbers),
    changedRowNumbers: results.flatMap((result) => result.changedRowNumbers),
    unchangedCount: results.reduce((sum, result) => sum + result.unchangedCount, 0),
    refusals: refusals.sort((a, b) => a.rowNumber - b.rowNumber),
    // Every batch of a dry run reports the same missing name again.
    addedNames: [...new Map(addedNames.map((entry) => [entry.id, entry])).values()],
  };
}

/** The rows that `dryRun` found to be new or changed. */
export function getPendingRowNumbers(dryRun: ImportResult): Set<number> {
  return new Set([...dryRun.newRowNumbers, ...dryRun.changedRowNumbers]);
}
