import { NextEventCard } from '@/components/calendar/NextEventCard';
import { DailyFrame } from '@/components/daily/DailyFrame';
import { EntryContent } from '@/components/daily/EntryContent';
import { EntrySkeleton } from '@/components/daily/EntrySkeleton';
import { ReadingsSection } from '@/components/daily/ReadingsSection';
import { SynaxariumSection } from '@/components/daily/SynaxariumSection';
import { VerseCard } from '@/components/daily/VerseCard';
import { LatestHeadlines } from '@/components/news/LatestHeadlines';
import { OfflineBanner } from '@/components/ui';
import { useDailyEntry } from '@/hooks/daily/useDailyEntry';
import { useEntryPrefetch } from '@/hooks/daily/useEntryPrefetch';
import { useSelectedDate } from '@/hooks/daily/useSelectedDate';
import { useLatestHeadlines } from '@/hooks/news/useLatestHeadlines';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/navigation';

export default function DailyScreen() {
  const { selectedDate, selectDate } = useSelectedDate();
  const entryQuery = useDailyEntry(selectedDate);
  const headlinesQuery = useLatestHeadlines();
  useEntryPrefetch();

  return (
    <DailyFrame
      isoDate={selectedDate}
      onSelectDate={selectDate}
      onRefresh={() => Promise.all([entryQuery.refetch(), headlinesQuery.refetch()])}
    >
      <OfflineBanner query={entryQuery} />
      <EntryContent query={entryQuery} skeleton={<EntrySkeleton />}>
        {(entry) => (
          <>
            <VerseCard entry={entry} />
            <ReadingsSection entry={entry} />
            <SynaxariumSection entry={entry} />
          </>
        )}
      </EntryContent>
      <NextEventCard />
      <LatestHeadlines />
    </DailyFrame>
  );
}
