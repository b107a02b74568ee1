import { useMutation, useQuery } from '@tanstack/react-query';
import { collection, limit, orderBy, query } from 'firebase/firestore';

import { useServices } from '@/contexts/ServicesContext';
import { fetchFeedContract } from '@/domain/feeds/contracts';
import { feedSchema } from '@/domain/news/schemas';
import { callFunction } from '@/lib/firebase/callFunction';
import { fetchDocuments } from '@/lib/firebase/reads';
import { ACCOUNT_SCOPE } from '@/lib/queries';

import { useInvalidateContent } from './useContentItem';

const MAX_FAILING_FEED_COUNT = 10;
const FETCH_TIMEOUT_MS = 60_000;

export function useFailingFeeds() {
  const { firestore } = useServices();
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'failingFeeds'],
    // Ordering by a field leaves out the documents that lack it.
    queryFn: () =>
      fetchDocuments(
        query(collection(firestore, 'feeds'), orderBy('lastError'), limit(MAX_FAILING_FEED_COUNT)),
        feedSchema,
      ),
    staleTime: 0,
  });
}

export function useFetchFeed() {
  const { functions } = useServices();
  return useMutation({
    mutationFn: (feedId: string) =>
      callFunction(functions, fetchFeedContract, { feedId }, FETCH_TIMEOUT_MS),
    onSuccess: useInvalidateContent(),
  });
}
