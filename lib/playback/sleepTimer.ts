export const SLEEP_TIMER_MINUTES = [5, 15, 30, 45, 60];

/** A deadline instead of a timeout, because timers stop on a locked Android phone. */
export type SleepTimer =
  { type: 'minutes'; minutes: number; endsAt: number } | { type: 'endOfItem' };

interface Timeline {
  positionSec: number;
  durationSec: number;
  rate: number;
}

export function createMinutesTimer(minutes: number, now: number): SleepTimer {
  return { type: 'minutes', minutes, endsAt: now + minutes * 60_000 };
}

export function hasTimerExpired(timer: SleepTimer | undefined, now: number): boolean {
  return timer?.type === 'minutes' && now >= timer.endsAt;
}

/** The clock time until `timer` stops playback. */
export function getTimerRemainingSec(timer: SleepTimer, timeline: Timeline, now: number): number {
  const remainingSec =
    timer.type === 'minutes'
      ? (timer.endsAt - now) / 1000
      : (timeline.durationSec - timeline.positionSec) / timeline.rate;
  return Math.max(0, Math.ceil(remainingSec));
}
