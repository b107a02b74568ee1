import { Banner, Button, Card, FormError, Sheet, Text } from '@/components/ui';
import type { ContactMessage } from '@/domain/contact/schemas';
import { useSetContactStatus } from '@/hooks/contact/useContactMessages';
import { useLocale } from '@/hooks/useLocale';
import { openMailApp } from '@/lib/contact/openMailApp';
import { getErrorMessageKey } from '@/lib/errors';

import { MessageSender } from './ContactMessageCard';

interface ContactMessageSheetProps {
  message: ContactMessage;
  onClose(): void;
}

export function ContactMessageSheet({ message, onClose }: ContactMessageSheetProps) {
  const { t, formatDate } = useLocale();
  const { mutate: setStatus, error, isPending } = useSetContactStatus(message.id);
  const nextStatus = message.status === 'open' ? 'handled' : 'open';

  const footer = (
    <>
      <FormError message={error && t(getErrorMessageKey(error))} />
      <Button
        icon="mail-outline"
        label={t('contact.inbox.reply')}
        onPress={() => openMailApp(message.email, `Re: ${message.subject}`)}
      />
      <Button
        variant="secondary"
        label={t(`contact.inbox.${nextStatus}.mark`)}
        isBusy={isPending}
        onPress={() => setStatus(nextStatus, { onSuccess: onClose })}
      />
    </>
  );

  return (
    <Sheet isOpen title={formatDate(message.createdAt, 'full')} onClose={onClose} footer={footer}>
      <MessageSender message={message} details={message.email} />
      <Card>
        <Text variant="bodyStrong" align="content" selectable>
          {message.subject}
        </Text>
        <Text align="content" selectable>
          {message.message}
        </Text>
      </Card>
      {message.mailDueAt && <Banner icon="time-outline" title={t('contact.inbox.mailPending')} />}
    </Sheet>
  );
}
