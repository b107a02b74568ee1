import { onDocumentDeleted, onDocumentWritten } from 'firebase-functions/firestore';

import { deleteFlags } from '../moderation/flags';
import type { GetContext } from '../serverContext';
import { recountThread } from './recountThread';

export function createForumFunctions(getContext: GetContext) {
  return {
    // The rules make every message update its author's rate limit. A trigger on `posts` would
    // also run once per post when the server writes them in bulk.
    handleMessageSent: onDocumentWritten(
      { document: 'rateLimits/{userId}', retry: true },
      async (event) => {
        const messagePath: string | undefined = event.data?.after.get('messagePath');
        if (!messagePath?.startsWith('posts/')) return;

        const { firestore } = getContext();
        const post = await firestore.doc(messagePath).get();
        if (post.exists) await recountThread(firestore, post.get('threadId'));
      },
    ),

    handlePostDeleted: onDocumentDeleted(
      { document: 'posts/{postId}', retry: true },
      async ({ data: post, time }) => {
        if (!post) return;
        const { firestore } = getContext();
        await deleteFlags(post);
        await recountThread(firestore, post.get('threadId'), new Date(time));
      },
    ),

    handleCommentDeleted: onDocumentDeleted(
      { document: 'comments/{commentId}', retry: true },
      async ({ data: comment }) => {
        if (comment) await deleteFlags(comment);
      },
    ),
  };
}
