import { useQuery } from '@tanstack/react-query';
import { collection, query, where, type Firestore } from 'firebase/firestore';

import { useServices } from '@/contexts/ServicesContext';
import { reportSchema } from '@/domain/reports/schemas';
import { fetchCount } from '@/lib/firebase/reads';
import { PRIVATE_REPORTS_KEY } from '@/lib/reports/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

function buildQueueQuery(firestore: Firestore) {
  return query(
    collection(firestore, 'reports'),
    where('status', '==', 'submitted'),
    where('withdrawnAt', '==', null),
  );
}

/** The reports that await an editor, oldest first. */
export function useReportQueue() {
  return usePagedQuery({
    queryKey: [...PRIVATE_REPORTS_KEY, 'queue'],
    buildQuery: buildQueueQuery,
    itemSchema: reportSchema,
    order: { field: 'createdAt', direction: 'asc' },
    isSaved: false,
    staleTime: 0,
  });
}

export function useReportQueueCount() {
  const { firestore } = useServices();
  return useQuery({
    queryKey: [...PRIVATE_REPORTS_KEY, 'queueCount'],
    queryFn: () => fetchCount(buildQueueQuery(firestore)),
    staleTime: 0,
  });
}
