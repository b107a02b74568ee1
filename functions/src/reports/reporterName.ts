import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { userSchema } from '@/domain/account/user';
import { parseDocument, parseDocuments } from '@/domain/documents';
import { getReportState, reportSchema } from '@/domain/reports/schemas';

import type { ServerContext } from '../serverContext';

/** Resolves to `undefined` once the user has requested deletion. */
export async function readReporterName(
  { firestore }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<string | undefined> {
  const user = parseDocument(await transaction.get(firestore.doc(`users/${userId}`)), userSchema);
  return user?.deletionRequestedAt ? undefined : user?.displayName;
}

/** Applies a changed name or a deletion request to the published reports that show the user's name. */
export async function syncReporterName(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  const namedReports = firestore
    .collection('reports')
    .where('userId', '==', userId)
    .where('isNameShown', '==', true);

  await firestore.runTransaction(async (transaction) => {
    const name = await readReporterName(context, transaction, userId);
    const reports = parseDocuments((await transaction.get(namedReports)).docs, reportSchema);
    const publicCopies = await Promise.all(
      reports
        .filter((report) => getReportState(report) === 'published')
        .map((report) => transaction.get(firestore.doc(`newsItems/${report.id}`))),
    );
    for (const { exists, ref } of publicCopies) {
      if (exists) transaction.update(ref, { reporterName: name ?? FieldValue.delete() });
    }
  });
}
