import { dailyEntrySchema, getDailyEntryId, type DailyEntry } from '@/domain/daily/schemas';
import type { Language } from '@/domain/fields';
import { defineDocumentQuery, type CachedQueryDefinition } from '../queries';

// An entry is large and seldom changes, so it is downloaded again less often than other content.
const ENTRY_STALE_TIME_MS = 60 * 60_000;

/** The result is `null` for a day without an entry. */
export function defineEntryQuery(
  isoDate: string,
  language: Language,
): CachedQueryDefinition<DailyEntry | null> {
  const id = getDailyEntryId(isoDate, language);
  return {
    ...defineDocumentQuery('dailyEntries', id, dailyEntrySchema),
    staleTime: ENTRY_STALE_TIME_MS,
  };
}
