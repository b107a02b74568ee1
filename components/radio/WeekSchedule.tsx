import { useState } from 'react';

import { Chip, ChipRow, EmptyState, ListGroup, Text } from '@/components/ui';
import { listDates } from '@/domain/calendar/isoDate';
import { listDaySchedule } from '@/domain/radio/schedule';
import type { ScheduledStation } from '@/domain/radio/schemas';
import { toWallClock } from '@/domain/timeZone';
import { useCurrentMinute } from '@/hooks/radio/useCurrentMinute';
import { useDeviceTimeZone } from '@/hooks/radio/useDeviceTimeZone';
import { useLocale } from '@/hooks/useLocale';

import { BroadcastItem } from './BroadcastItem';

const DAY_COUNT = 7;

/** The seven days from today, on the user's weekdays and in the user's time zone. */
export function WeekSchedule({ station }: { station: ScheduledStation }) {
  const { t, formatDate } = useLocale();
  const timeZone = useDeviceTimeZone();
  const now = useCurrentMinute();
  const [pressedDate, setPressedDate] = useState<string>();

  const today = toWallClock(now, timeZone).isoDate;
  const dates = listDates(today, DAY_COUNT);
  const selectedDate = dates.find((date) => date === pressedDate) ?? today;
  const broadcasts = listDaySchedule(station, selectedDate, timeZone, now);

  return (
    <>
      <ChipRow>
        {dates.map((date) => (
          <Chip
            key={date}
            label={date === today ? t('radio.schedule.today') : formatDate(date, 'weekday')}
            isSelected={date === selectedDate}
            onPress={() => setPressedDate(date)}
          />
        ))}
      </ChipRow>
      {broadcasts.length === 0 ? (
        <EmptyState
          icon="calendar-outline"
          title={t('radio.schedule.empty.title')}
          message={t('radio.schedule.empty.message')}
        />
      ) : (
        <>
          <ListGroup>
            {broadcasts.map((broadcast) => (
              <BroadcastItem
                key={broadcast.slot.id}
                broadcast={broadcast}
                timeZone={timeZone}
                isOnAir={broadcast.startsAt <= now && now < broadcast.endsAt}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="textMuted" align="center">
            {t('radio.schedule.timeZoneNote')}
          </Text>
        </>
      )}
    </>
  );
}
