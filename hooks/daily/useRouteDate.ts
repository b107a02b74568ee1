import { useLocalSearchParams } from 'expo-router';

import { calendarDateSchema } from '@/domain/calendar/isoDate';
import { useToday } from '@/hooks/calendar/useToday';

/** The `date` parameter of the route, or today if it is absent or invalid. */
export function useRouteDate(): string {
  const today = useToday();
  const { date } = useLocalSearchParams();
  return calendarDateSchema.safeParse(date).data ?? today;
}
