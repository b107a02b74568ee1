import { useMutation } from '@tanstack/react-query';

import { getAccountErrorKey } from '@/lib/account/accountErrors';
import { getErrorCode, getErrorReason } from '@/lib/errors';
import { playCommitHaptic, requestConfirmation, showToast } from '@/lib/feedback';
import { useLocale } from './useLocale';

interface Action {
  confirmation?: Parameters<typeof requestConfirmation>[0];
  sendRequest(): Promise<void>;
  successMessage: string;
}

function getActionErrorKey(error: Error) {
  const reason = getErrorReason(error);
  if (reason === 'isEditor') return 'moderation.ban.isEditor';
  if (!reason && getErrorCode(error) === 'functions/not-found') return 'moderation.alreadyDeleted';
  return getAccountErrorKey(error);
}

/** Sends a request after its confirmation, and reports the outcome in a toast. */
export function useConfirmedAction() {
  const { t } = useLocale();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: Action) => action.sendRequest(),
    onSuccess(_result, action) {
      playCommitHaptic();
      showToast(action.successMessage);
    },
    onError: (error) => showToast(t(getActionErrorKey(error))),
  });

  async function runAction(action: Action) {
    if (!action.confirmation || (await requestConfirmation(action.confirmation))) mutate(action);
  }

  return { runAction, isPending };
}
