import * as z from 'zod';

export const REPEAT_COUNTS = [1, 3, 5, 'endless'] as const;

export const loopSettingsSchema = z.object({
  repeatCount: z.literal(REPEAT_COUNTS).default(1),
  /** Whether each play is followed by a silence of the same length, in which the user sings. */
  hasSilenceInterval: z.boolean().default(false),
});
export type LoopSettings = z.infer<typeof loopSettingsSchema>;

/** One run of the player from the start of a segment to its end. */
export interface LoopPass {
  /** Counted from 1. */
  repetition: number;
  phase: 'cantor' | 'silenceInterval';
}

export const FIRST_PASS: LoopPass = { repetition: 1, phase: 'cantor' };

/** Returns `undefined` after the last pass. */
export function getNextPass(pass: LoopPass, settings: LoopSettings): LoopPass | undefined {
  if (pass.phase === 'cantor' && settings.hasSilenceInterval) {
    return { ...pass, phase: 'silenceInterval' };
  }
  if (settings.repeatCount !== 'endless' && pass.repetition >= settings.repeatCount)
    return undefined;
  return { repetition: pass.repetition + 1, phase: 'cantor' };
}
