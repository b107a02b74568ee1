interface SermonProgress {
  itemId: string;
  isFinished: boolean;
}

/**
 * The index in `sermonIds` of the part that was played last, or of the next one if it was finished.
 * `progressList` has the most recent first. `undefined` if no part is left to continue with.
 */
export function findPartToContinue(
  sermonIds: string[],
  progressList: SermonProgress[],
): number | undefined {
  const lastPlayed = progressList.find((progress) => sermonIds.includes(progress.itemId));
  if (!lastPlayed) return undefined;

  const index = sermonIds.indexOf(lastPlayed.itemId) + (lastPlayed.isFinished ? 1 : 0);
  return index < sermonIds.length ? index : undefined;
}
