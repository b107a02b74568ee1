import { router } from 'expo-router';

import { MissingItem } from '@/components/navigation';
import { Card, SkeletonText } from '@/components/ui';
import type { HymnDetailQuery } from '@/hooks/hymns/useHymnDetail';
import { useLocale } from '@/hooks/useLocale';

/** The body of a screen whose hymn is loading, unreachable or deleted. */
export function MissingHymn({ query }: { query: HymnDetailQuery }) {
  const { t } = useLocale();

  return (
    <MissingItem
      query={query}
      skeleton={
        <Card>
          <SkeletonText lineCount={12} />
        </Card>
      }
      notFound={{
        icon: 'musical-notes-outline',
        title: t('hymns.notFound.title'),
        message: t('hymns.notFound.message'),
        action: {
          label: t('hymns.notFound.action'),
          onPress: () => router.dismissTo('/listen?segment=hymns'),
        },
      }}
    />
  );
}
