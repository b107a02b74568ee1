import {
  collectionGroup,
  deleteDoc,
  doc,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { createNewMessageSchema, MESSAGE_TYPES } from '@/domain/forums/discussion';

import {
  ALL_ACTORS,
  createGetRequest,
  createListRequest,
  findAllowedActors,
  isAllowed,
  MEMBERS,
  seedDocuments,
  UNBANNED_MEMBERS,
} from './actors';
import { buildMessageWrites, commitDocuments } from './messageWrites';

const PARENTS = {
  'threads/open': { hidden: false },
  'threads/closed': { hidden: true },
  'newsItems/open': { source: 'report' },
  'newsItems/closed': { source: 'editor' },
};

describe.each([
  { name: 'posts', closedParentReaders: ['editor'] },
  { name: 'comments', closedParentReaders: [] },
])('$name', ({ name, closedParentReaders }) => {
  const { parentField, maxTextLength } = MESSAGE_TYPES[name];
  const flagsPath = `${name}/hidden/private/moderation`;
  const stored = {
    [parentField]: 'open',
    userId: 'owner',
    flagged: false,
    hidden: false,
    createdAt: new Date(),
  };

  const buildWrites = (uid, fields, id = `new-${uid}`) =>
    buildMessageWrites(uid, `${name}/${id}`, { [parentField]: 'open', ...fields });
  const createSendRequest = (fields, id) => (firestore, uid) =>
    commitDocuments(firestore, buildWrites(uid, fields, id));
  const createVisibleListRequest = (parentId) =>
    createListRequest(name, { [parentField]: parentId, hidden: false });
  const createUpdateRequest = (id, fields) => (firestore) =>
    updateDoc(doc(firestore, name, id), fields);

  beforeEach(() =>
    seedDocuments({
      ...PARENTS,
      [`${name}/visible`]: stored,
      [`${name}/hidden`]: { ...stored, flagged: true, hidden: true },
      [`${name}/underClosed`]: { ...stored, [parentField]: 'closed' },
      [flagsPath]: { flaggedBy: ['otherMember'] },
    }),
  );

  test.each([
    ['anyone reads a visible one', createGetRequest(`${name}/visible`), ALL_ACTORS],
    ['anyone lists the visible ones of a parent', createVisibleListRequest('open'), ALL_ACTORS],
    ['anyone learns that an id is unused', createGetRequest(`${name}/unused`), ALL_ACTORS],
    ['only editors read a hidden one', createGetRequest(`${name}/hidden`), ['editor']],
    ['only editors list the flagged ones', createListRequest(name, { flagged: true }), ['editor']],
    [
      'no member reads one under a closed parent',
      createGetRequest(`${name}/underClosed`),
      closedParentReaders,
    ],
    [
      'no member lists those of a closed parent',
      createVisibleListRequest('closed'),
      closedParentReaders,
    ],
    [
      'no member lists those of a missing parent',
      createVisibleListRequest('missing'),
      closedParentReaders,
    ],
    [
      'no member lists without the hidden filter',
      createListRequest(name, { [parentField]: 'open' }),
      closedParentReaders,
    ],
    [
      'no member lists by author',
      createListRequest(name, { userId: 'owner', hidden: false }),
      closedParentReaders,
    ],
    ['only editors read flaggedBy', createGetRequest(flagsPath), ['editor']],
    [
      'no client writes flaggedBy',
      (firestore, uid) => setDoc(doc(firestore, flagsPath), { flaggedBy: [uid] }),
      [],
    ],
    ['no client deletes flaggedBy', (firestore) => deleteDoc(doc(firestore, flagsPath)), []],
    ['unbanned members create one', createSendRequest(), UNBANNED_MEMBERS],
    ['no client replaces one', createSendRequest({}, 'visible'), []],
    ['no client edits the text', createUpdateRequest('visible', { text: 'Edited' }), []],
    ['no client clears hidden', createUpdateRequest('hidden', { hidden: false }), []],
    [
      'only its author deletes one',
      (firestore) => deleteDoc(doc(firestore, name, 'visible')),
      ['owner'],
    ],
  ])('%s', async (_title, request, expectedActors) => {
    expect(await findAllowedActors(request)).toEqual(expectedActors);
  });

  test('members delete their own, banned members included', async () => {
    const messages = ALL_ACTORS.map((userId) => [`${name}/${userId}`, { ...stored, userId }]);
    await seedDocuments(Object.fromEntries(messages));

    const request = (firestore, uid) => deleteDoc(doc(firestore, name, uid));

    expect(await findAllowedActors(request)).toEqual(MEMBERS);
  });

  test.each([
    ['a forged userId', { userId: 'otherMember' }],
    ['a forged hidden', { hidden: true }],
    ['a forged flagged', { flagged: true }],
    ['a forged createdAt', { createdAt: new Date('2030-01-01T00:00:00Z') }],
    ['an extra field', { role: 'editor' }],
    ['a number as text', { text: 7 }],
    ['a leading space', { text: ' Amen' }],
    ['a trailing line break', { text: 'Amen\n' }],
    ['a closed parent', { [parentField]: 'closed' }],
    ['a missing parent', { [parentField]: 'missing' }],
  ])('one with %s is denied', async (_title, fields) => {
    expect(await isAllowed('owner', createSendRequest(fields))).toBe(false);
  });

  test.each([
    ['one character', '+', true],
    ['several lines', 'Amen\n\nآمين', true],
    ['Arabic of the maximum length', 'م'.repeat(maxTextLength), true],
    ['emoji of the maximum length', '🙏'.repeat(maxTextLength / 2), true],
    ['empty text', '', false],
    ['only a no-break space', '\u00A0', false],
    ['one character too many', 'a'.repeat(maxTextLength + 1), false],
    ['one emoji too many', '🙏'.repeat(maxTextLength / 2 + 1), false],
  ])('the rules and the form agree on %s', async (_title, text, expected) => {
    expect(createNewMessageSchema(name).safeParse({ text }).success).toBe(expected);
    expect(await isAllowed('owner', createSendRequest({ text }))).toBe(expected);
  });

  test.each([
    // A time ahead of the server keeps the case valid however slowly the test runs.
    ['before the interval has passed is denied', 60_000, false],
    ['five seconds after the previous one is accepted', -5000, true],
  ])('one sent %s', async (_title, offsetMs, expected) => {
    await seedDocuments({ 'rateLimits/owner': { postedAt: new Date(Date.now() + offsetMs) } });

    expect(await isAllowed('owner', createSendRequest())).toBe(expected);
  });

  test('a second one sent at once is denied', async () => {
    const results = await Promise.all(
      ['first', 'second'].map((id) => isAllowed('owner', createSendRequest({}, id))),
    );

    expect(results).toEqual([true, false]);
  });

  test.each([
    ['without the rate limit', { ...buildWrites('owner'), 'rateLimits/owner': null }],
    ['of two', { ...buildWrites('owner', {}, 'first'), ...buildWrites('owner', {}, 'second') }],
  ])('a commit %s is denied', async (_title, documents) => {
    await seedDocuments({
      'rateLimits/owner': { messagePath: `${name}/new-owner`, postedAt: new Date(0) },
    });

    expect(await isAllowed('owner', (firestore) => commitDocuments(firestore, documents))).toBe(
      false,
    );
  });
});

test('nobody lists the flags of all messages', async () => {
  const request = (firestore) => getDocsFromServer(collectionGroup(firestore, 'private'));

  expect(await findAllowedActors(request)).toEqual([]);
});

describe('rateLimits', () => {
  const path = 'rateLimits/owner';
  const createWriteRequest = (fields) => (firestore) =>
    setDoc(doc(firestore, path), {
      messagePath: 'posts/new',
      postedAt: serverTimestamp(),
      ...fields,
    });

  beforeEach(() => seedDocuments({ [path]: { postedAt: new Date(0) } }));

  test.each([
    ['only the owner writes one', createWriteRequest(), ['owner']],
    ['no client backdates one', createWriteRequest({ postedAt: new Date(1) }), []],
    ['no client adds a field', createWriteRequest({ role: 'editor' }), []],
    ['no client names another collection', createWriteRequest({ messagePath: 'users/owner' }), []],
    ['no client deletes one', (firestore) => deleteDoc(doc(firestore, path)), []],
    ['no client reads one', createGetRequest(path), []],
    ['no client lists them', createListRequest('rateLimits'), []],
  ])('%s', async (_title, request, expectedActors) => {
    expect(await findAllowedActors(request)).toEqual(expectedActors);
  });
});
