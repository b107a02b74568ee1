import { syncReporterName } from '../reports/reporterName';
import type { ServerContext } from '../serverContext';
import { findAuthAccount } from './authAccounts';
import { assertNotLastEditor } from './editors';
import { createRefusal } from './refusals';

/** Ends every session of the account and removes its name from published reports. Idempotent. */
export async function closeAccount(context: ServerContext, userId: string): Promise<void> {
  const { auth } = context;
  await syncReporterName(context, userId);
  if (!(await findAuthAccount(auth, { uid: userId }))) return;

  await auth.updateUser(userId, { disabled: true });
  await auth.setCustomUserClaims(userId, null);
  await auth.revokeRefreshTokens(userId);
}

/** Removes the name and the sign-in at once. `purgeAccounts` removes everything else. */
export async function requestDeletion(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(`users/${userId}`));
    if (profile.get('deletionRequestedAt')) return;

    await assertNotLastEditor(transaction, profile);
    transaction.update(profile.ref, {
      deletionRequestedAt: new Date(),
      displayName: '',
      role: 'member',
    });
    transaction.delete(firestore.doc(`publicProfiles/${userId}`));
  });
  await closeAccount(context, userId);
}

export async function requestDeletionByEmail(
  context: ServerContext,
  { email }: { email: string },
): Promise<void> {
  const account = await findAuthAccount(context.auth, { email });
  if (!account) throw createRefusal('accountNotFound', `No account has the e-mail ${email}`);

  const profile = await context.firestore.doc(`users/${account.uid}`).get();
  // An account whose sign-up was never finished owns no document.
  if (profile.exists) await requestDeletion(context, account.uid);
  else await context.auth.deleteUser(account.uid);
}
