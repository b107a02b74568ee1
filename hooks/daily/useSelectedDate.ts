import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useToday } from '@/hooks/calendar/useToday';

import { useRouteDate } from './useRouteDate';

/** The day that the Daily tab shows. A new day always returns it to today. */
export function useSelectedDate() {
  const navigation = useNavigation<{ setParams(params: { date?: string }): void }>();
  const today = useToday();
  const selectedDate = useRouteDate();

  const previousToday = useRef(today);
  useEffect(() => {
    if (previousToday.current !== today) navigation.setParams({ date: undefined });
    previousToday.current = today;
  }, [today, navigation]);

  return { selectedDate, selectDate: (date: string) => navigation.setParams({ date }) };
}
