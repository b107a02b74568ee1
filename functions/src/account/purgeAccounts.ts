import { drainQuery } from '../firestore/drainQuery';
import { purgeDiscussions } from '../moderation/purgeDiscussions';
import { purgeReports } from '../reports/purgeReports';
import type { ServerContext } from '../serverContext';
import { findAuthAccount } from './authAccounts';
import { closeAccount } from './requestDeletion';

/** Every step is idempotent and the profile goes last, so the next run finishes a failed one. */
async function purgeAccount(context: ServerContext, userId: string): Promise<void> {
  const { auth, firestore } = context;
  // The request itself may have failed after it set deletionRequestedAt.
  await closeAccount(context, userId);

  await purgeDiscussions(context, userId);
  await purgeReports(context, userId);
  await drainQuery(
    firestore.collection('contactMessages').where('userId', '==', userId).select(),
    (batch, message) => batch.delete(message.ref),
  );

  const profile = firestore.doc(`users/${userId}`);
  for (const collection of await profile.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  if (await findAuthAccount(auth, { uid: userId })) await auth.deleteUser(userId);
  await profile.delete();
}

/** Erases the accounts that have `deletionRequestedAt`. One failure does not hold back the others. */
export async function purgeAccounts(context: ServerContext): Promise<void> {
  const requests = context.firestore.collection('users').orderBy('deletionRequestedAt').select();
  const errors: unknown[] = [];
  for (const { id: userId } of (await requests.get()).docs) {
    await purgeAccount(context, userId).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `purgeAccount failed for ${errors.length} account(s)`);
  }
}
