import { SchedulableTriggerInputTypes } from 'expo-notifications';

import type { Language } from '@/domain/fields';
import { getLocalizedName, getLocalizedTitle } from '@/domain/localization';
import type { ShowReminder } from '@/domain/reminders/showReminders';

import { i18n } from '../i18n';
import { formatTimeInZone } from '../radio/formatClockTime';
import type { ReminderNotification } from './notifications';

export function buildDailyNotification(
  clockTime: string,
  language: Language,
): ReminderNotification {
  const t = i18n.getFixedT(language);
  const [hour = 0, minute = 0] = clockTime.split(':').map(Number);
  return {
    key: clockTime,
    title: t('reminders.daily.notificationTitle'),
    body: t('reminders.daily.notificationBody'),
    data: { kind: 'daily' },
    trigger: { type: SchedulableTriggerInputTypes.DAILY, hour, minute },
  };
}

/** States the start as a clock time, which stays true when Android delays the alarm. */
export function buildShowNotification(
  { station, slot, startsAt, notifyAt }: ShowReminder,
  timeZone: string,
  language: Language,
): ReminderNotification {
  const t = i18n.getFixedT(language);
  return {
    key: `${slot.id}:${startsAt.getTime()}`,
    title: getLocalizedTitle(slot, language),
    body: t('reminders.show.notificationBody', {
      time: formatTimeInZone(startsAt, timeZone, language),
      station: getLocalizedName(station, language),
    }),
    data: { kind: 'show', stationId: station.id },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: notifyAt },
  };
}
