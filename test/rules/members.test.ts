import {
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {
  createGetRequest,
  createListRequest,
  findAllowedActors,
  isAllowed,
  MEMBERS,
  seedDocuments,
} from './actors';

const MARKED_AT = new Date('2026-01-02T00:00:00Z');
const DAY_MS = 24 * 60 * 60 * 1000;

describe('users', () => {
  const createUpdateRequest = (fields) => (firestore, uid) =>
    updateDoc(doc(firestore, 'users', uid), fields);

  test.each([
    [
      'a profile is read by its owner and editors',
      createGetRequest('users/owner'),
      ['editor', 'owner'],
    ],
    ['only editors list members', createListRequest('users'), ['editor']],
    [
      'members change their language and country',
      createUpdateRequest({ lang: 'ar', country: 'CA' }),
      MEMBERS,
    ],
    [
      'only its owner changes a profile',
      (firestore) => updateDoc(doc(firestore, 'users/owner'), { lang: 'ar' }),
      ['owner'],
    ],
    [
      'no client creates or replaces a profile',
      (firestore, uid) => setDoc(doc(firestore, 'users', uid), { lang: 'en', country: 'EG' }),
      [],
    ],
    [
      'no client deletes a profile',
      (firestore, uid) => deleteDoc(doc(firestore, 'users', uid)),
      [],
    ],
  ])('%s', async (_title, request, expectedActors) => {
    expect(await findAllowedActors(request)).toEqual(expectedActors);
  });

  test.each(['withoutProfile', 'banned', 'deletionRequested'])(
    'the actor %s reads the state of its own profile',
    async (actor) => {
      expect(await isAllowed(actor, createGetRequest(`users/${actor}`))).toBe(true);
    },
  );

  test.each([
    ['a forged role', 'owner', { role: 'editor' }],
    ['a new displayName', 'owner', { displayName: 'Verena' }],
    ['a forged createdAt', 'owner', { createdAt: MARKED_AT }],
    ['an extra field', 'owner', { isVerified: true }],
    ['an unknown language', 'owner', { lang: 'fr' }],
    ['a three-letter country', 'owner', { country: 'EGY' }],
    ['the removal of bannedAt', 'banned', { bannedAt: deleteField() }],
    [
      'the removal of deletionRequestedAt',
      'deletionRequested',
      { deletionRequestedAt: deleteField() },
    ],
  ])('an update with %s is denied', async (_title, actor, fields) => {
    expect(await isAllowed(actor, createUpdateRequest(fields))).toBe(false);
  });
});

describe('reports', () => {
  test('members list their own reports', async () => {
    const request = (firestore, uid) => createListRequest('reports', { userId: uid })(firestore);

    expect(await findAllowedActors(request)).toEqual(MEMBERS);
  });

  test('only the author and editors list the reports of one member', async () => {
    const request = createListRequest('reports', { userId: 'owner' });

    expect(await findAllowedActors(request)).toEqual(['editor', 'owner']);
  });
});

function buildProgress(userId, fields) {
  return {
    userId,
    hymnId: 'tenen',
    seasonId: 'kiahk',
    memorised: true,
    reviewCount: 0,
    updatedAt: MARKED_AT,
    syncedAt: serverTimestamp(),
    ...fields,
  };
}

describe.each([
  {
    name: 'hymnProgress',
    documentId: 'tenen',
    buildData: buildProgress,
    invalidFields: [
      ['a forged userId', { userId: 'otherMember' }],
      ['the id of another hymn', { hymnId: 'golgotha' }],
      ['an empty seasonId', { seasonId: '' }],
      ['text as memorised', { memorised: 'yes' }],
      ['a negative reviewCount', { reviewCount: -1 }],
      ['a number as updatedAt', { updatedAt: 1 }],
      ['updatedAt two days ahead', { updatedAt: new Date(Date.now() + 2 * DAY_MS) }],
      ['a forged syncedAt', { syncedAt: MARKED_AT }],
    ],
  },
  {
    name: 'pushTokens',
    documentId: 'token',
    buildData: () => ({ updatedAt: serverTimestamp() }),
    invalidFields: [['a forged updatedAt', { updatedAt: MARKED_AT }]],
  },
  {
    name: 'blockedUsers',
    documentId: 'author',
    buildData: () => ({ blockedUserId: 'author', createdAt: serverTimestamp() }),
    invalidFields: [
      ['another blockedUserId', { blockedUserId: 'otherMember' }],
      ['a forged createdAt', { createdAt: MARKED_AT }],
    ],
  },
])('$name', ({ name, documentId, buildData, invalidFields }) => {
  const getPath = (userId) => `users/${userId}/${name}/${documentId}`;
  const writeDocument = (firestore, userId, fields) =>
    setDoc(doc(firestore, getPath(userId)), { ...buildData(userId), ...fields });

  beforeEach(() => seedDocuments({ 'users/author': { role: 'member' } }));

  test.each([
    ['members write their own', writeDocument, MEMBERS],
    ['only the owner writes one', (firestore) => writeDocument(firestore, 'owner'), ['owner']],
    ['only the owner reads one', createGetRequest(getPath('owner')), ['owner']],
    ['only the owner lists them', createListRequest(`users/owner/${name}`), ['owner']],
    [
      'nobody lists those of all members',
      (firestore) => getDocsFromServer(collectionGroup(firestore, name)),
      [],
    ],
  ])('%s', async (_title, request, expectedActors) => {
    expect(await findAllowedActors(request)).toEqual(expectedActors);
  });

  test.each([...invalidFields, ['an extra field', { note: 'text' }]])(
    'a write with %s is denied',
    async (_title, fields) => {
      const request = (firestore) => writeDocument(firestore, 'owner', fields);

      expect(await isAllowed('owner', request)).toBe(false);
    },
  );
});

test.each([
  ['pushTokens', ['owner']],
  ['blockedUsers', ['owner']],
  ['hymnProgress', []],
])('a document in %s is deleted by %j', async (name, expectedActors) => {
  const request = (firestore) => deleteDoc(doc(firestore, `users/owner/${name}/existing`));

  expect(await findAllowedActors(request)).toEqual(expectedActors);
});

test.each([
  ['a stale hymn mark is denied', -1, false],
  ['a repeated hymn mark is accepted', 0, true],
  ['a newer hymn mark is accepted', 1, true],
])('%s', async (_title, offsetMs, expected) => {
  const path = 'users/owner/hymnProgress/tenen';
  await seedDocuments({ [path]: { updatedAt: MARKED_AT } });
  const progress = buildProgress('owner', { updatedAt: new Date(MARKED_AT.getTime() + offsetMs) });

  const request = (firestore) => setDoc(doc(firestore, path), progress);

  expect(await isAllowed('owner', request)).toBe(expected);
});

test.each([
  ['oneself', 'owner'],
  ['a deleted account', 'withoutProfile'],
])('blocking %s is denied', async (_title, blockedUserId) => {
  const request = (firestore) =>
    setDoc(doc(firestore, 'users/owner/blockedUsers', blockedUserId), {
      blockedUserId,
      createdAt: serverTimestamp(),
    });

  expect(await isAllowed('owner', request)).toBe(false);
});
