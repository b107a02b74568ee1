import type { DailyEntry } from '@/domain/daily/schemas';

import { computeDigest } from '../digest';

/** The parts of an entry that the fill writes. The fields of a part are replaced together. */
const GENERATED_PARTS = {
  copticDate: ({ copticDate }) => ({ copticDate }),
  verse: ({ verseRef, verseText }) => ({ verseRef, verseText }),
  readings: ({ readings }) => ({ readings }),
  synaxarium: ({ synaxarium }) => ({ synaxarium }),
} satisfies Record<string, (entry: DailyEntry) => Partial<DailyEntry>>;

/** The hash of each part as the fill last wrote it, by the part's name. */
type PartHashes = Record<string, string>;

function isEmptyPart(part: Partial<DailyEntry>): boolean {
  return Object.values(part).every((value) => value.length === 0);
}

/**
 * Takes from `generatedEntry` the parts that are empty in `storedEntry` or still as the fill wrote
 * them. Any other part is an editor's work and stays.
 */
export function mergeEntry(
  storedEntry: DailyEntry | undefined,
  storedHashes: PartHashes,
  generatedEntry: DailyEntry,
) {
  const entry = { ...(storedEntry ?? generatedEntry) };
  const hashes = { ...storedHashes };

  for (const [name, selectPart] of Object.entries(GENERATED_PARTS)) {
    const storedPart = storedEntry ? selectPart(storedEntry) : {};
    if (isEmptyPart(storedPart) || computeDigest(storedPart) === storedHashes[name]) {
      Object.assign(entry, selectPart(generatedEntry));
      hashes[name] = computeDigest(selectPart(generatedEntry));
    }
  }
  return { entry, hashes };
}
