import { Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { MAX_SERMON_COUNT } from '@/lib/sermons/sermonQueries';

export function SermonCount({ count }: { count: number | undefined }) {
  const { t } = useLocale();
  if (!count) return null;
  return (
    <Text variant="caption" color="textMuted" aria-live="polite">
      {count < MAX_SERMON_COUNT
        ? t('sermons.count', { count })
        : t('sermons.countAtLeast', { minimum: MAX_SERMON_COUNT })}
    </Text>
  );
}
