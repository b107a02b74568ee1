import { subMinutes } from 'date-fns/subMinutes';

import { writeContent } from '@/functions/src/content/writeContent';
import { flagMessage } from '@/functions/src/moderation/flags';

import { createAccount, TEST_LOGINS } from '../accounts';
import type { SeedContext } from '../seedContext';
import { FORUM_MEMBERS, FORUMS, THREADS, type SeedThread } from './content';

const MINUTES_BETWEEN_POSTS = 95;
const MINUTES_BETWEEN_THREADS = 400;

async function seedThread(
  context: SeedContext,
  { id: threadId, posts, ...thread }: SeedThread,
  lastActivityAt: Date,
) {
  const { firestore } = context;
  const getPostId = (index: number) => (index === 0 ? threadId : `${threadId}-${index}`);
  const getCreatedAt = (index: number) =>
    subMinutes(lastActivityAt, (posts.length - 1 - index) * MINUTES_BETWEEN_POSTS);

  const batch = firestore.batch().set(firestore.doc(`threads/${threadId}`), {
    hidden: false,
    ...thread,
    userId: posts[0].author.id,
    replyCount: posts.length - 1,
    createdAt: getCreatedAt(0),
    lastActivityAt,
  });
  for (const [index, { author, text }] of posts.entries()) {
    batch.set(firestore.doc(`posts/${getPostId(index)}`), {
      threadId,
      userId: author.id,
      text,
      flagged: false,
      hidden: false,
      createdAt: getCreatedAt(index),
    });
  }
  await batch.commit();

  for (const [index, { flaggers = [] }] of posts.entries()) {
    for (const flagger of flaggers) {
      await flagMessage(context, { collectionName: 'posts', messageId: getPostId(index) }, flagger);
    }
  }
}

export async function seedForums(context: SeedContext): Promise<void> {
  await Promise.all([
    writeContent(context.firestore, 'forums', FORUMS),
    ...Object.values(FORUM_MEMBERS).map((login) => createAccount(context, login)),
  ]);
  for (const [index, thread] of THREADS.entries()) {
    await seedThread(context, thread, subMinutes(new Date(), 20 + index * MINUTES_BETWEEN_THREADS));
  }

  const blockedUserId = FORUM_MEMBERS.advertiser.id;
  await context.firestore
    .doc(`users/${TEST_LOGINS.otherMember.id}/blockedUsers/${blockedUserId}`)
    .set({ blockedUserId, createdAt: new Date() });
}
