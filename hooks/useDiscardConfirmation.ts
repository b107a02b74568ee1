import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { requestConfirmation } from '@/lib/feedback';

import { useLocale } from './useLocale';

/** Asks before the user leaves a screen that has unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useLocale();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
