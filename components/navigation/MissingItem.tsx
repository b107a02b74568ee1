import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, OfflineBanner, QueryContent } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { goBack } from './goBack';
import { ScreenScrollView } from './ScreenScrollView';
import { StackScreen } from './StackScreen';

interface MissingItemProps {
  query: ComponentProps<typeof QueryContent>['query'];
  skeleton: ReactNode;
  /** Shown when `query` has a result that does not hold the item. The default action goes back. */
  notFound: ComponentProps<typeof EmptyState>;
}

/** The body of a screen whose item is still loading, cannot be reached or no longer exists. */
export function MissingItem({ query, skeleton, notFound }: MissingItemProps) {
  const { t } = useLocale();

  return (
    <ScreenScrollView onRefresh={async () => query.refetch()}>
      <OfflineBanner query={query} />
      <QueryContent query={query} skeleton={<View style={styles.skeleton}>{skeleton}</View>}>
        {() => <EmptyState action={{ label: t('common.back'), onPress: goBack }} {...notFound} />}
      </QueryContent>
    </ScreenScrollView>
  );
}

export function MissingItemScreen({ title, ...props }: MissingItemProps & { title: string }) {
  return (
    <StackScreen title={title}>
      <MissingItem {...props} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
