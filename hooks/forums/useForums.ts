import { collection, limit, orderBy, query } from 'firebase/firestore';
import * as z from 'zod';

import { forumSchema } from '@/domain/forums/schemas';
import { fetchDocuments } from '@/lib/firebase/reads';

import { useCachedDocument, useCachedQuery } from '../useCachedQuery';

const MAX_FORUM_COUNT = 100;

export function useForums() {
  return useCachedQuery({
    queryKey: ['forums', 'list'],
    schema: z.array(forumSchema),
    fetchResult: (firestore) =>
      fetchDocuments(
        query(collection(firestore, 'forums'), orderBy('sortOrder'), limit(MAX_FORUM_COUNT)),
        forumSchema,
      ),
  });
}

export function useForum(forumId: string) {
  return useCachedDocument('forums', forumId, forumSchema);
}
