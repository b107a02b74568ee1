// A report can be withdrawn at any time, so these results are never fresh or saved on the phone.
import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { PRIVATE_REPORTS_KEY, PUBLISHED_REPORTS_KEY } from '@/lib/reports/queryKeys';
import { fetchOwnReport, fetchPublishedReport, fetchReportAsEditor } from '@/lib/reports/reads';

export function usePublishedReport(reportId: string) {
  const { firestore } = useServices();
  return useQuery({
    queryKey: [...PUBLISHED_REPORTS_KEY, reportId],
    queryFn: () => fetchPublishedReport(firestore, reportId),
    staleTime: 0,
  });
}

/** The result is `null` for a guest and for anyone but the report's author. */
export function useOwnReport(reportId: string) {
  const { firestore } = useServices();
  const { status, userId } = useSession();
  return useQuery({
    queryKey: [...PRIVATE_REPORTS_KEY, 'own', userId, reportId],
    queryFn: async () => (userId ? fetchOwnReport(firestore, reportId, userId) : null),
    enabled: status !== 'loading',
    staleTime: 0,
  });
}

export function useReportAsEditor(reportId: string) {
  const { firestore } = useServices();
  return useQuery({
    queryKey: [...PRIVATE_REPORTS_KEY, 'review', reportId],
    queryFn: () => fetchReportAsEditor(firestore, reportId),
    staleTime: 0,
  });
}
