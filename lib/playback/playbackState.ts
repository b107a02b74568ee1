import type { AudioItem } from './audioItem';
import type { SleepTimer } from './sleepTimer';
import type { StreamStatus } from './streamStatus';

export interface PlaybackState {
  item: AudioItem | undefined;
  status: StreamStatus;
  /** In whole seconds, so that what shows it renders once a second. */
  positionSec: number;
  /** 0 for a live stream and while the length is unknown. */
  durationSec: number;
  rate: number;
  sleepTimer: SleepTimer | undefined;
}

export const IDLE_PLAYBACK_STATE: PlaybackState = {
  item: undefined,
  status: 'idle',
  positionSec: 0,
  durationSec: 0,
  rate: 1,
  sleepTimer: undefined,
};

/** A truncated file reports its own short length, so the catalogue's length counts if it is longer. */
export function getExpectedDurationSec({ item, durationSec }: PlaybackState): number {
  return Math.round(Math.max(durationSec, item?.durationSec ?? 0));
}
