import { collection, query, where } from 'firebase/firestore';

import { episodeSchema } from '@/domain/radio/schemas';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export function useEpisodes(stationId: string) {
  return usePagedQuery({
    queryKey: ['episodes', 'station', stationId],
    itemSchema: episodeSchema,
    buildQuery: (firestore) =>
      query(collection(firestore, 'episodes'), where('stationId', '==', stationId)),
    order: { field: 'airedAt', direction: 'desc' },
    isSaved: true,
  });
}
