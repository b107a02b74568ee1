import { openSettings } from 'expo-linking';

import { requestConfirmation } from './feedback';
import { i18n } from './i18n';

/** Explains why the app needs a denied `permission`, and offers to open the system settings. */
export async function offerSystemSettings(
  permission: 'camera' | 'microphone' | 'notifications',
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t(`common.permissions.${permission}.title`),
    message: i18n.t(`common.permissions.${permission}.message`),
    confirmLabel: i18n.t('common.openSettings'),
    cancelLabel: i18n.t('common.permissions.notNow'),
  });
  if (isConfirmed) await openSettings();
}
