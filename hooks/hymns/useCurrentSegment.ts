import type { LoopSegment, Recording } from '@/domain/hymns/schemas';
import { findSegmentAt } from '@/domain/practice/segments';

import { usePlayback } from '../playback/usePlayback';

// The store rounds the position down, which would put it before a segment that starts at 24.5 s.
const ROUNDING_ALLOWANCE_SEC = 0.99;

/** The segment of `recording` at the player's position, if the player has that recording. */
export function useCurrentSegment(recording: Recording | undefined): LoopSegment | undefined {
  return usePlayback(({ item, positionSec }) =>
    recording && item?.kind === 'recording' && item.id === recording.id
      ? findSegmentAt(recording.segments, positionSec + ROUNDING_ALLOWANCE_SEC)
      : undefined,
  );
}
