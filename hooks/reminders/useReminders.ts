import { useStore } from 'zustand';

import { usePersistedStore, useStoreUpdater } from '@/contexts/StorageContext';
import { REMINDER_LEAD_MINUTES } from '@/domain/reminders/showReminders';
import { useLocale } from '@/hooks/useLocale';
import { playCommitHaptic, showToast } from '@/lib/feedback';
import { REMINDERS_STORE, type Reminders } from '@/lib/reminders/reminderStore';
import { useEnsureNotificationPermission } from './useNotificationPermission';

/** The user's reminders and the actions that change them. `useReminderSync` schedules them. */
export function useReminders() {
  const { t } = useLocale();
  const store = usePersistedStore(REMINDERS_STORE);
  const reminders = useStore(store);
  const updateStore = useStoreUpdater(REMINDERS_STORE);
  const ensurePermission = useEnsureNotificationPermission();

  function saveChanges(changes: Partial<Reminders>) {
    updateStore((state) => ({ ...state, ...changes }));
  }

  const getOtherSlotIds = (slotId: string) =>
    store.getState().slotIds.filter((id) => id !== slotId);

  return {
    ...reminders,

    async setDailyEnabled(isDailyEnabled: boolean) {
      if (!isDailyEnabled || (await ensurePermission('daily'))) saveChanges({ isDailyEnabled });
    },

    setDailyTime: (dailyTime: string) => saveChanges({ dailyTime }),

    async addShowReminder(slotId: string) {
      if (!(await ensurePermission('show'))) return;
      playCommitHaptic();
      showToast(t('reminders.show.added', { minutes: REMINDER_LEAD_MINUTES }));
      saveChanges({ slotIds: [...getOtherSlotIds(slotId), slotId] });
    },

    removeShowReminder(slotId: string) {
      playCommitHaptic();
      showToast(t('reminders.show.removed'));
      saveChanges({ slotIds: getOtherSlotIds(slotId) });
    },
  };
}
