import { ListGroup, ListItem, QueryContent, SkeletonRows } from '@/components/ui';
import { getLocalizedName, getLocalizedTitle } from '@/domain/localization';
import { listNextReminders, type ShowReminder } from '@/domain/reminders/showReminders';
import { toWallClock } from '@/domain/timeZone';
import { useCurrentMinute } from '@/hooks/radio/useCurrentMinute';
import { useDeviceTimeZone } from '@/hooks/radio/useDeviceTimeZone';
import { useStations } from '@/hooks/radio/useStations';
import { useLocale } from '@/hooks/useLocale';
import { formatClockTime } from '@/lib/radio/formatClockTime';

import { ShowReminderButton } from './ShowReminderButton';

export function ShowReminderList({ slotIds }: { slotIds: string[] }) {
  const query = useStations();
  const now = useCurrentMinute();

  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} />}>
      {(stations) => (
        <ListGroup>
          {listNextReminders(stations, slotIds, now).map((reminder) => (
            <ShowReminderItem key={reminder.slot.id} {...reminder} />
          ))}
        </ListGroup>
      )}
    </QueryContent>
  );
}

function ShowReminderItem({ station, slot, startsAt }: ShowReminder) {
  const { t, language, formatDate, joinDetails } = useLocale();
  const { isoDate, clockTime } = toWallClock(startsAt, useDeviceTimeZone());
  const title = getLocalizedTitle(slot, language);
  const weeklyTime = t('reminders.show.weeklyTime', {
    weekday: formatDate(isoDate, 'weekday'),
    time: formatClockTime(clockTime, language),
  });

  return (
    <ListItem
      title={title}
      titleLineCount={2}
      subtitle={joinDetails(weeklyTime, getLocalizedName(station, language))}
      action={<ShowReminderButton slotId={slot.id} title={title} />}
    />
  );
}
