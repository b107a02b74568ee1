const INTERRUPTIONS = ['noConnection', 'unavailable', 'waitingForWifi'] as const;

/** The reasons for which a stream that the user started is silent. */
export type StreamInterruption = (typeof INTERRUPTIONS)[number];

export type StreamStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'ended' | StreamInterruption;

export function isInterrupted(status: StreamStatus): status is StreamInterruption {
  return INTERRUPTIONS.some((interruption) => interruption === status);
}

export function isRunning(status: StreamStatus): boolean {
  return status === 'loading' || status === 'playing';
}

/** Whether the stream plays or is expected to start by itself, so that its button offers Pause. */
export function isPlayRequested(status: StreamStatus): boolean {
  return isRunning(status) || status === 'noConnection' || status === 'waitingForWifi';
}
