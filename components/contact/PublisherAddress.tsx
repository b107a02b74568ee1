import { ListGroup, ListItem } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/hooks/useLocale';
import { openMailApp } from '@/lib/contact/openMailApp';

export function PublisherAddress() {
  const { t } = useLocale();
  const { publisherEmail } = useServices();
  return (
    <ListGroup>
      <ListItem
        icon="at-outline"
        title={t('contact.writeByMail')}
        subtitle={publisherEmail}
        onPress={() => openMailApp(publisherEmail)}
      />
    </ListGroup>
  );
}
