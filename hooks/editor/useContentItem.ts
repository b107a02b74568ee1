import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useDeviceStorage } from '@/contexts/StorageContext';
import {
  getContentSchema,
  type ContentRecord,
  type ContentType,
} from '@/domain/content/contentTypes';
import { deleteItemContract, saveItemContract } from '@/domain/content/contract';
import { callFunction } from '@/lib/firebase/callFunction';
import { fetchDocument } from '@/lib/firebase/reads';
import { ACCOUNT_SCOPE } from '@/lib/queries';

/** Returns a function that makes every screen, opened or only saved, load its content again. */
export function useInvalidateContent() {
  const queryClient = useQueryClient();
  const { queryCache } = useDeviceStorage();
  return () => {
    queryCache.markAllStale();
    void queryClient.invalidateQueries();
  };
}

/** The item as the server has it when the form opens. It does not change under the editor's hands. */
export function useStoredItem(contentType: ContentType, id: string) {
  const { firestore } = useServices();
  return useQuery<ContentRecord | null>({
    queryKey: [ACCOUNT_SCOPE, 'storedItem', contentType, id],
    queryFn: () => fetchDocument(firestore, `${contentType}/${id}`, getContentSchema(contentType)),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSaveItem(contentType: ContentType) {
  const { functions } = useServices();
  return useMutation({
    mutationFn: (request: { item: ContentRecord; baseItem: ContentRecord | null }) =>
      callFunction(functions, saveItemContract, { contentType, ...request }),
    onSuccess: useInvalidateContent(),
  });
}

export function useDeleteItem(contentType: ContentType) {
  const { functions } = useServices();
  return useMutation({
    mutationFn: (id: string) => callFunction(functions, deleteItemContract, { contentType, id }),
    onSuccess: useInvalidateContent(),
  });
}
