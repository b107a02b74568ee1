import { useState } from 'react';

import { IconButton, OptionSheet, type IconName } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { MessageKey } from '@/domain/moderation/contracts';
import { useEditorActions } from '@/hooks/moderation/useEditorActions';
import { useMemberActions } from '@/hooks/moderation/useMemberActions';
import { useLocale } from '@/hooks/useLocale';

interface MenuTarget {
  messageKey: MessageKey;
  authorId: string;
  authorName: string;
}

type ActionName = 'delete' | 'flag' | 'block' | 'remove' | 'ban';

const ACTION_ICONS: Record<ActionName, IconName> = {
  delete: 'trash-outline',
  flag: 'flag-outline',
  block: 'person-remove-outline',
  remove: 'trash-outline',
  ban: 'ban-outline',
};

function getActionNames(isAuthor: boolean, isEditor: boolean): ActionName[] {
  if (isAuthor) return ['delete'];
  return isEditor ? ['flag', 'block', 'remove', 'ban'] : ['flag', 'block'];
}

function MessageMenu({ target, onClose }: { target: MenuTarget; onClose(): void }) {
  const { messageKey, authorId, authorName } = target;
  const { t } = useLocale();
  const { userId, isEditor } = useSession();
  const memberActions = useMemberActions();
  const editorActions = useEditorActions();

  const handlers: Record<ActionName, () => void> = {
    delete: () => memberActions.deleteMessage(messageKey),
    flag: () => memberActions.flagMessage(messageKey),
    block: () => memberActions.blockMember(authorId, authorName),
    remove: () => editorActions.removeMessage(messageKey),
    ban: () => editorActions.banMember(authorId, authorName),
  };

  return (
    <OptionSheet
      isOpen
      title={t(`moderation.menu.title.${messageKey.collectionName}`, { name: authorName })}
      options={getActionNames(authorId === userId, isEditor).map((actionName) => ({
        value: actionName,
        label: t(`moderation.menu.${actionName}`),
        icon: ACTION_ICONS[actionName],
        isDestructive: actionName !== 'flag' && actionName !== 'block',
      }))}
      onSelect={(actionName) => handlers[actionName]()}
      onClose={onClose}
    />
  );
}

export function MessageMenuButton(target: MenuTarget) {
  const { t } = useLocale();
  // A list can reuse this row for another message while the menu is open, so the target is copied.
  const [openTarget, setOpenTarget] = useState<MenuTarget>();

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="textMuted"
        label={t('moderation.menu.open', { name: target.authorName })}
        onPress={() => setOpenTarget(target)}
      />
      {openTarget && <MessageMenu target={openTarget} onClose={() => setOpenTarget(undefined)} />}
    </>
  );
}
