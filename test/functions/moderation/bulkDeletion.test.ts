import { deleteReportComments } from '@/functions/src/forums/deleteReportComments';
import { drainQuery } from '@/functions/src/firestore/drainQuery';
import { purgeDiscussions } from '@/functions/src/moderation/purgeDiscussions';
import { admin, readDocument } from '@/test/support/backend';
import {
  addFlags,
  createComment,
  createPost,
  createReplies,
  createThread,
  readMessageTexts,
} from '@/test/support/fixtures/forums';
import { waitUntil } from '@/test/support/waitUntil';

const USER_ID = 'purged-user';
const COLLECTION_GROUPS = ['threads', 'posts', 'comments', 'private', 'blockedUsers', 'rateLimits'];

const { firestore } = admin;

async function findPathsWithUserId() {
  const snapshots = await Promise.all(
    COLLECTION_GROUPS.map((name) => firestore.collectionGroup(name).get()),
  );
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((document) => JSON.stringify([document.id, document.data()]).includes(USER_ID))
    .map((document) => document.ref.path);
}

describe('purgeDiscussions', () => {
  let thread;
  let otherReply;

  beforeEach(async () => {
    thread = await createThread({ userId: USER_ID, replyCount: 2 });
    otherReply = await createPost({ threadId: thread.id, userId: 'other', text: 'Other reply' });
    await createPost({ threadId: thread.id, userId: USER_ID });
    await createComment({ reportId: 'bell', userId: USER_ID });
    await addFlags(otherReply, [USER_ID, 'flagger']);
    await firestore.doc(`users/other/blockedUsers/${USER_ID}`).set({ blockedUserId: USER_ID });
    await firestore.doc(`rateLimits/${USER_ID}`).set({ postedAt: new Date() });
  });

  test('no document keeps the uid', async () => {
    expect(await findPathsWithUserId()).toHaveLength(7);

    await purgeDiscussions(admin, USER_ID);

    expect(await findPathsWithUserId()).toEqual([]);
  });

  test("other members' replies stay in the thread", async () => {
    await purgeDiscussions(admin, USER_ID);

    expect(await readMessageTexts('posts')).toEqual(['Other reply']);
    await waitUntil(async () =>
      expect(await readDocument(`threads/${thread.id}`)).toMatchObject({ replyCount: 1 }),
    );
  });

  test("other members' flags stay", async () => {
    await purgeDiscussions(admin, USER_ID);

    expect(await readDocument(`posts/${otherReply.id}/private/moderation`)).toEqual({
      flaggedBy: ['flagger'],
    });
  });

  test('a thread that nobody else posted in is deleted', async () => {
    const { id } = await createThread({ userId: USER_ID });

    await purgeDiscussions(admin, USER_ID);

    await waitUntil(async () => expect(await readDocument(`threads/${id}`)).toBeUndefined());
  });

  test('a second run finishes one that failed halfway', async () => {
    const collectionGroup = jest.spyOn(firestore, 'collectionGroup').mockImplementation(() => {
      throw new Error('UNAVAILABLE');
    });
    await expect(purgeDiscussions(admin, USER_ID)).rejects.toThrow('UNAVAILABLE');
    collectionGroup.mockRestore();

    await purgeDiscussions(admin, USER_ID);

    expect(await findPathsWithUserId()).toEqual([]);
  });
});

describe('deleteReportComments', () => {
  test('only the comments of that report are deleted', async () => {
    await createComment({ reportId: 'bell' });
    await createComment({ reportId: 'choir', text: 'On another report' });

    await deleteReportComments(admin, 'bell');

    expect(await readMessageTexts('comments')).toEqual(['On another report']);
  });

  test('the flags of a hidden comment are deleted with it', async () => {
    await addFlags(await createComment({ reportId: 'bell' }));

    await deleteReportComments(admin, 'bell');

    expect((await firestore.collectionGroup('private').get()).size).toBe(0);
  });
});

test('drainQuery reaches matches beyond its first batch', async () => {
  await createReplies(await createThread(), 500);
  const visiblePosts = firestore.collection('posts').where('hidden', '==', false);

  await drainQuery(visiblePosts, (batch, post) => batch.update(post.ref, { hidden: true }));

  expect((await visiblePosts.get()).size).toBe(0);
});
