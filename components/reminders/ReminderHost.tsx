import { router } from 'expo-router';
import { useEffect } from 'react';

import { openAndPlayStation } from '@/components/radio/openAndPlayStation';
import { useReminderSync } from '@/hooks/reminders/useReminderSync';
import {
  enableForegroundNotifications,
  subscribeToReminderTaps,
  type ReminderData,
} from '@/lib/reminders/notifications';

function openReminder(data: ReminderData) {
  if (data.kind === 'show') openAndPlayStation(data.stationId);
  else if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Schedules the user's reminders and opens the screen of one that is tapped. */
export function ReminderHost() {
  useReminderSync();

  useEffect(() => {
    enableForegroundNotifications();
    return subscribeToReminderTaps(openReminder);
  }, []);

  return null;
}
