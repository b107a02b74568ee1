import { collection, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';
import * as z from 'zod';

import { idSchema } from '@/domain/fields';
import {
  MESSAGE_COLLECTIONS,
  type Discussion,
  type MessageCollection,
} from '@/domain/forums/discussion';
import { messageSchema, type Message } from '@/domain/forums/schemas';
import { PAGE_SIZE } from '../firebase/paging';
import { fetchCount, fetchDocuments } from '../firebase/reads';

export interface FlaggedMessage extends Message, Discussion {
  flagCount: number;
}

const flaggedSchema = messageSchema.extend({ flagCount: z.int() });

const FLAGGED_SCHEMAS: Record<MessageCollection, z.ZodType<FlaggedMessage>> = {
  posts: flaggedSchema
    .extend({ threadId: idSchema })
    .transform((post) => ({ ...post, collectionName: 'posts', parentId: post.threadId })),
  comments: flaggedSchema.extend({ reportId: idSchema }).transform((comment) => ({
    ...comment,
    collectionName: 'comments',
    parentId: comment.reportId,
  })),
};

function queryFlagged(firestore: Firestore, collectionName: MessageCollection) {
  return query(collection(firestore, collectionName), where('flagged', '==', true));
}

/** The most flagged posts and comments. Reviewing one makes room for the next. */
export async function fetchFlaggedMessages(firestore: Firestore): Promise<FlaggedMessage[]> {
  const pages = await Promise.all(
    MESSAGE_COLLECTIONS.map((name) =>
      fetchDocuments(
        query(queryFlagged(firestore, name), orderBy('flagCount', 'desc'), limit(PAGE_SIZE)),
        FLAGGED_SCHEMAS[name],
      ),
    ),
  );
  return pages.flat().sort((first, second) => second.flagCount - first.flagCount);
}

export async function fetchFlaggedCount(firestore: Firestore): Promise<number> {
  const counts = await Promise.all(
    MESSAGE_COLLECTIONS.map((name) => fetchCount(queryFlagged(firestore, name))),
  );
  return counts.reduce((sum, count) => sum + count);
}
