import type { ReactNode } from 'react';

import { EmptyState, QueryContent } from '@/components/ui';
import { hasContent } from '@/domain/daily/readings';
import type { DailyEntry } from '@/domain/daily/schemas';
import type { DailyEntryQuery } from '@/hooks/daily/useDailyEntry';
import { useLocale } from '@/hooks/useLocale';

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
  const emptyState = (
    <EmptyState
      icon="calendar-clear-outline"
      title={t('daily.noReadings.title')}
      message={t('daily.noReadings.message')}
      action={{ label: t('daily.checkAgain'), onPress: query.refetch }}
    />
  );

  return (
    <QueryContent query={query} skeleton={skeleton} unavailable={notSavedState}>
      {(entry) => (hasContent(entry) ? children(entry) : emptyState)}
    </QueryContent>
  );
}
