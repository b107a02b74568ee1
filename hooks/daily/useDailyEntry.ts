import { usePreferences } from '@/contexts/PreferencesContext';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { defineEntryQuery } from '@/lib/daily/entryQuery';

/** The entry of `isoDate` in the user's language. */
export function useDailyEntry(isoDate: string) {
  const { language } = usePreferences();
  return useCachedQuery(defineEntryQuery(isoDate, language));
}

export type DailyEntryQuery = ReturnType<typeof useDailyEntry>;
