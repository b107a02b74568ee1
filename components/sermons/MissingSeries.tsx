import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/navigation';
import { EmptyState, OfflineBanner, QueryContent, Skeleton, SkeletonRows } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

interface MissingSeriesProps {
  query: ComponentProps<typeof QueryContent>['query'];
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
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton height={144} borderRadius={radius.lg} />
      <SkeletonRows />
    </View>
  );

  return (
    <ScreenScrollView>
      <OfflineBanner query={query} />
      <QueryContent query={query} skeleton={skeleton}>
        {() => <EmptyState icon="book-outline" title={title} message={message} action={action} />}
      </QueryContent>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
