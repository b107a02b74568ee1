import { collection, query, where } from 'firebase/firestore';

import { channelSchema } from '@/domain/watch/schemas';
import { useCachedDocument } from '@/hooks/useCachedQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export function useActiveChannels() {
  return usePagedQuery({
    queryKey: ['channels', 'active'],
    itemSchema: channelSchema,
    buildQuery: (firestore) =>
      query(collection(firestore, 'channels'), where('active', '==', true)),
    order: { field: 'name', direction: 'asc' },
    isSaved: true,
  });
}

export function useChannel(channelId: string) {
  return useCachedDocument('channels', channelId, channelSchema);
}
