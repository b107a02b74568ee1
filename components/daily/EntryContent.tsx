import type { ReactNode } from 'react';

import { EmptyState, QueryContent } from '@/components/ui';
import { hasContent } from '@/domain/daily/readings';
import type { DailyEntry } from '@/domain/daily/schemas';
import type { DailyEntryQuery } from '@/hooks/daily/useDailyEntry';
import { useLocale } from '@/hooks/useLocale';

import { NoContentState } from './NoContentState';

interface EntryContentProps {
  query: DailyEntryQuery;
  skeleton: ReactNode;
  children(entry: DailyEntry): ReactNode;
}

/** Renders a day's entry, or says that the day has none or that it is not on the phone. */
export function EntryContent({ query, skeleton, children }: EntryContentProps) {
  const { t } = useLocale();
  const notSavedState = (
    <EmptyState
      icon="book-outline"
      title={t('daily.notSaved.title')}
      message={t('daily.notSaved.message')}
      action={{ label: t('common.tryAgain'), onPress: query.refetch }}
    />
  );
  const emptyState = <NoContentState title={t('daily.noReadings')} onCheckAgain={query.refetch} />;

  return (
    <QueryContent query={query} skeleton={skeleton} unavailable={notSavedState}>
      {(entry) => (hasContent(entry) ? children(entry) : emptyState)}
    </QueryContent>
  );
}
