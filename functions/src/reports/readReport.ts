import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { parseDocument } from '@/domain/documents';
import { reportSchema, type Report } from '@/domain/reports/schemas';

import type { ServerContext } from '../serverContext';

export function getReportReference({ firestore }: ServerContext, reportId: string) {
  return firestore.doc(`reports/${reportId}`);
}

export async function readReport(
  context: ServerContext,
  transaction: Transaction,
  reportId: string,
): Promise<Report | undefined> {
  return parseDocument(await transaction.get(getReportReference(context, reportId)), reportSchema);
}

export async function requireReport(
  context: ServerContext,
  transaction: Transaction,
  reportId: string,
): Promise<Report> {
  const report = await readReport(context, transaction, reportId);
  if (!report) throw new HttpsError('not-found', `No report has reportId ${reportId}`);
  return report;
}
