import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';

/** Unlike `getUser`, it resolves to `undefined` for an account that does not exist. */
export async function findAuthAccount(
  auth: Auth,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}
