import { useQuery } from '@tanstack/react-query';
import { collection, limit, query } from 'firebase/firestore';

import { useServices } from '@/contexts/ServicesContext';
import { streamCheckSchema } from '@/domain/radio/streamChecks';
import { fetchDocuments } from '@/lib/firebase/reads';
import { ACCOUNT_SCOPE } from '@/lib/queries';

const MAX_CHECK_COUNT = 30;

/** For editors: the stations and channels that the latest scheduled check found dead. */
export function useDeadStreams() {
  const { firestore } = useServices();
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'streamChecks'],
    queryFn: () =>
      fetchDocuments(
        query(collection(firestore, 'streamChecks'), limit(MAX_CHECK_COUNT)),
        streamCheckSchema,
      ),
    staleTime: 0,
  });
}
