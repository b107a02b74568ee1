import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import { useSession } from '@/contexts/SessionContext';
import { useStoredValue, useStoreUpdater } from '@/contexts/StorageContext';
import type { SeasonSummary } from '@/domain/hymns/catalogue';
import { listMemorisedMarks, recordMark, type HymnMark } from '@/domain/hymns/progress';
import { listDueMarks } from '@/domain/hymns/review';
import { playCommitHaptic } from '@/lib/feedback';
import { getProgress, HYMN_PROGRESS_STORE, setProgress } from '@/lib/hymns/progressStore';
import { useToday } from '../calendar/useToday';
import { useSeasonIndex } from './useSeasons';

export function useIsMemorised(hymnId: string): boolean {
  const { userId } = useSession();
  return useStoredValue(
    HYMN_PROGRESS_STORE,
    (state) => getProgress(state, userId).marks[hymnId]?.memorised ?? false,
  );
}

function useMemorisedMarks(): HymnMark[] {
  const { userId } = useSession();
  const marks = useStoredValue(HYMN_PROGRESS_STORE, (state) => getProgress(state, userId).marks);
  const { data: index } = useSeasonIndex();
  return listMemorisedMarks(marks, index?.movedHymns ?? {});
}

export function useSeasonProgress(season: SeasonSummary) {
  const markCount = useMemorisedMarks().filter((mark) => mark.seasonId === season.id).length;
  // A saved index can predate a hymn that the user has already marked.
  const totalCount = Math.max(season.courseHymnCount, markCount);
  return { memorisedCount: markCount, totalCount };
}

export function useDueMarks(): HymnMark[] {
  return listDueMarks(useMemorisedMarks(), endOfDay(parseISO(useToday())));
}

/** Returns a function that saves a mark on the phone. `HymnProgressSync` sends it. */
export function useSaveMark() {
  const { userId } = useSession();
  const updateProgress = useStoreUpdater(HYMN_PROGRESS_STORE);

  return (mark: Omit<HymnMark, 'updatedAt'>) => {
    playCommitHaptic();
    updateProgress((state) =>
      setProgress(state, userId, recordMark(getProgress(state, userId), mark, new Date())),
    );
  };
}
