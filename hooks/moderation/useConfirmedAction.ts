import { useMutation } from '@tanstack/react-query';

import { getErrorCode, getErrorMessageKey, getErrorReason } from '@/lib/errors';
import { playCommitHaptic, requestConfirmation, showToast } from '@/lib/feedback';

import { useLocale } from '../useLocale';

interface Action {
  confirmation?: Parameters<typeof requestConfirmation>[0];
  sendRequest(): Promise<void>;
  successMessage: string;
}

function getActionErrorKey(error: Error) {
  if (getErrorReason(error) === 'isEditor') return 'moderation.ban.isEditor';
  if (getErrorCode(error) === 'functions/not-found') return 'moderation.alreadyDeleted';
  return getErrorMessageKey(error);
}

/** Runs a moderation action after its confirmation, and reports the outcome in a toast. */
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
