import { HttpsError } from 'firebase-functions/https';

import type { NewProfile } from '@/domain/account/contracts';
import type { User } from '@/domain/account/user';

import { syncReporterName } from '../reports/reporterName';
import type { AdminClients, ServerContext } from '../serverContext';
import { findAuthAccount } from './authAccounts';

/** Does nothing when the profile exists, so that an interrupted sign-up can be repeated. */
export async function createProfile(
  { auth, firestore }: AdminClients,
  { displayName, lang, country }: NewProfile,
  { uid }: { uid: string },
): Promise<void> {
  // The ID token of a deleted account stays valid for up to an hour.
  const account = await findAuthAccount(auth, { uid });
  if (!account || account.disabled) {
    throw new HttpsError('permission-denied', 'The caller has no enabled Auth account');
  }

  const user: User = {
    id: uid,
    authId: uid,
    displayName,
    role: 'member',
    lang,
    country,
    createdAt: new Date(),
  };
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(`users/${uid}`));
    if (snapshot.exists) return;
    transaction.create(snapshot.ref, user);
    transaction.set(firestore.doc(`publicProfiles/${uid}`), { displayName });
  });
}

export async function renameProfile(
  context: ServerContext,
  { displayName }: { displayName: string },
  { id: userId }: Pick<User, 'id'>,
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(`users/${userId}`));
    // A concurrent deletion request has removed the public name, which must not come back.
    if (profile.get('deletionRequestedAt')) {
      throw new HttpsError('permission-denied', 'The caller has deletionRequestedAt set');
    }
    transaction.update(profile.ref, { displayName });
    transaction.set(firestore.doc(`publicProfiles/${userId}`), { displayName });
  });
  await syncReporterName(context, userId);
}
