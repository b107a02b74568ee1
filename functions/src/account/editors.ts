import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { userSchema } from '@/domain/account/user';
import { parseDocument } from '@/domain/documents';

import type { AdminClients } from '../serverContext';
import { findAuthAccount } from './authAccounts';
import { createRefusal } from './refusals';

/** Reads the editors in `transaction`, so that two of them cannot remove each other at once. */
export async function assertNotLastEditor(transaction: Transaction, profile: DocumentSnapshot) {
  if (profile.get('role') !== 'editor') return;
  const editors = await transaction.get(profile.ref.parent.where('role', '==', 'editor').limit(2));
  if (editors.size < 2) throw createRefusal('lastEditor', `${profile.ref.path} is the last editor`);
}

export async function grantEditor(
  { auth, firestore }: AdminClients,
  { email }: { email: string },
): Promise<{ displayName: string }> {
  const account = await findAuthAccount(auth, { email });
  if (!account) throw createRefusal('accountNotFound', `No account has the e-mail ${email}`);
  // Anyone can sign up with another person's address, and editors see who sent each report.
  if (!account.emailVerified) {
    throw createRefusal('emailNotVerified', `The account of ${email} has emailVerified false`);
  }

  return firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(`users/${account.uid}`));
    const user = parseDocument(profile, userSchema);
    if (!user || user.deletionRequestedAt) {
      throw createRefusal('accountNotFound', `The account of ${email} has no active profile`);
    }
    if (user.bannedAt)
      throw createRefusal('memberBanned', `The profile of ${email} has bannedAt set`);

    // The app refreshes its ID token as soon as it sees the role, so the claim comes first.
    await auth.setCustomUserClaims(account.uid, { editor: true });
    transaction.update(profile.ref, { role: 'editor' });
    return { displayName: user.displayName };
  });
}

export async function revokeEditor(
  { auth, firestore }: AdminClients,
  { userId }: { userId: string },
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(`users/${userId}`));
    if (!profile.exists) throw createRefusal('accountNotFound', `users/${userId} does not exist`);
    await assertNotLastEditor(transaction, profile);
    transaction.update(profile.ref, { role: 'member' });
  });
  await auth.setCustomUserClaims(userId, null);
}
