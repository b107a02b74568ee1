import {
  GrpcStatus,
  type DocumentSnapshot,
  type Firestore,
  type Timestamp,
} from 'firebase-admin/firestore';

// Covers the rounding of event times and the difference between server clocks.
const CLOCK_TOLERANCE_MS = 1000;

function queryPosts(thread: DocumentSnapshot) {
  return thread.ref.firestore.collection('posts').where('threadId', '==', thread.id);
}

async function readCounters(thread: DocumentSnapshot) {
  const visiblePosts = queryPosts(thread).where('hidden', '==', false).orderBy('createdAt', 'desc');
  const [openingPost, latestPosts, visibleCount] = await Promise.all([
    thread.ref.firestore.doc(`posts/${thread.id}`).get(),
    visiblePosts.limit(1).get(),
    visiblePosts.count().get(),
  ]);
  const isOpeningPostVisible = openingPost.get('hidden') === false;
  return {
    hasVisiblePost: !latestPosts.empty,
    replyCount: visibleCount.data().count - (isOpeningPostVisible ? 1 : 0),
    lastActivityAt: (latestPosts.docs[0] ?? thread).get('createdAt'),
  };
}

function deleteThreadIfEmpty(thread: DocumentSnapshot): Promise<void> {
  return thread.ref.firestore.runTransaction(async (transaction) => {
    const posts = await transaction.get(queryPosts(thread).limit(1));
    if (posts.empty) transaction.delete(thread.ref);
  });
}

/**
 * Derives `replyCount` and `lastActivityAt` from the thread's posts, and deletes a thread that has
 * none. Unlike an increment, the result is the same when an event is repeated or out of order.
 * A thread counted after `changedAt` costs one read, which keeps a bulk deletion cheap.
 */
export async function recountThread(
  firestore: Firestore,
  threadId: string,
  changedAt = new Date(),
): Promise<void> {
  const thread = await firestore.doc(`threads/${threadId}`).get();
  const countedAt: Timestamp | undefined = thread.get('countedAt');
  const isCurrent = (countedAt?.toMillis() ?? 0) > changedAt.getTime() + CLOCK_TOLERANCE_MS;
  if (!thread.exists || isCurrent) return;

  const { hasVisiblePost, ...counters } = await readCounters(thread);
  try {
    // Counting in a transaction would lock the thread's posts and delay everyone who replies.
    await thread.ref.update(
      { ...counters, countedAt: thread.readTime },
      { lastUpdateTime: thread.updateTime },
    );
  } catch (error) {
    if (Object(error).code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    return recountThread(firestore, threadId, changedAt);
  }
  if (!hasVisiblePost) await deleteThreadIfEmpty(thread);
}
