import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';

import { useServices } from '@/contexts/ServicesContext';
import { useSessionMonitor } from '@/contexts/SessionContext';
import { renameProfileContract, requestAccountDeletionContract } from '@/domain/account/contracts';
import { getAccountErrorKey } from '@/lib/account/accountErrors';
import { fetchIsEmailVerified, sendVerificationMail } from '@/lib/account/authentication';
import { requestConfirmation, showToast } from '@/lib/feedback';
import { callFunction } from '@/lib/firebase/callFunction';
import { ACCOUNT_SCOPE } from '@/lib/queries';

import { useLocale } from '../useLocale';
import { AUTHOR_NAMES_KEY } from './useAuthorName';

export function useRenameProfile() {
  const { t } = useLocale();
  const { functions } = useServices();
  return useMutation({
    mutationFn: (input: { displayName: string }) =>
      callFunction(functions, renameProfileContract, input),
    onSuccess: () => showToast(t('account.rename.done')),
  });
}

/** Checked again whenever the app returns to the foreground, such as from the mail app. */
export function useIsEmailVerified(userId: string): boolean | undefined {
  const { auth } = useServices();
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, userId, 'isEmailVerified'],
    queryFn: () => fetchIsEmailVerified(auth),
    staleTime: 0,
  }).data;
}

export function useSendVerificationMail() {
  const { t, language } = useLocale();
  const { auth } = useServices();
  return useMutation({
    mutationFn: () => sendVerificationMail(auth, language),
    onSuccess: () => showToast(t('account.verification.sent')),
    onError: (error) => showToast(t(getAccountErrorKey(error))),
  });
}

/** Sends what is still on the phone, and asks before it discards what could not be sent. */
export function useSignOut(userId: string) {
  const { t } = useLocale();
  const { auth } = useServices();
  const { signOutTasks } = useSessionMonitor();

  function confirmDiscard() {
    return requestConfirmation({
      title: t('account.signOut.unsentTitle'),
      message: t('account.signOut.unsentMessage'),
      confirmLabel: t('account.signOut.discard'),
      cancelLabel: t('account.signOut.stay'),
      isDestructive: true,
    });
  }

  return useMutation({
    mutationFn: async () => {
      await signOutTasks.syncData(userId);
      if (signOutTasks.hasUnsentData(userId) && !(await confirmDiscard())) return;

      await signOutTasks.unregisterDevice(userId);
      await signOut(auth);
    },
    onError: (error) => showToast(t(getAccountErrorKey(error))),
  });
}

export function useDeleteAccount() {
  const { t } = useLocale();
  const { auth, functions } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await callFunction(functions, requestAccountDeletionContract, {});
      await signOut(auth);
    },
    onSuccess: () => {
      showToast(t('account.deletion.done'));
      void queryClient.invalidateQueries({ queryKey: AUTHOR_NAMES_KEY });
    },
  });
}
