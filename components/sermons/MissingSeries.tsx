import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { MissingItem } from '@/components/navigation';
import { Skeleton, SkeletonRows } from '@/components/ui';
import { radius } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

interface MissingSeriesProps {
  query: ComponentProps<typeof MissingItem>['query'];
  /** Shown when `query` has loaded and found no series. */
  title: string;
  message: string;
}

/** The body of a series screen until `query` has given a series. */
export function MissingSeries({ query, title, message }: MissingSeriesProps) {
  const { t } = useLocale();
  const action = {
    label: t('sermons.showAll'),
    onPress: () => router.dismissTo('/listen?segment=sermons'),
  };

  return (
    <MissingItem
      query={query}
      skeleton={
        <>
          <Skeleton height={144} borderRadius={radius.lg} />
          <SkeletonRows />
        </>
      }
      notFound={{ icon: 'book-outline', title, message, action }}
    />
  );
}
