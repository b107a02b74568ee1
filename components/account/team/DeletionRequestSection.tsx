import { useState } from 'react';

import { Button, ListGroup, ListItem, Section, Sheet, Text } from '@/components/ui';
import { useDeleteMember } from '@/hooks/account/useTeam';
import { useLocale } from '@/hooks/useLocale';

import { AccountError } from '../AccountError';
import { EmailForm } from '../EmailForm';

function DeleteMemberSheet({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const [email, setEmail] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteMember();

  function showConfirmation(enteredEmail: string) {
    deletion.reset();
    setEmail(enteredEmail);
    setIsConfirming(true);
  }

  if (!isConfirming) {
    return (
      <Sheet isOpen title={t('account.team.deletion.title')} onClose={onClose}>
        <EmailForm
          message={t('account.team.deletion.message')}
          submitLabel={t('account.team.deletion.submit')}
          initialEmail={email}
          onSubmit={showConfirmation}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={t('account.team.deletion.confirmTitle')} onClose={onClose}>
      <Text color="textMuted">{t('account.team.deletion.confirmMessage', { email })}</Text>
      <AccountError error={deletion.error} />
      <Button
        variant="destructive"
        label={t('account.deletion.confirm')}
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate(email, { onSuccess: onClose })}
      />
      <Button
        variant="secondary"
        label={t('account.team.deletion.changeAddress')}
        disabled={deletion.isPending}
        onPress={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}

export function DeletionRequestSection() {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Section title={t('account.team.deletion.section')}>
      <ListGroup>
        <ListItem
          icon="trash-outline"
          isDestructive
          title={t('account.team.deletion.title')}
          subtitle={t('account.team.deletion.subtitle')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && <DeleteMemberSheet onClose={() => setIsOpen(false)} />}
    </Section>
  );
}
