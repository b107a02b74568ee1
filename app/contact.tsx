import { GuestContent } from '@/components/account/MemberContent';
import { ContactForm } from '@/components/contact/ContactForm';
import { PublisherAddress } from '@/components/contact/PublisherAddress';
import { StackScreen } from '@/components/navigation';
import { useSession } from '@/contexts/SessionContext';
import { useLocale } from '@/hooks/useLocale';

export default function ContactScreen() {
  const { t } = useLocale();
  const session = useSession();

  if (session.status === 'member') return <ContactForm email={session.email} />;
  return (
    <StackScreen title={t('navigation.contact.title')}>
      <GuestContent message={t('contact.guestMessage')}>
        <PublisherAddress />
      </GuestContent>
    </StackScreen>
  );
}
