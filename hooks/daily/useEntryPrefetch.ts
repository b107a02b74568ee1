import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePreferences } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useDeviceStorage } from '@/contexts/StorageContext';
import { listEntriesToPrefetch } from '@/domain/daily/prefetchPolicy';
import { useToday } from '@/hooks/calendar/useToday';
import { useNetwork } from '@/hooks/useNetwork';
import { defineEntryQuery } from '@/lib/daily/entryQuery';
import { createCachedQueryOptions } from '@/lib/queries';

import { useDailyEntry } from './useDailyEntry';

const EMPTY_DAY_STALE_TIME_MS = 12 * 60 * 60_000;

/** Saves the coming days on the phone, one at a time, once today's entry has loaded. */
export function useEntryPrefetch(): void {
  const { firestore } = useServices();
  const { queryCache } = useDeviceStorage();
  const queryClient = useQueryClient();
  const { language } = usePreferences();
  const { isOnline, isWifi } = useNetwork();
  const today = useToday();
  const { isSuccess, isFetching } = useDailyEntry(today);
  const canStart = isOnline && isSuccess && !isFetching;

  useEffect(() => {
    if (!canStart) return;
    let isCancelled = false;

    async function prefetchEntries() {
      for (const entry of listEntriesToPrefetch(today, language, isWifi)) {
        const definition = defineEntryQuery(entry.isoDate, entry.language);
        await queryClient.prefetchQuery({
          ...createCachedQueryOptions(definition, firestore, queryCache),
          // A saved entry is refreshed when it is shown, so only empty days are requested again.
          staleTime: ({ state }) => (state.data ? Infinity : EMPTY_DAY_STALE_TIME_MS),
        });
        if (isCancelled) return;
      }
    }

    void prefetchEntries();
    return () => void (isCancelled = true);
  }, [canStart, today, language, isWifi, firestore, queryCache, queryClient]);
}
