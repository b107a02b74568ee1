import { subDays } from 'date-fns/subDays';

import type { User } from '@/domain/account/user';
import type { AdminClients } from '@/functions/src/serverContext';

export const TEST_PASSWORD = 'naqous-dev';

export interface Login extends Partial<User> {
  id: string;
  email: string;
  displayName: string;
  isEmailVerified?: boolean;
}

export const TEST_LOGINS = {
  member: { id: 'seed-member', email: 'member@naqous.example', displayName: 'Mariam' },
  otherMember: { id: 'seed-other-member', email: 'other@naqous.example', displayName: 'مينا' },
  editor: {
    id: 'seed-editor',
    email: 'editor@naqous.example',
    displayName: 'Verena',
    role: 'editor',
  },
  otherEditor: {
    id: 'seed-other-editor',
    email: 'other-editor@naqous.example',
    displayName: 'كيرلس عادل',
    role: 'editor',
  },
  bannedMember: {
    id: 'seed-banned-member',
    email: 'banned@naqous.example',
    displayName: 'Holy Family Tours and Travel Best Offers',
    bannedAt: subDays(new Date(), 3),
    isEmailVerified: false,
  },
} satisfies Record<string, Login>;

/** Creates an account with its profile, as sign-up and the editor grant would. */
export async function createAccount(
  { auth, firestore }: AdminClients,
  { email, isEmailVerified = true, ...profile }: Login,
): Promise<void> {
  const { id, displayName, role = 'member' } = profile;
  await auth.createUser({
    uid: id,
    email,
    password: TEST_PASSWORD,
    emailVerified: isEmailVerified,
  });
  if (role === 'editor') await auth.setCustomUserClaims(id, { editor: true });

  const user: User = {
    authId: id,
    role,
    lang: 'en',
    country: 'EG',
    createdAt: new Date(),
    ...profile,
  };
  await firestore.doc(`users/${id}`).set(user);
  await firestore.doc(`publicProfiles/${id}`).set({ displayName });
}

export async function seedAccounts(clients: AdminClients): Promise<void> {
  const createdAt = subDays(new Date(), 120);
  for (const login of Object.values(TEST_LOGINS)) {
    await createAccount(clients, { ...login, createdAt });
  }
}
