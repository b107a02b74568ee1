import * as z from 'zod';

import { dateTimeSchema, idSchema } from '../fields';
import type { SeasonIndex } from './catalogue';

/** The rules refuse a mark dated further ahead of the server's clock. */
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60_000;

/** The specification's `HymnProgress`, without the owner. */
export const hymnMarkSchema = z.object({
  hymnId: idSchema,
  /** The hymn's season when it was marked. */
  seasonId: idSchema,
  memorised: z.boolean(),
  /** Reviews passed in a row. */
  reviewCount: z.int().min(0),
  updatedAt: dateTimeSchema,
});
export type HymnMark = z.infer<typeof hymnMarkSchema>;

/** One person's marks on one phone. */
export const progressSchema = z.object({
  marks: z.record(idSchema, hymnMarkSchema),
  unsentHymnIds: z.array(idSchema),
  /** The server's time of the newest mark that this phone has fetched. */
  syncedAt: dateTimeSchema.optional(),
});
export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = { marks: {}, unsentHymnIds: [] };

/** The newest mark wins. The other fields break a tie, so that every phone picks the same one. */
export function supersedesMark(mark: HymnMark, other: HymnMark | undefined): boolean {
  if (!other) return true;
  const order =
    mark.updatedAt.getTime() - other.updatedAt.getTime() ||
    Number(mark.memorised) - Number(other.memorised) ||
    mark.reviewCount - other.reviewCount;
  return order > 0;
}

/** Adds marks made on this phone, which then wait to be sent. */
export function mergeLocalMarks(progress: Progress, localMarks: HymnMark[]): Progress {
  const marks = { ...progress.marks };
  const unsentHymnIds = new Set(progress.unsentHymnIds);
  for (const mark of localMarks) {
    if (!supersedesMark(mark, marks[mark.hymnId])) continue;
    marks[mark.hymnId] = mark;
    unsentHymnIds.add(mark.hymnId);
  }
  return { ...progress, marks, unsentHymnIds: [...unsentHymnIds] };
}

/** Adds marks that the server holds. Where the phone's mark is newer, it waits to be sent. */
export function mergeServerMarks(progress: Progress, serverMarks: HymnMark[]): Progress {
  const marks = { ...progress.marks };
  const unsentHymnIds = new Set(progress.unsentHymnIds);
  for (const serverMark of serverMarks) {
    const localMark = marks[serverMark.hymnId];
    if (localMark && supersedesMark(localMark, serverMark)) {
      unsentHymnIds.add(serverMark.hymnId);
    } else {
      marks[serverMark.hymnId] = serverMark;
      unsentHymnIds.delete(serverMark.hymnId);
    }
  }
  return { ...progress, marks, unsentHymnIds: [...unsentHymnIds] };
}

/** Dates the mark after the one that it replaces, even if the phone's clock is behind. */
export function recordMark(
  progress: Progress,
  mark: Omit<HymnMark, 'updatedAt'>,
  now: Date,
): Progress {
  const previousTime = progress.marks[mark.hymnId]?.updatedAt.getTime() ?? 0;
  const updatedAt = new Date(Math.max(now.getTime(), previousTime + 1));
  return mergeLocalMarks(progress, [{ ...mark, updatedAt }]);
}

export function listUnsentMarks(progress: Progress): HymnMark[] {
  return progress.unsentHymnIds.flatMap((hymnId) => progress.marks[hymnId] ?? []);
}

/** Makes marks sendable that were recorded while the phone's clock was far ahead. */
export function redateFutureMarks(progress: Progress, now: Date): Progress {
  const marks = { ...progress.marks };
  for (const mark of listUnsentMarks(progress)) {
    const isInFuture = mark.updatedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS;
    if (isInFuture) marks[mark.hymnId] = { ...mark, updatedAt: now };
  }
  return { ...progress, marks };
}

/** The marks of memorised hymns that are still in the course, each with its present season. */
export function listMemorisedMarks(
  marks: Progress['marks'],
  movedHymns: SeasonIndex['movedHymns'],
): HymnMark[] {
  return Object.values(marks)
    .filter((mark) => mark.memorised && movedHymns[mark.hymnId] !== null)
    .map((mark) => ({ ...mark, seasonId: movedHymns[mark.hymnId] ?? mark.seasonId }));
}
