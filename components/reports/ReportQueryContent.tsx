import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { goBack } from '@/components/navigation';
import { ArticleSkeleton } from '@/components/news/Article';
import { EmptyState, QueryContent } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

interface ReportQueryContentProps<Item> {
  query: UseQueryResult<Item | null>;
  children?(report: Item): ReactNode;
}

/** One report, or its loading, failed or missing state. */
export function ReportQueryContent<Item>({ query, children }: ReportQueryContentProps<Item>) {
  const { t } = useLocale();
  const missingState = (
    <EmptyState
      icon="eye-off-outline"
      title={t('reports.detail.missing.title')}
      message={t('reports.detail.missing.message')}
      action={{ label: t('reports.detail.missing.action'), onPress: goBack }}
    />
  );

  return (
    <QueryContent query={query} skeleton={<ArticleSkeleton pictureHeight={220} />}>
      {(report) => (report ? children?.(report) : missingState)}
    </QueryContent>
  );
}
