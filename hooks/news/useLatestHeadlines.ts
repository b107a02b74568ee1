import * as z from 'zod';

import { usePreferences } from '@/contexts/PreferencesContext';
import { headlineSchema } from '@/domain/news/schemas';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { fetchLatestHeadlines } from '@/lib/news/headlines';

export function useLatestHeadlines() {
  const { language } = usePreferences();
  return useCachedQuery({
    queryKey: ['newsHeadlines', 'latest', language],
    schema: z.array(headlineSchema),
    fetchResult: (firestore) => fetchLatestHeadlines(firestore, language),
  });
}
