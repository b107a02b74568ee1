import { useServices } from '@/contexts/ServicesContext';
import { flagMessageContract, type MessageKey } from '@/domain/moderation/contracts';
import { callFunction } from '@/lib/firebase/callFunction';
import { deleteOwnMessage } from '@/lib/moderation/deleteOwnMessage';
import { useRequireMember } from '../account/useRequireMember';
import { useConfirmedAction } from '../useConfirmedAction';
import { useLocale } from '../useLocale';
import { useSaveBlock } from './useBlockedUsers';

/** What any member can do about a message or its author. A guest is asked to sign in first. */
export function useMemberActions() {
  const { t } = useLocale();
  const { firestore, functions } = useServices();
  const { runAction, isPending } = useConfirmedAction();
  const requireMember = useRequireMember();
  const saveBlock = useSaveBlock();

  return {
    isPending,

    deleteMessage: (key: MessageKey) =>
      runAction({
        confirmation: {
          title: t(`moderation.delete.title.${key.collectionName}`),
          message: t('moderation.delete.message'),
          confirmLabel: t('common.delete'),
          isDestructive: true,
        },
        sendRequest: () => deleteOwnMessage(firestore, key),
        successMessage: t('moderation.delete.done'),
      }),

    flagMessage: (key: MessageKey) =>
      requireMember(() =>
        runAction({
          confirmation: {
            title: t(`moderation.flag.title.${key.collectionName}`),
            message: t('moderation.flag.message'),
            confirmLabel: t('moderation.flag.confirm'),
          },
          sendRequest: () => callFunction(functions, flagMessageContract, key),
          successMessage: t('moderation.flag.done'),
        }),
      ),

    blockMember: (blockedUserId: string, name: string) =>
      requireMember(({ userId }) =>
        runAction({
          confirmation: {
            title: t('moderation.block.title', { name }),
            message: t('moderation.block.message'),
            confirmLabel: t('moderation.block.confirm'),
            isDestructive: true,
          },
          sendRequest: () => saveBlock({ userId, blockedUserId, isBlocked: true }),
          successMessage: t('moderation.block.done', { name }),
        }),
      ),

    unblockMember: (blockedUserId: string, name: string) =>
      requireMember(({ userId }) =>
        runAction({
          sendRequest: () => saveBlock({ userId, blockedUserId, isBlocked: false }),
          successMessage: t('moderation.blocked.unblocked', { name }),
        }),
      ),
  };
}
