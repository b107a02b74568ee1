import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Firestore, Query } from 'firebase/firestore';
import * as z from 'zod';

import { useServices } from '@/contexts/ServicesContext';
import { useDeviceStorage } from '@/contexts/StorageContext';
import {
  cursorSchema,
  fetchPage,
  type Cursor,
  type Page,
  type PageOptions,
} from '@/lib/firebase/paging';
import { STALE_TIME_MS } from '@/lib/queries';

interface PagedQueryDefinition<Item> extends PageOptions<Item> {
  queryKey: QueryKey;
  /** The collection and its filters, without order or limit. */
  buildQuery(firestore: Firestore): Query;
  /** Whether the first page is saved on the phone. Searches and private lists are not. */
  isSaved: boolean;
  enabled?: boolean;
  staleTime?: number;
}

export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<Page<Item>, Cursor>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** A list that loads one page at a time. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  definition: PagedQueryDefinition<Item>,
): PagedQueryResult<Item> {
  const {
    queryKey,
    itemSchema,
    buildQuery,
    isSaved,
    enabled,
    staleTime = STALE_TIME_MS,
  } = definition;
  const { firestore } = useServices();
  const { queryCache } = useDeviceStorage();

  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, Cursor>({
    queryKey,
    enabled,
    staleTime,
    queryFn: async ({ pageParam: cursor }) => {
      const page = await fetchPage(buildQuery(firestore), definition, cursor);
      if (isSaved && cursor === null) void queryCache.saveResult(queryKey, page);
      return page;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    initialData: () => {
      const pageSchema = z.object({ items: z.array(itemSchema), nextCursor: cursorSchema });
      const page = queryCache.readResult(queryKey, pageSchema);
      return page && { pages: [page], pageParams: [null] };
    },
    initialDataUpdatedAt: () => queryCache.getSavedAt(queryKey),
  });
}
