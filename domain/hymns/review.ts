import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { HymnMark } from './progress';

const REVIEW_INTERVAL_DAYS = [1, 3, 7, 14, 30, 60, 120];

// Most hymns are sung once a year, so each comes up at least twice before its season returns.
const MAX_REVIEW_INTERVAL_DAYS = 180;

export function getReviewIntervalDays(reviewCount: number): number {
  return REVIEW_INTERVAL_DAYS[reviewCount] ?? MAX_REVIEW_INTERVAL_DAYS;
}

function getDueTime(mark: HymnMark): number {
  return startOfDay(addDays(mark.updatedAt, getReviewIntervalDays(mark.reviewCount))).getTime();
}

/** The marks whose review is due on the local day of `now` or earlier, longest overdue first. */
export function listDueMarks(memorisedMarks: HymnMark[], now: Date): HymnMark[] {
  return memorisedMarks
    .filter((mark) => getDueTime(mark) <= now.getTime())
    .sort((a, b) => getDueTime(a) - getDueTime(b));
}
