import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { getReportQuotaContract } from '@/domain/reports/contracts';
import { callFunction } from '@/lib/firebase/callFunction';
import { PRIVATE_REPORTS_KEY } from '@/lib/reports/queryKeys';

export function useReportQuota(userId: string) {
  const { functions } = useServices();
  return useQuery({
    queryKey: [...PRIVATE_REPORTS_KEY, 'quota', userId],
    queryFn: () => callFunction(functions, getReportQuotaContract, {}),
    staleTime: 0,
  });
}
