import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { collection, query, where, type Firestore } from 'firebase/firestore';

import { useServices } from '@/contexts/ServicesContext';
import { setContactStatusContract } from '@/domain/contact/contracts';
import { contactMessageSchema, type ContactStatus } from '@/domain/contact/schemas';
import { callFunction } from '@/lib/firebase/callFunction';
import { fetchCount } from '@/lib/firebase/reads';
import { ACCOUNT_SCOPE } from '@/lib/queries';
import { usePagedQuery } from '../usePagedQuery';

const MESSAGES_KEY = [ACCOUNT_SCOPE, 'contactMessages'];

function buildMessageQuery(firestore: Firestore, status: ContactStatus) {
  return query(collection(firestore, 'contactMessages'), where('status', '==', status));
}

export function useContactMessages(status: ContactStatus) {
  return usePagedQuery({
    queryKey: [...MESSAGES_KEY, status],
    buildQuery: (firestore) => buildMessageQuery(firestore, status),
    order: { field: 'createdAt', direction: 'desc' },
    itemSchema: contactMessageSchema,
    isSaved: false,
    staleTime: 0,
  });
}

export function useOpenMessageCount() {
  const { firestore } = useServices();
  return useQuery({
    queryKey: [...MESSAGES_KEY, 'openCount'],
    queryFn: () => fetchCount(buildMessageQuery(firestore, 'open')),
    staleTime: 0,
  });
}

export function useSetContactStatus(messageId: string) {
  const { functions } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (status: ContactStatus) =>
      callFunction(functions, setContactStatusContract, { messageId, status }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: MESSAGES_KEY }),
  });
}
