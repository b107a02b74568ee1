import type { ComponentProps } from 'react';

import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { ReadingSizeButton } from '@/components/settings/ReadingSizeButton';
import { EmptyState, OfflineBanner, SkeletonText } from '@/components/ui';
import type { DailyEntryQuery } from '@/hooks/daily/useDailyEntry';
import { useLocale } from '@/hooks/useLocale';

import { EntryContent } from './EntryContent';

interface ReaderFallbackProps {
  title: string;
  query: DailyEntryQuery;
  /** Shown when the entry exists but lacks this screen's part. */
  emptyTitle: string;
}

/** A screen of long text, with the control for its size. */
export function ReaderScreen(props: ComponentProps<typeof StackScreen>) {
  return <StackScreen {...props} actions={<ReadingSizeButton />} />;
}

/** Stands in for a `ReaderScreen` whose text is loading, absent or not saved. */
export function ReaderFallback({ title, query, emptyTitle }: ReaderFallbackProps) {
  const { t } = useLocale();
  return (
    <StackScreen title={title}>
      <ScreenScrollView>
        <OfflineBanner query={query} />
        <EntryContent query={query} skeleton={<SkeletonText lineCount={14} />}>
          {() => (
            <EmptyState
              icon="book-outline"
              title={emptyTitle}
              message={t('daily.noReadings.message')}
              action={{ label: t('daily.checkAgain'), onPress: query.refetch }}
            />
          )}
        </EntryContent>
      </ScreenScrollView>
    </StackScreen>
  );
}
