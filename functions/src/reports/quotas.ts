import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as z from 'zod';

import { dateTimeSchema } from '@/domain/fields';
import { computeReportQuota, DAILY_REPORT_LIMIT } from '@/domain/reports/quota';

import type { ServerContext } from '../serverContext';

const submissionTimesSchema = z.array(dateTimeSchema).default([]);

export function getQuotaReference({ firestore }: ServerContext, userId: string) {
  return firestore.doc(`reportQuotas/${userId}`);
}

export async function readSubmissionTimes(
  context: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<Date[]> {
  const reference = getQuotaReference(context, userId);
  const snapshot = await (transaction?.get(reference) ?? reference.get());
  return submissionTimesSchema.parse(snapshot.get('submissionTimes'));
}

export function assertQuotaAvailable(submissionTimes: Date[]): void {
  const { nextAvailableAt } = computeReportQuota(submissionTimes, new Date());
  if (!nextAvailableAt) return;
  throw new HttpsError(
    'resource-exhausted',
    `The caller has submitted ${DAILY_REPORT_LIMIT} reports in 24 hours`,
    { reason: 'dailyLimit', nextAvailableAt: nextAvailableAt.toISOString() },
  );
}
