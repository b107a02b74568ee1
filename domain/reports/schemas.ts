import * as z from 'zod';

import { createTextSchema, dateTimeSchema, idSchema, webUrlSchema } from '../fields';
import { newsItemSchema } from '../news/schemas';
import { MAX_MEDIA_DURATION_SEC, MEDIA_TYPES } from './mediaLimits';

export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 3000;
export const MAX_REJECT_REASON_LENGTH = 500;

/** What the reporter enters in the composer. */
export const reportFieldsSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH, 5),
  body: createTextSchema(MAX_BODY_LENGTH, 0),
  place: createTextSchema(120, 0),
  isNameShown: z.boolean(),
});
export type ReportFields = z.infer<typeof reportFieldsSchema>;

export const reportMediaFields = {
  mediaType: z.enum(MEDIA_TYPES),
  mediaUrl: webUrlSchema,
  durationSec: z.int().min(0).max(MAX_MEDIA_DURATION_SEC).optional(),
  /** The bars of a recording's waveform. */
  levels: z.array(z.number().min(0).max(1)).max(100).optional(),
};

/** The private record, which only its author and editors read. */
export const reportSchema = reportFieldsSchema.extend({
  id: idSchema,
  userId: idSchema,
  ...reportMediaFields,
  /** The statuses `draft` and `uploading` exist only in the outbox on the phone. */
  status: z.enum(['submitted', 'published', 'rejected']),
  rejectReason: z.string().optional(),
  createdAt: dateTimeSchema,
  /** Stored as null until it is set, because a query cannot match a missing field. */
  withdrawnAt: dateTimeSchema.nullable().default(null),
  unpublishedAt: dateTimeSchema.optional(),
});
export type Report = z.infer<typeof reportSchema>;

/** The public copy in `newsItems`. It holds neither `userId` nor the time of submission. */
export const publishedReportSchema = newsItemSchema.extend({
  source: z.literal('report'),
  place: z.string(),
  ...reportMediaFields,
  reporterName: z.string().optional(),
});
export type PublishedReport = z.infer<typeof publishedReportSchema>;

export type ReportState = Report['status'] | 'withdrawn' | 'unpublished';

/** `status`, unless the report has since been withdrawn or unpublished. */
export function getReportState(report: Report): ReportState {
  if (report.withdrawnAt) return 'withdrawn';
  return report.unpublishedAt ? 'unpublished' : report.status;
}

export function getReportPageUrl(publicBaseUrl: string, reportId: string): string {
  return `${publicBaseUrl}/reports/${reportId}`;
}
