import { useQueryClient } from '@tanstack/react-query';
import type * as z from 'zod';

import { useServices } from '@/contexts/ServicesContext';
import type { CallableContract } from '@/domain/callable';
import {
  removeMessageContract,
  restoreMessageContract,
  setMemberBannedContract,
  setThreadHiddenContract,
  type MessageKey,
} from '@/domain/moderation/contracts';
import { callFunction } from '@/lib/firebase/callFunction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useLocale } from '../useLocale';
import { useModerationQueryKey } from './useFlaggedMessages';

export function useEditorActions() {
  const { t } = useLocale();
  const { functions } = useServices();
  const { runAction, isPending } = useConfirmedAction();
  const queryClient = useQueryClient();
  const queryKey = useModerationQueryKey();

  async function sendDecision<Input extends z.ZodType>(
    contract: CallableContract<Input>,
    input: z.input<Input>,
  ) {
    try {
      await callFunction(functions, contract, input);
    } finally {
      // A failure can mean that another editor has decided first.
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  return {
    isPending,

    restoreMessage: (key: MessageKey) =>
      runAction({
        sendRequest: () => sendDecision(restoreMessageContract, key),
        successMessage: t('moderation.flagged.restored'),
      }),

    removeMessage: (key: MessageKey) =>
      runAction({
        confirmation: {
          title: t(`moderation.remove.title.${key.collectionName}`),
          message: t('moderation.delete.message'),
          confirmLabel: t('common.remove'),
          isDestructive: true,
        },
        sendRequest: () => sendDecision(removeMessageContract, key),
        successMessage: t('moderation.remove.done'),
      }),

    banMember: (userId: string, name: string) =>
      runAction({
        confirmation: {
          title: t('moderation.ban.title', { name }),
          message: t('moderation.ban.message'),
          confirmLabel: t('moderation.ban.confirm'),
          isDestructive: true,
        },
        sendRequest: () => sendDecision(setMemberBannedContract, { userId, isBanned: true }),
        successMessage: t('moderation.ban.done', { name }),
      }),

    hideThread: (threadId: string) =>
      runAction({
        confirmation: {
          title: t('moderation.thread.hideTitle'),
          message: t('moderation.thread.hideMessage'),
          confirmLabel: t('moderation.thread.hide'),
          isDestructive: true,
        },
        sendRequest: () => sendDecision(setThreadHiddenContract, { threadId, isHidden: true }),
        successMessage: t('moderation.thread.hideDone'),
      }),

    restoreThread: (threadId: string) =>
      runAction({
        sendRequest: () => sendDecision(setThreadHiddenContract, { threadId, isHidden: false }),
        successMessage: t('moderation.thread.restoreDone'),
      }),
  };
}
