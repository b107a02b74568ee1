import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { collection, query, where } from 'firebase/firestore';

import { useServices } from '@/contexts/ServicesContext';
import {
  grantEditorContract,
  requestMemberDeletionContract,
  revokeEditorContract,
} from '@/domain/account/contracts';
import { userSchema } from '@/domain/account/user';
import { setMemberBannedContract } from '@/domain/moderation/contracts';
import { showToast } from '@/lib/feedback';
import { callFunction } from '@/lib/firebase/callFunction';
import { fetchDocuments } from '@/lib/firebase/reads';
import { ACCOUNT_SCOPE } from '@/lib/queries';
import { useConfirmedAction } from '../useConfirmedAction';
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

function useReloadTeam() {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: TEAM_KEY });
}

export function useGrantEditor() {
  const { t } = useLocale();
  const { functions } = useServices();
  const reloadTeam = useReloadTeam();
  return useMutation({
    mutationFn: (email: string) => callFunction(functions, grantEditorContract, { email }),
    onSuccess: ({ displayName: name }) => showToast(t('account.team.grant.done', { name })),
    onSettled: reloadTeam,
  });
}

export function useTeamActions(userId: string, name: string) {
  const { t } = useLocale();
  const { functions } = useServices();
  const { runAction, isPending } = useConfirmedAction();
  const reloadTeam = useReloadTeam();

  return {
    isPending,

    revokeEditor: (isOwnAccount: boolean) =>
      runAction({
        confirmation: {
          title: t('account.team.revoke.title', { name }),
          message: t(
            isOwnAccount ? 'account.team.revoke.ownMessage' : 'account.team.revoke.message',
          ),
          confirmLabel: t('account.team.revoke.confirm'),
          isDestructive: true,
        },
        sendRequest: () =>
          callFunction(functions, revokeEditorContract, { userId }).then(reloadTeam),
        successMessage: t('account.team.revoke.done', { name }),
      }),

    unbanMember: () =>
      runAction({
        confirmation: {
          title: t('account.team.banned.confirmTitle', { name }),
          message: t('account.team.banned.confirmMessage'),
          confirmLabel: t('account.team.banned.confirm'),
        },
        sendRequest: () =>
          callFunction(functions, setMemberBannedContract, { userId, isBanned: false }).then(
            reloadTeam,
          ),
        successMessage: t('account.team.banned.done', { name }),
      }),
  };
}

export function useDeleteMember() {
  const { t } = useLocale();
  const { functions } = useServices();
  const reloadTeam = useReloadTeam();
  return useMutation({
    mutationFn: (email: string) =>
      callFunction(functions, requestMemberDeletionContract, { email }),
    onSuccess: () => showToast(t('account.team.deletion.done')),
    onSettled: reloadTeam,
  });
}
