import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { goBack, ScreenScrollView, StackScreen } from '@/components/navigation';
import { EmptyState, OfflineBanner, QueryContent, type IconName } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

interface MissingItemScreenProps {
  title: string;
  query: UseQueryResult;
  skeleton: ReactNode;
  /** Shown when `query` has a result that does not hold the item. */
  notFound: { icon: IconName; title: string; message: string };
}

/** The screen of an item that is still loading, cannot be reached or no longer exists. */
export function MissingItemScreen({ title, query, skeleton, notFound }: MissingItemScreenProps) {
  const { t } = useLocale();
  return (
    <StackScreen title={title}>
      <ScreenScrollView onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        <QueryContent query={query} skeleton={skeleton}>
          {() => <EmptyState {...notFound} action={{ label: t('common.back'), onPress: goBack }} />}
        </QueryContent>
      </ScreenScrollView>
    </StackScreen>
  );
}
