import { deleteDoc, doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { MAX_THREAD_TITLE_LENGTH } from '@/domain/forums/discussion';

import {
  ALL_ACTORS,
  createGetRequest,
  createListRequest,
  findAllowedActors,
  isAllowed,
  seedDocuments,
  UNBANNED_MEMBERS,
} from './actors';
import { buildMessageWrites, commitDocuments } from './messageWrites';

const FUTURE_DATE = new Date('2030-01-01T00:00:00Z');

/** `otherWrites` replaces documents of the commit, by path. */
function createStartRequest(fields, otherWrites) {
  return (firestore, uid) =>
    commitDocuments(firestore, {
      [`threads/new-${uid}`]: {
        forumId: 'hymns',
        userId: uid,
        title: 'Learning the Midnight Praises',
        hidden: false,
        replyCount: 0,
        createdAt: serverTimestamp(),
        lastActivityAt: serverTimestamp(),
        ...fields,
      },
      ...buildMessageWrites(uid, `posts/new-${uid}`, { threadId: `new-${uid}` }),
      ...otherWrites,
    });
}

function createUpdateRequest(threadId, fields) {
  return (firestore) => updateDoc(doc(firestore, 'threads', threadId), fields);
}

beforeEach(() =>
  seedDocuments({
    'forums/hymns': { title: 'Hymns and rites' },
    'threads/visible': { forumId: 'hymns', userId: 'owner', hidden: false },
    'threads/hidden': { forumId: 'hymns', userId: 'owner', hidden: true },
  }),
);

test.each([
  ['anyone reads a visible thread', createGetRequest('threads/visible'), ALL_ACTORS],
  ['anyone learns that a thread is missing', createGetRequest('threads/missing'), ALL_ACTORS],
  ['anyone lists visible threads', createListRequest('threads', { hidden: false }), ALL_ACTORS],
  ['only editors read a hidden thread', createGetRequest('threads/hidden'), ['editor']],
  ['only editors list without the hidden filter', createListRequest('threads'), ['editor']],
  ['unbanned members start a thread', createStartRequest(), UNBANNED_MEMBERS],
  ['no client edits a title', createUpdateRequest('visible', { title: 'Edited' }), []],
  ['no client changes replyCount', createUpdateRequest('visible', { replyCount: 9 }), []],
  ['no client clears hidden', createUpdateRequest('hidden', { hidden: false }), []],
  ['no client deletes a thread', (firestore) => deleteDoc(doc(firestore, 'threads/visible')), []],
])('%s', async (_title, request, expectedActors) => {
  expect(await findAllowedActors(request)).toEqual(expectedActors);
});

test('a title of the maximum length is accepted', async () => {
  const request = createStartRequest({ title: 'م'.repeat(MAX_THREAD_TITLE_LENGTH) });

  expect(await isAllowed('owner', request)).toBe(true);
});

test.each([
  ['a forged userId', { userId: 'otherMember' }],
  ['a forged hidden', { hidden: true }],
  ['a forged replyCount', { replyCount: 9 }],
  ['a forged createdAt', { createdAt: FUTURE_DATE }],
  ['a forged lastActivityAt', { lastActivityAt: FUTURE_DATE }],
  ['an extra field', { countedAt: FUTURE_DATE }],
  ['an empty title', { title: '' }],
  ['an untrimmed title', { title: 'Tasbeha ' }],
  ['an oversize title', { title: 'a'.repeat(MAX_THREAD_TITLE_LENGTH + 1) }],
  ['a missing forum', { forumId: 'missing' }],
])('a thread with %s is denied', async (_title, fields) => {
  expect(await isAllowed('owner', createStartRequest(fields))).toBe(false);
});

test('a thread without an opening post is denied', async () => {
  expect(await isAllowed('owner', createStartRequest({}, { 'posts/new-owner': null }))).toBe(false);
});

test('a thread started before the rate limit has passed is denied', async () => {
  await seedDocuments({ 'rateLimits/owner': { postedAt: new Date(Date.now() + 60_000) } });

  expect(await isAllowed('owner', createStartRequest())).toBe(false);
});

test('no client replaces the deleted opening post of a thread', async () => {
  const request = (firestore, uid) =>
    commitDocuments(firestore, buildMessageWrites(uid, 'posts/visible', { threadId: 'visible' }));

  expect(await findAllowedActors(request)).toEqual([]);
});
