import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';

import { useServices } from '@/contexts/ServicesContext';
import { useDeviceStorage } from '@/contexts/StorageContext';
import {
  createCachedQueryOptions,
  defineDocumentQuery,
  type CachedQueryDefinition,
} from '@/lib/queries';

/** A query whose last result is saved on the phone and shown before any network request. */
export function useCachedQuery<Result>(
  definition: CachedQueryDefinition<Result>,
): UseQueryResult<Result> {
  const { firestore } = useServices();
  const { queryCache } = useDeviceStorage();
  return useQuery(createCachedQueryOptions(definition, firestore, queryCache));
}

export function useCachedDocument<Item>(
  collectionName: string,
  id: string,
  schema: z.ZodType<Item>,
) {
  return useCachedQuery(defineDocumentQuery(collectionName, id, schema));
}
