import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

/**
 * Returns a function that opens the screen of a listed item. The screen starts from the list's copy,
 * so it needs no network, and reads the document again in case its address has changed.
 */
export function useOpenListedItem(collectionName: 'channels' | 'movies') {
  const queryClient = useQueryClient();

  return function openListedItem(item: { id: string }) {
    queryClient.setQueryData([collectionName, 'document', item.id], item, { updatedAt: 0 });
    router.navigate(`/${collectionName}/${item.id}`);
  };
}
