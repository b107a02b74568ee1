import { EmptyState } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

/** Says that the editors have not added a day, or a part of it. */
export function NoContentState({ title, onCheckAgain }: { title: string; onCheckAgain(): void }) {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={title}
      message={t('daily.notAdded')}
      action={{ label: t('common.checkAgain'), onPress: onCheckAgain }}
    />
  );
}
