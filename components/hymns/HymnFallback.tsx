import { router } from 'expo-router';

import { ScreenScrollView } from '@/components/navigation';
import { Card, EmptyState, OfflineBanner, QueryContent, SkeletonText } from '@/components/ui';
import type { HymnDetailQuery } from '@/hooks/hymns/useHymnDetail';
import { useLocale } from '@/hooks/useLocale';

/** The body of a screen whose hymn is loading, unreachable or deleted. */
export function HymnFallback({ query }: { query: HymnDetailQuery }) {
  const { t } = useLocale();
  const skeleton = (
    <Card>
      <SkeletonText lineCount={12} />
    </Card>
  );

  return (
    <ScreenScrollView>
      <OfflineBanner query={query} />
      <QueryContent query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="musical-notes-outline"
            title={t('hymns.notFound.title')}
            message={t('hymns.notFound.message')}
            action={{
              label: t('hymns.notFound.action'),
              onPress: () => router.dismissTo('/listen?segment=hymns'),
            }}
          />
        )}
      </QueryContent>
    </ScreenScrollView>
  );
}
