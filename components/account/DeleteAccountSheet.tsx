import { Button, ListGroup, ListItem, Sheet, Text } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/account/useAccountActions';
import { useLocale } from '@/hooks/useLocale';

import { AccountError } from './AccountError';

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const deletion = useDeleteAccount();

  // A sent request cannot be cancelled, and its error would have nowhere to appear.
  function closeUnlessPending() {
    if (!deletion.isPending) onClose();
  }

  return (
    <Sheet isOpen title={t('account.deletion.title')} onClose={closeUnlessPending}>
      <Text color="textMuted">{t('account.deletion.warning')}</Text>
      <ListGroup>
        <ListItem
          icon="eye-off-outline"
          title={t('account.deletion.immediateTitle')}
          subtitle={t('account.deletion.immediateMessage')}
        />
        <ListItem
          icon="trash-outline"
          title={t('account.deletion.laterTitle')}
          subtitle={t('account.deletion.laterMessage')}
        />
      </ListGroup>
      <AccountError error={deletion.error} />
      <Button
        variant="destructive"
        label={t('account.deletion.confirm')}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button
        variant="secondary"
        label={t('account.deletion.cancel')}
        disabled={deletion.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
