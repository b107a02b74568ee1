import type { LoopSegment } from '../hymns/schemas';

/** A shorter loop would end before the player has finished seeking to its start. */
export const MIN_SEGMENT_DURATION_SEC = 1;

export function findSegmentAt(segments: LoopSegment[], positionSec: number) {
  return segments.find(({ startSec, endSec }) => startSec <= positionSec && positionSec < endSec);
}

export function coversVerse(segment: LoopSegment | undefined, verseNumber: number | undefined) {
  if (segment?.firstVerse === undefined || verseNumber === undefined) return false;
  const { firstVerse, lastVerse = firstVerse } = segment;
  return firstVerse <= verseNumber && verseNumber <= lastVerse;
}

/** Identifies a segment within its recording. `undefined` stands for the whole recording. */
export function getSegmentKey(segment: LoopSegment | undefined): string {
  return segment ? `${segment.startSec}-${segment.endSec}` : 'whole';
}

export function isSameSegment(a: LoopSegment | undefined, b: LoopSegment | undefined): boolean {
  return getSegmentKey(a) === getSegmentKey(b);
}

/** Keeps the first of each group of segments with equal times. */
export function removeDuplicateSegments(segments: LoopSegment[]): LoopSegment[] {
  const keys = segments.map(getSegmentKey);
  return segments.filter((segment, index) => keys.indexOf(getSegmentKey(segment)) === index);
}
