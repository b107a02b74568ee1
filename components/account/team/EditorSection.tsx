import { useState } from 'react';

import { Button, IconButton, ListGroup, ListItem, Section, Sheet } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { User } from '@/domain/account/user';
import { useGrantEditor, useTeamActions } from '@/hooks/account/useTeam';
import { useLocale } from '@/hooks/useLocale';
import { Avatar } from '../Avatar';
import { EmailForm } from '../EmailForm';

function EditorRow({ editor, isLastEditor }: { editor: User; isLastEditor: boolean }) {
  const { t, formatDate, joinDetails } = useLocale();
  const isOwnAccount = useSession().userId === editor.id;
  const name = editor.displayName;
  const { revokeEditor, isPending } = useTeamActions(editor.id, name);

  return (
    <ListItem
      leading={<Avatar id={editor.id} name={name} />}
      title={name}
      subtitle={joinDetails(
        isOwnAccount && t('account.team.you'),
        t('account.hub.memberSince', { date: formatDate(editor.createdAt) }),
      )}
      action={
        !isLastEditor && (
          <IconButton
            icon="remove-circle-outline"
            color="danger"
            label={t('account.team.revoke.action', { name })}
            isBusy={isPending}
            disabled={isPending}
            onPress={() => revokeEditor(isOwnAccount)}
          />
        )
      }
    />
  );
}

function GrantEditorSheet({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const grant = useGrantEditor();
  return (
    <Sheet isOpen title={t('account.team.grant.title')} onClose={onClose}>
      <EmailForm
        message={t('account.team.grant.message')}
        submitLabel={t('account.team.grant.submit')}
        mutation={grant}
        onSubmit={(email) => grant.mutate(email, { onSuccess: onClose })}
      />
    </Sheet>
  );
}

export function EditorSection({ editors }: { editors: User[] }) {
  const { t } = useLocale();
  const [isGrantOpen, setIsGrantOpen] = useState(false);

  return (
    <Section title={t('account.team.editors')}>
      <ListGroup>
        {editors.map((editor) => (
          <EditorRow key={editor.id} editor={editor} isLastEditor={editors.length === 1} />
        ))}
      </ListGroup>
      <Button
        icon="person-add-outline"
        label={t('account.team.grant.title')}
        onPress={() => setIsGrantOpen(true)}
      />
      {isGrantOpen && <GrantEditorSheet onClose={() => setIsGrantOpen(false)} />}
    </Section>
  );
}
