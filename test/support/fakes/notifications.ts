import { registerReset } from './reset';

const IOS_PENDING_LIMIT = 64;

const createState = () => ({
  /** `undetermined`, `granted` or `denied`. */
  permission: 'undetermined',
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted',
  promptCount: 0,
  channels: {},
  lastResponse: null,
  scheduleError: undefined,
});

/** The notification settings of the phone, which a test reads and sets. */
export const notificationSystem = createState();
const pendingRequests = new Map();
const responseListeners = new Set();

registerReset(() => {
  Object.assign(notificationSystem, createState());
  pendingRequests.clear();
});

export function getPendingNotifications() {
  return [...pendingRequests.values()];
}

/** Taps the notification of `request`. A closed app finds the response at its next launch. */
export function tapNotification(request) {
  const response = { notification: { request } };
  notificationSystem.lastResponse = response;
  for (const listener of responseListeners) listener(response);
}

async function getPermissionsAsync() {
  const { permission } = notificationSystem;
  return { status: permission, granted: permission === 'granted' };
}

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  getPermissionsAsync,
  requestPermissionsAsync() {
    if (notificationSystem.permission === 'undetermined') {
      notificationSystem.promptCount += 1;
      notificationSystem.permission = notificationSystem.promptAnswer;
    }
    return getPermissionsAsync();
  },
  setNotificationHandler() {},
  async setNotificationChannelAsync(channelId, channel) {
    notificationSystem.channels[channelId] = channel;
  },
  getAllScheduledNotificationsAsync: async () => getPendingNotifications(),
  async scheduleNotificationAsync(request) {
    if (notificationSystem.scheduleError) throw notificationSystem.scheduleError;
    pendingRequests.delete(request.identifier);
    if (pendingRequests.size < IOS_PENDING_LIMIT) pendingRequests.set(request.identifier, request);
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) => void pendingRequests.delete(identifier),
  getLastNotificationResponse: () => notificationSystem.lastResponse,
  clearLastNotificationResponse: () => void (notificationSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
