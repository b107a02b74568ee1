import { IconButton } from '@/components/ui';
import { useReminders } from '@/hooks/reminders/useReminders';
import { useLocale } from '@/hooks/useLocale';

export function ShowReminderButton({ slotId, title }: { slotId: string; title: string }) {
  const { t } = useLocale();
  const { slotIds, addShowReminder, removeShowReminder } = useReminders();

  return slotIds.includes(slotId) ? (
    <IconButton
      icon="notifications"
      variant="tinted"
      label={t('reminders.show.remove', { title })}
      onPress={() => removeShowReminder(slotId)}
    />
  ) : (
    <IconButton
      icon="notifications-outline"
      color="textMuted"
      label={t('reminders.show.add', { title })}
      onPress={() => addShowReminder(slotId)}
    />
  );
}
