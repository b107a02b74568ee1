import { Banner } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

export function MediaLoadError({ onRetry }: { onRetry(): void }) {
  const { t } = useLocale();
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={t('reports.media.loadFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
