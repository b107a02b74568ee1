import { openSettings } from 'expo-linking';
import { useState } from 'react';

import { DateTimePickerSheet } from '@/components/calendar/DateTimePickerSheet';
import { Banner, ListGroup, ListItem, Section, SwitchItem, Text } from '@/components/ui';
import { useAreNotificationsBlocked } from '@/hooks/reminders/useNotificationPermission';
import { useReminders } from '@/hooks/reminders/useReminders';
import { useLocale } from '@/hooks/useLocale';
import { formatClockTime } from '@/lib/radio/formatClockTime';
import { ShowReminderList } from './ShowReminderList';

export function ReminderSettings() {
  const { t, language } = useLocale();
  const { isDailyEnabled, dailyTime, slotIds, setDailyEnabled, setDailyTime } = useReminders();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section title={t('reminders.title')}>
      {(isDailyEnabled || slotIds.length > 0) && <BlockedNotificationsBanner />}
      <ListGroup>
        <SwitchItem
          icon="sunny-outline"
          title={t('reminders.daily.title')}
          subtitle={t('reminders.daily.subtitle')}
          value={isDailyEnabled}
          onChange={setDailyEnabled}
        />
        {isDailyEnabled && (
          <ListItem
            icon="time-outline"
            title={t('reminders.daily.time')}
            trailing={
              <Text variant="bodyStrong" color="accentForeground">
                {formatClockTime(dailyTime, language)}
              </Text>
            }
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListGroup>
      {slotIds.length > 0 && <ShowReminderList slotIds={slotIds} />}
      <Text variant="caption" color="textMuted">
        {t('reminders.show.hint')}
      </Text>
      <DateTimePickerSheet
        isOpen={isPickerOpen}
        title={t('reminders.daily.time')}
        mode="time"
        value={dailyTime}
        onSelect={setDailyTime}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}

function BlockedNotificationsBanner() {
  const { t } = useLocale();
  const areNotificationsBlocked = useAreNotificationsBlocked();
  if (!areNotificationsBlocked) return null;

  return (
    <Banner
      icon="notifications-off-outline"
      title={t('common.permissions.notifications.title')}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
