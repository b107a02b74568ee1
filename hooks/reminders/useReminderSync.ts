import { useCallback, useEffect } from 'react';

import { useStoredValue } from '@/contexts/StorageContext';
import { listPendingReminders } from '@/domain/reminders/showReminders';
import { useDeviceTimeZone } from '@/hooks/radio/useDeviceTimeZone';
import { useStations } from '@/hooks/radio/useStations';
import { useLocale } from '@/hooks/useLocale';
import { subscribeToForeground } from '@/lib/appState';
import { showToast } from '@/lib/feedback';
import { i18n } from '@/lib/i18n';
import { buildDailyNotification, buildShowNotification } from '@/lib/reminders/buildNotifications';
import {
  replaceNotifications,
  type ReminderKind,
  type ReminderNotification,
} from '@/lib/reminders/notifications';
import { REMINDERS_STORE } from '@/lib/reminders/reminderStore';

/**
 * Schedules the result of `buildNotifications` when that function changes and when the app returns
 * to the foreground. A result of `undefined` keeps what is already scheduled.
 */
function useScheduledNotifications(
  kind: ReminderKind,
  buildNotifications: () => ReminderNotification[] | undefined,
) {
  useEffect(() => {
    function scheduleNotifications() {
      const notifications = buildNotifications();
      if (!notifications) return;
      replaceNotifications(kind, notifications).catch((error) => {
        console.warn(`Failed to replace the notifications of kind ${kind}`, error);
        if (notifications.length > 0) showToast(i18n.t('reminders.scheduleFailed'));
      });
    }

    scheduleNotifications();
    return subscribeToForeground(scheduleNotifications);
  }, [kind, buildNotifications]);
}

/** Keeps pending notifications in step with the reminders, schedules, language and time zone. */
export function useReminderSync(): void {
  const { language } = useLocale();
  const timeZone = useDeviceTimeZone();
  const { isDailyEnabled, dailyTime, slotIds } = useStoredValue(REMINDERS_STORE, (state) => state);
  const { data: stations } = useStations({ enabled: slotIds.length > 0 });

  const buildDailyNotifications = useCallback(
    () => (isDailyEnabled ? [buildDailyNotification(dailyTime, language)] : []),
    [isDailyEnabled, dailyTime, language],
  );

  const buildShowNotifications = useCallback(() => {
    if (slotIds.length === 0) return [];
    if (!stations) return undefined;
    return listPendingReminders(stations, slotIds, new Date()).map((reminder) =>
      buildShowNotification(reminder, timeZone, language),
    );
  }, [stations, slotIds, timeZone, language]);

  useScheduledNotifications('daily', buildDailyNotifications);
  useScheduledNotifications('show', buildShowNotifications);
}
