import * as z from 'zod';

import { dateTimeSchema } from '../fields';

export const DAILY_REPORT_LIMIT = 5;
const QUOTA_WINDOW_MS = 24 * 60 * 60_000;

export const reportQuotaSchema = z.object({
  remainingCount: z.int(),
  /** Set when `remainingCount` is 0. */
  nextAvailableAt: dateTimeSchema.optional(),
});
export type ReportQuota = z.infer<typeof reportQuotaSchema>;

/** The submissions of the 24 hours before `now`. */
export function filterRecentSubmissions(submissionTimes: Date[], now: Date): Date[] {
  return submissionTimes.filter((time) => now.getTime() - time.getTime() < QUOTA_WINDOW_MS);
}

export function computeReportQuota(submissionTimes: Date[], now: Date): ReportQuota {
  const recentTimes = filterRecentSubmissions(submissionTimes, now);
  if (recentTimes.length < DAILY_REPORT_LIMIT) {
    return { remainingCount: DAILY_REPORT_LIMIT - recentTimes.length };
  }
  const oldestTimeMs = Math.min(...recentTimes.map((time) => time.getTime()));
  return { remainingCount: 0, nextAvailableAt: new Date(oldestTimeMs + QUOTA_WINDOW_MS) };
}
