import { getEmulatorVariables, getOrigin } from '@/dev/backend/address';
import { createAccount, TEST_PASSWORD } from '@/dev/seed/accounts';
import { writeContent } from '@/functions/src/content/writeContent';
import { getAdminClients } from '@/functions/src/serverContext';

if (!process.env.NAQOUS_BACKEND_ADDRESSES) {
  throw new Error('NAQOUS_BACKEND_ADDRESSES is unset; run this file with `npm test -- PATH`');
}

/** The backend of this Jest worker. It is emptied before each test. */
export const backendAddress = JSON.parse(process.env.NAQOUS_BACKEND_ADDRESSES)[
  Number(process.env.JEST_WORKER_ID) - 1
];
Object.assign(process.env, getEmulatorVariables(backendAddress));

export const mediaOrigin = getOrigin(backendAddress, 'media');

/** Admin SDK clients, which bypass the rules. */
export const admin = getAdminClients();

/** Saves catalogue items through the server's own write path. */
export function saveContent(contentType, items) {
  return writeContent(admin.firestore, contentType, items);
}

export async function readDocument(path) {
  return (await admin.firestore.doc(path).get()).data();
}

/** Creates an account with a profile. `profile` overrides fields of `User`. */
export async function createMember(profile = {}) {
  const id = profile.id ?? `uid-${crypto.randomUUID()}`;
  const login = {
    id,
    email: `${id.replace('uid-', 'mail-')}@naqous.example`,
    displayName: 'Mariam',
    ...profile,
  };
  await createAccount(admin, login);
  return { role: 'member', ...login, password: TEST_PASSWORD };
}

export function createEditor(profile = {}) {
  return createMember({ displayName: 'Verena', role: 'editor', ...profile });
}
