import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { collection, query, where } from 'firebase/firestore';

import { useServices } from '@/contexts/ServicesContext';
import {
  grantEditorContract,
  requestMemberDeletionContract,
  revokeEditorContract,
} from '@/domain/account/contracts';
import { userSchema, type User } from '@/domain/account/user';
import { setMemberBannedContract } from '@/domain/moderation/contracts';
import { getAccountErrorKey } from '@/lib/account/accountErrors';
import { showToast } from '@/lib/feedback';
import { callFunction } from '@/lib/firebase/callFunction';
import { fetchDocuments } from '@/lib/firebase/reads';
import { ACCOUNT_SCOPE } from '@/lib/queries';

import { useLocale } from '../useLocale';
import { usePagedQuery } from '../usePagedQuery';

const TEAM_KEY = [ACCOUNT_SCOPE, 'team'];

export function useEditors() {
  const { firestore } = useServices();
  return useQuery({
    queryKey: [...TEAM_KEY, 'editors'],
    queryFn: async () => {
      const source = query(collection(firestore, 'users'), where('role', '==', 'editor'));
      const editors = await fetchDocuments(source, userSchema);
      return editors.sort((a, b) => a.displayName.localeCompare(b.displayName));
    },
    staleTime: 0,
  });
}

export function useBannedMembers() {
  return usePagedQuery({
    queryKey: [...TEAM_KEY, 'bannedMembers'],
    // Ordering by a field leaves out the documents that do not have it.
    buildQuery: (firestore) => collection(firestore, 'users'),
    order: { field: 'bannedAt', direction: 'desc' },
    itemSchema: userSchema,
    isSaved: false,
    staleTime: 0,
  });
}

/** Returns a function that announces a finished change and reloads the team's lists. */
function useAnnounceChange() {
  const queryClient = useQueryClient();
  return (message: string) => {
    showToast(message);
    void queryClient.invalidateQueries({ queryKey: TEAM_KEY });
  };
}

export function useGrantEditor() {
  const { t } = useLocale();
  const { functions } = useServices();
  const announceChange = useAnnounceChange();
  return useMutation({
    mutationFn: (email: string) => callFunction(functions, grantEditorContract, { email }),
    onSuccess: ({ displayName: name }) => announceChange(t('account.team.grant.done', { name })),
  });
}

export function useRevokeEditor({ id: userId, displayName: name }: User) {
  const { t } = useLocale();
  const { functions } = useServices();
  const announceChange = useAnnounceChange();
  return useMutation({
    mutationFn: () => callFunction(functions, revokeEditorContract, { userId }),
    onSuccess: () => announceChange(t('account.team.revoke.done', { name })),
    onError: (error) => showToast(t(getAccountErrorKey(error))),
  });
}

export function useUnbanMember({ id: userId, displayName: name }: User) {
  const { t } = useLocale();
  const { functions } = useServices();
  const announceChange = useAnnounceChange();
  return useMutation({
    mutationFn: () => callFunction(functions, setMemberBannedContract, { userId, isBanned: false }),
    onSuccess: () => announceChange(t('account.team.banned.done', { name })),
    onError: (error) => showToast(t(getAccountErrorKey(error))),
  });
}

export function useDeleteMember() {
  const { t } = useLocale();
  const { functions } = useServices();
  const announceChange = useAnnounceChange();
  return useMutation({
    mutationFn: (email: string) =>
      callFunction(functions, requestMemberDeletionContract, { email }),
    onSuccess: () => announceChange(t('account.team.deletion.done')),
  });
}
