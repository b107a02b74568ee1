import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type DailyTriggerInput,
  type DateTriggerInput,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';

import { idSchema } from '@/domain/fields';

import { i18n } from '../i18n';

/** Stored with each notification. It names no route, because routes can change in an update. */
const reminderDataSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('daily') }),
  z.object({ kind: z.literal('show'), stationId: idSchema }),
]);
export type ReminderData = z.infer<typeof reminderDataSchema>;

/** Also the id of the Android channel and the prefix of the notification's identifier. */
export type ReminderKind = ReminderData['kind'];

export interface ReminderNotification {
  /** Unique within its kind. */
  key: string;
  title: string;
  body: string;
  data: ReminderData;
  trigger: DailyTriggerInput | DateTriggerInput;
}

async function saveChannel(kind: ReminderKind): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(kind, {
    name: i18n.t(`reminders.${kind}.title`),
    importance: AndroidImportance.HIGH,
  });
}

export async function hasNotificationPermission(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

export async function requestNotificationPermission(kind: ReminderKind): Promise<boolean> {
  if (await hasNotificationPermission()) return true;
  // Android 13 shows its prompt only once the app has a channel.
  await saveChannel(kind);
  return (await requestPermissionsAsync()).granted;
}

async function applyNotifications(kind: ReminderKind, notifications: ReminderNotification[]) {
  const prefix = `${kind}:`;
  const identifiers = new Set(notifications.map(({ key }) => prefix + key));
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    const isObsolete = identifier.startsWith(prefix) && !identifiers.has(identifier);
    if (isObsolete) await cancelScheduledNotificationAsync(identifier);
  }
  if (notifications.length === 0 || !(await hasNotificationPermission())) return;

  await saveChannel(kind);
  // Unchanged ones are scheduled too: a force stop on Android clears alarms that stay listed.
  for (const { key, trigger, ...content } of notifications) {
    await scheduleNotificationAsync({
      identifier: prefix + key,
      content: { ...content, sound: true },
      trigger: { ...trigger, channelId: kind },
    });
  }
}

let latestUpdate: Promise<void> = Promise.resolve();

/** Makes `notifications` the only pending ones of `kind`. Calls run in order, one at a time. */
export function replaceNotifications(
  kind: ReminderKind,
  notifications: ReminderNotification[],
): Promise<void> {
  const applyUpdate = () => applyNotifications(kind, notifications);
  latestUpdate = latestUpdate.then(applyUpdate, applyUpdate);
  return latestUpdate;
}

/** Without a handler, a notification that fires while the app is open is discarded. */
export function enableForegroundNotifications(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** Reports each tapped reminder once, including one that launched the app, until it is stopped. */
export function subscribeToReminderTaps(listener: (data: ReminderData) => void): () => void {
  function handleResponse(response: NotificationResponse | null) {
    const { data } = reminderDataSchema.safeParse(response?.notification.request.content.data);
    if (!data) return;
    clearLastNotificationResponse();
    listener(data);
  }

  try {
    handleResponse(getLastNotificationResponse());
  } catch (error) {
    console.warn('Failed to read the notification response that launched the app', error);
  }
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
