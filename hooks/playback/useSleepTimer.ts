import { useCallback, useSyncExternalStore } from 'react';

import { useAudioController } from '@/contexts/PlaybackContext';
import { getTimerRemainingSec } from '@/lib/playback/sleepTimer';

import { usePlayback } from './usePlayback';

const COUNTDOWN_INTERVAL_MS = 500;

/** The running sleep timer with its countdown, which continues while playback is paused. */
export function useSleepTimer() {
  const { store } = useAudioController();
  const timer = usePlayback((state) => state.sleepTimer);

  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const interval = timer && setInterval(onTick, COUNTDOWN_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    [timer],
  );
  const remainingSec = useSyncExternalStore(subscribeToClock, () =>
    timer ? getTimerRemainingSec(timer, store.getState(), Date.now()) : 0,
  );

  const hasExpired = timer?.type === 'minutes' && remainingSec === 0;
  return timer && !hasExpired ? { ...timer, remainingSec } : undefined;
}
