import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setLogLevel,
  where,
} from 'firebase/firestore';

import { PROJECT_ID } from '@/dev/backend/address';
import { admin, backendAddress } from '@/test/support/backend';

const PAST_DATE = new Date('2026-01-01T00:00:00Z');
const EDITOR_CLAIMS = { editor: true };

// The name of an actor is also its uid. The owner acts last, so that the others meet the owner's
// documents unchanged.
const ACTORS = {
  guest: {},
  withoutProfile: {},
  otherMember: { profile: {} },
  editor: { claims: EDITOR_CLAIMS, profile: { role: 'editor' } },
  banned: { profile: { bannedAt: PAST_DATE } },
  deletionRequested: { profile: { deletionRequestedAt: PAST_DATE } },
  demotedEditor: { claims: EDITOR_CLAIMS, profile: {} },
  owner: { profile: {} },
};

export const ALL_ACTORS = Object.keys(ACTORS);
export const MEMBERS = ['otherMember', 'editor', 'banned', 'demotedEditor', 'owner'];
export const UNBANNED_MEMBERS = MEMBERS.filter((actor) => actor !== 'banned');

let environment;
const clients = {};

beforeAll(async () => {
  // The SDK logs each denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: backendAddress.host, port: backendAddress.ports.firestore },
  });
  for (const [uid, { claims }] of Object.entries(ACTORS)) {
    const context =
      uid === 'guest'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid, claims);
    clients[uid] = context.firestore();
  }
});

beforeEach(() => {
  const profiles = Object.entries(ACTORS)
    .filter(([, { profile }]) => profile)
    .map(([uid, { profile }]) => [
      `users/${uid}`,
      { displayName: 'Mariam', role: 'member', lang: 'en', country: 'EG', ...profile },
    ]);
  return seedDocuments(Object.fromEntries(profiles));
});

afterAll(() => environment.cleanup());

/** Writes `{ path: data }` without the rules. */
export async function seedDocuments(documents) {
  const batch = admin.firestore.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(admin.firestore.doc(path), data);
  await batch.commit();
}

/** Whether the rules accept `request(firestore, uid)` from `actor`. */
export async function isAllowed(actor, request) {
  try {
    await request(clients[actor], actor);
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

export async function findAllowedActors(request) {
  const allowedActors = [];
  for (const actor of ALL_ACTORS) {
    if (await isAllowed(actor, request)) allowedActors.push(actor);
  }
  return allowedActors;
}

export function createGetRequest(path) {
  return (firestore) => getDocFromServer(doc(firestore, path));
}

/** `filters` maps each field to the value that it must equal. */
export function createListRequest(path, filters = {}) {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return (firestore) => getDocsFromServer(query(collection(firestore, path), ...constraints));
}
