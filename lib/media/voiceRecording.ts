export interface VoiceRecording {
  /** An M4A file, relative to `documentDirectoryUri`. */
  fileName: string;
  durationSec: number;
  /** `WAVEFORM_BAR_COUNT` levels that span the whole recording. */
  levels: number[];
}

export const WAVEFORM_BAR_COUNT = 32;

const SILENCE_DECIBELS = -55;

/** Converts the recorder's metering to a level from 0 to 1. */
export function toLevel(decibels = SILENCE_DECIBELS): number {
  const level = Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
  return Math.round(level * 100) / 100;
}

/** Stretches or shrinks `levels` to one value for each bar of a waveform. */
export function resampleLevels(levels: number[]): number[] {
  return Array.from(
    { length: WAVEFORM_BAR_COUNT },
    (_, barIndex) =>
      levels[Math.floor(((barIndex + 0.5) * levels.length) / WAVEFORM_BAR_COUNT)] ?? 0,
  );
}
