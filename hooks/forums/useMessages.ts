import { collection, query, where } from 'firebase/firestore';
import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { MESSAGE_TYPES, type Discussion } from '@/domain/forums/discussion';
import { messageSchema } from '@/domain/forums/schemas';
import { PAGE_SIZE } from '@/lib/firebase/paging';
import { LiveList } from '@/lib/forums/liveList';

import { useLiveList } from './useLiveSource';

/**
 * The latest messages of a discussion, oldest first; the next page holds earlier ones. A thread's
 * opening post is left out, because it stays above the list.
 */
export function useMessages({ collectionName, parentId }: Discussion) {
  const { firestore } = useServices();
  const list = useMemo(
    () =>
      new LiveList({
        source: query(
          collection(firestore, collectionName),
          where(MESSAGE_TYPES[collectionName].parentField, '==', parentId),
          where('hidden', '==', false),
        ),
        orderField: 'createdAt',
        itemSchema: messageSchema,
        pageSize: PAGE_SIZE,
      }),
    [firestore, collectionName, parentId],
  );

  const result = useLiveList(list);
  const data = useMemo(
    () => result.data?.filter((message) => message.id !== parentId).reverse(),
    [result.data, parentId],
  );
  return { ...result, data };
}
