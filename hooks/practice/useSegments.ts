import { useStoredValue, useStoreUpdater } from '@/contexts/StorageContext';
import type { LoopSegment, Recording } from '@/domain/hymns/schemas';
import { isSameSegment, removeDuplicateSegments } from '@/domain/practice/segments';
import { PRACTICE_STORE } from '@/lib/practice/practiceStore';
import { useLocale } from '../useLocale';

/** The editors' segments of `recording`, followed by the user's own. */
export function useSegments(recording: Recording) {
  const { t, formatPosition } = useLocale();
  const ownSegments =
    useStoredValue(PRACTICE_STORE, (data) => data.ownSegments[recording.id]) ?? [];
  const updatePractice = useStoreUpdater(PRACTICE_STORE);
  const segments = removeDuplicateSegments([...recording.segments, ...ownSegments]);

  function saveOwnSegments(newSegments: LoopSegment[]) {
    const sortedSegments = removeDuplicateSegments(newSegments).sort(
      (a, b) => a.startSec - b.startSec,
    );
    updatePractice((data) => ({
      ...data,
      ownSegments: { ...data.ownSegments, [recording.id]: sortedSegments },
    }));
  }

  function getSegmentName(segment: LoopSegment | undefined): string {
    const index = segments.findIndex((other) => isSameSegment(other, segment));
    return segment ? t('practice.part', { number: index + 1 }) : t('practice.wholeHymn');
  }

  function formatSegmentRange({ startSec, endSec }: LoopSegment): string {
    return t('practice.range', { start: formatPosition(startSec), end: formatPosition(endSec) });
  }

  return { segments, ownSegments, saveOwnSegments, getSegmentName, formatSegmentRange };
}
