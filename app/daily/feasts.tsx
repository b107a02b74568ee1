import { useMemo } from 'react';

import { EventRow } from '@/components/calendar/EventRow';
import { ScreenList, StackScreen } from '@/components/navigation';
import { listUpcomingEvents } from '@/domain/calendar/upcomingEvents';
import { useToday } from '@/hooks/calendar/useToday';
import { useLocale } from '@/hooks/useLocale';

const LISTED_DAY_COUNT = 366;

export default function FeastsScreen() {
  const { t } = useLocale();
  const today = useToday();
  const events = useMemo(() => listUpcomingEvents(today, LISTED_DAY_COUNT), [today]);

  return (
    <StackScreen title={t('calendar.feastsAndFasts')}>
      <ScreenList items={events} renderItem={(event) => <EventRow {...event} />} />
    </StackScreen>
  );
}
