import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { AdminClients } from '../serverContext';

export function setMemberBanned(
  { firestore }: AdminClients,
  { userId, isBanned }: { userId: string; isBanned: boolean },
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    if (!user.exists) throw new HttpsError('not-found', `${user.ref.path} does not exist`);
    // A banned editor has no access, so two editors could otherwise lock each other out.
    if (isBanned && user.get('role') === 'editor') {
      throw new HttpsError('failed-precondition', `${user.ref.path} has role editor`, {
        reason: 'isEditor',
      });
    }
    transaction.update(user.ref, {
      bannedAt: isBanned ? FieldValue.serverTimestamp() : FieldValue.delete(),
    });
  });
}
