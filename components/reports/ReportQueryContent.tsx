import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/components/navigation';
import { EmptyState, QueryContent, Skeleton, SkeletonText } from '@/components/ui';
import { radius, spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';

interface ReportQueryContentProps<Item> {
  query: UseQueryResult<Item | null>;
  children?(report: Item): ReactNode;
}

/** One report, or its loading, failed or missing state. */
export function ReportQueryContent<Item>({ query, children }: ReportQueryContentProps<Item>) {
  const { t } = useLocale();
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton height={220} borderRadius={radius.md} />
      <Skeleton height={28} width="80%" />
      <SkeletonText lineCount={5} />
    </View>
  );
  const missingState = (
    <EmptyState
      icon="eye-off-outline"
      title={t('reports.detail.missing.title')}
      message={t('reports.detail.missing.message')}
      action={{ label: t('reports.detail.missing.action'), onPress: goBack }}
    />
  );

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {(report) => (report ? children?.(report) : missingState)}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
