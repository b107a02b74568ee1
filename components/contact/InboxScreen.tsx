import { useState } from 'react';

import { PagedList, StackScreen } from '@/components/navigation';
import { EmptyState, SegmentedControl } from '@/components/ui';
import {
  CONTACT_STATUSES,
  type ContactMessage,
  type ContactStatus,
} from '@/domain/contact/schemas';
import { useContactMessages } from '@/hooks/contact/useContactMessages';
import { useLocale } from '@/hooks/useLocale';
import { ContactMessageCard } from './ContactMessageCard';
import { ContactMessageSheet } from './ContactMessageSheet';

export function InboxScreen() {
  const { t } = useLocale();
  const [status, setStatus] = useState<ContactStatus>('open');
  const [selectedMessage, setSelectedMessage] = useState<ContactMessage>();
  const query = useContactMessages(status);

  const statusControl = (
    <SegmentedControl
      options={CONTACT_STATUSES.map((value) => ({ value, label: t(`contact.inbox.${value}.tab`) }))}
      value={status}
      onChange={(value) => setStatus(value)}
    />
  );

  return (
    <StackScreen title={t('contact.inbox.title')} accessory={statusControl}>
      <PagedList
        key={status}
        variant="spaced"
        query={query}
        items={query.data}
        renderItem={(message) => (
          <ContactMessageCard message={message} onPress={() => setSelectedMessage(message)} />
        )}
        empty={
          <EmptyState
            icon="mail-open-outline"
            title={t(`contact.inbox.${status}.emptyTitle`)}
            message={t(`contact.inbox.${status}.emptyMessage`)}
          />
        }
      />
      {selectedMessage && (
        <ContactMessageSheet
          message={selectedMessage}
          onClose={() => setSelectedMessage(undefined)}
        />
      )}
    </StackScreen>
  );
}
