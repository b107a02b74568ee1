import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { listDates } from '@/domain/calendar/isoDate';
import { useToday } from '@/hooks/calendar/useToday';
import { fetchDailyGaps } from '@/lib/lectionary/status';
import { ACCOUNT_SCOPE } from '@/lib/queries';

/** What the `dayCount` days from today lack. It costs one read for each month that they touch. */
export function useDailyGaps(dayCount: number) {
  const { firestore } = useServices();
  const { userId } = useSession();
  const today = useToday();
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, userId, 'dailyGaps', today, dayCount],
    queryFn: () => fetchDailyGaps(firestore, listDates(today, dayCount)),
  });
}
