import {
  focusManager,
  QueryClient,
  queryOptions,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import { AppState } from 'react-native';
import type * as z from 'zod';

import { idSchema } from '@/domain/fields';
import { fetchDocument } from '@/lib/firebase/reads';
import type { QueryCache } from './storage/queryCache';

export const STALE_TIME_MS = 10 * 60_000;
const FAILED_QUERY_REFETCH_MS = 15_000;

/** The first element of the key of every query that only the signed-in account may read. */
export const ACCOUNT_SCOPE = 'account';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: 1,
        refetchOnReconnect: 'always',
        // NetInfo reports nothing when a link that stayed connected starts to carry data again.
        refetchInterval: (query) => query.state.status === 'error' && FAILED_QUERY_REFETCH_MS,
      },
      // A mutation fails with "No connection" instead of waiting for the network.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches stale queries when the app returns to the foreground, until it is stopped. */
export function monitorAppFocus(): () => void {
  const subscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  return () => subscription.remove();
}

/** Whether `query` is loading and has not failed yet. Optional content shows a skeleton only then. */
export function isFirstAttempt(
  query: Pick<UseQueryResult, 'isLoading' | 'failureCount' | 'isFetched'>,
): boolean {
  return query.isLoading && query.failureCount === 0 && !query.isFetched;
}

export interface CachedQueryDefinition<Result> {
  queryKey: QueryKey;
  /** Parses the saved copy. */
  schema: z.ZodType<Result>;
  fetchResult(firestore: Firestore): Promise<Result>;
  staleTime?: number;
  enabled?: boolean;
}

/** One public document. The result is `null` when it does not exist; `id` may come from a link. */
export function defineDocumentQuery<Item>(
  collectionName: string,
  id: string,
  schema: z.ZodType<Item>,
): CachedQueryDefinition<Item | null> {
  return {
    queryKey: [collectionName, 'document', id],
    schema: schema.nullable(),
    fetchResult: async (firestore) =>
      idSchema.safeParse(id).success
        ? fetchDocument(firestore, `${collectionName}/${id}`, schema)
        : null,
  };
}

/** TanStack options for a query that starts from its saved copy and saves each new result. */
export function createCachedQueryOptions<Result>(
  { schema, fetchResult, ...options }: CachedQueryDefinition<Result>,
  firestore: Firestore,
  queryCache: QueryCache,
) {
  return queryOptions<Result>({
    ...options,
    queryFn: async () => {
      const result = await fetchResult(firestore);
      void queryCache.saveResult(options.queryKey, result);
      return result;
    },
    initialData: () => queryCache.readResult(options.queryKey, schema),
    initialDataUpdatedAt: () => queryCache.getSavedAt(options.queryKey),
  });
}
