import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';

import { useServices } from '@/contexts/ServicesContext';
import { useDeviceStorage } from '@/contexts/StorageContext';
import { idSchema } from '@/domain/fields';
import { fetchDocument } from '@/lib/firebase/reads';
import { createCachedQueryOptions, type CachedQueryDefinition } from '@/lib/queries';

/** A query whose last result is saved on the phone and shown before any network request. */
export function useCachedQuery<Result>(
  definition: CachedQueryDefinition<Result>,
): UseQueryResult<Result> {
  const { firestore } = useServices();
  const { queryCache } = useDeviceStorage();
  return useQuery(createCachedQueryOptions(definition, firestore, queryCache));
}

/** One public document. The result is `null` when it does not exist; `id` may come from a link. */
export function useCachedDocument<Item>(
  collectionName: string,
  id: string,
  schema: z.ZodType<Item>,
) {
  return useCachedQuery({
    queryKey: [collectionName, 'document', id],
    schema: schema.nullable(),
    fetchResult: async (firestore) =>
      idSchema.safeParse(id).success
        ? fetchDocument(firestore, `${collectionName}/${id}`, schema)
        : null,
  });
}
