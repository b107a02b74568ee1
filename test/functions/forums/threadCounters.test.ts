import { recountThread } from '@/functions/src/forums/recountThread';
import { admin, readDocument } from '@/test/support/backend';
import { addFlags, createPost, createReplies, createThread } from '@/test/support/fixtures/forums';
import { waitUntil } from '@/test/support/waitUntil';

const { firestore } = admin;

let thread;

beforeEach(async () => {
  thread = await createThread();
});

function readThread() {
  return readDocument(`threads/${thread.id}`);
}

function waitForReplyCount(replyCount) {
  return waitUntil(async () => expect(await readThread()).toMatchObject({ replyCount }));
}

test('the rate limit write of a reply updates its thread', async () => {
  const post = await createPost({ threadId: thread.id });

  await firestore.doc('rateLimits/author').set({ messagePath: `posts/${post.id}` });

  await waitForReplyCount(1);
  expect((await readThread()).lastActivityAt.toDate()).toEqual(post.createdAt);
});

test('a repeated event counts a reply once', async () => {
  await createPost({ threadId: thread.id });

  await recountThread(firestore, thread.id);
  await recountThread(firestore, thread.id);

  expect(await readThread()).toMatchObject({ replyCount: 1 });
});

test('the event of a send that arrives after the deletion does not count the reply', async () => {
  const [, deletedReply] = await createReplies(thread, 2);
  await firestore.doc(`posts/${deletedReply.id}`).delete();
  await waitForReplyCount(1);

  await recountThread(firestore, thread.id);

  expect(await readThread()).toMatchObject({ replyCount: 1 });
});

test('deleting the latest reply moves lastActivityAt back to the one before it', async () => {
  const [firstReply, latestReply] = await createReplies(thread, 2);
  await recountThread(firestore, thread.id);

  await firestore.doc(`posts/${latestReply.id}`).delete();

  await waitForReplyCount(1);
  expect((await readThread()).lastActivityAt.toDate()).toEqual(firstReply.createdAt);
});

test('deleting the opening post keeps the thread and counts all replies', async () => {
  await createReplies(thread, 2);

  await firestore.doc(`posts/${thread.id}`).delete();

  await waitForReplyCount(2);
});

test('deleting the only post deletes the thread', async () => {
  await firestore.doc(`posts/${thread.id}`).delete();

  await waitUntil(async () => expect(await readThread()).toBeUndefined());
});

test('a thread whose only post awaits review is kept', async () => {
  await addFlags(await createPost({ threadId: thread.id }));
  await firestore.doc(`posts/${thread.id}`).delete();

  await recountThread(firestore, thread.id);

  expect(await readThread()).toMatchObject({ replyCount: 0 });
});

test('an event older than the last count writes nothing', async () => {
  await recountThread(firestore, thread.id);
  const countedThread = await readThread();

  await recountThread(firestore, thread.id, new Date(Date.now() - 60_000));

  expect(await readThread()).toEqual(countedThread);
});

test('concurrent events count every reply', async () => {
  const sendReply = async () => {
    await createPost({ threadId: thread.id });
    await recountThread(firestore, thread.id);
  };

  await Promise.all(Array.from({ length: 5 }, sendReply));

  expect(await readThread()).toMatchObject({ replyCount: 5 });
});
