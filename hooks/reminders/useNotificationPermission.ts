import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { offerSystemSettings } from '@/lib/permissions';
import {
  hasNotificationPermission,
  requestNotificationPermission,
  type ReminderKind,
} from '@/lib/reminders/notifications';

// Always stale, so that it is read again when the user returns from the system settings.
const permissionQuery = queryOptions({
  queryKey: ['notificationPermission'],
  queryFn: hasNotificationPermission,
  networkMode: 'always',
  staleTime: 0,
});

/** Reads the permission without asking for it. */
export function useAreNotificationsBlocked(): boolean {
  return useQuery(permissionQuery).data === false;
}

/** Returns a function that asks for the permission and, if it is refused, offers the settings. */
export function useEnsureNotificationPermission() {
  const queryClient = useQueryClient();

  return async function ensureNotificationPermission(kind: ReminderKind): Promise<boolean> {
    const isGranted = await requestNotificationPermission(kind);
    queryClient.setQueryData(permissionQuery.queryKey, isGranted);
    if (!isGranted) void offerSystemSettings('notifications');
    return isGranted;
  };
}
