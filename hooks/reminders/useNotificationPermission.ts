import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';

import { useLocale } from '@/hooks/useLocale';
import { requestConfirmation } from '@/lib/feedback';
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
  const { t } = useLocale();
  const queryClient = useQueryClient();

  return async function ensureNotificationPermission(kind: ReminderKind): Promise<boolean> {
    const isGranted = await requestNotificationPermission(kind);
    queryClient.setQueryData(permissionQuery.queryKey, isGranted);
    if (isGranted) return true;

    const isConfirmed = await requestConfirmation({
      title: t('reminders.blocked.title'),
      message: t('reminders.blocked.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await openSettings();
    return false;
  };
}
