import { Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { MAX_DOCUMENT_COUNT } from '@/lib/firebase/reads';

const NO_BREAK_SPACE = '\u00A0';

/** Keeps its height without a count, so that the list does not move when the count arrives. */
export function SermonCount({ count = 0 }: { count: number | undefined }) {
  const { t } = useLocale();
  const label =
    count < MAX_DOCUMENT_COUNT
      ? t('sermons.count', { count })
      : t('sermons.countAtLeast', { minimum: MAX_DOCUMENT_COUNT });
  return (
    <Text variant="caption" color="textMuted" aria-live="polite" aria-hidden={count === 0}>
      {count > 0 ? label : NO_BREAK_SPACE}
    </Text>
  );
}
