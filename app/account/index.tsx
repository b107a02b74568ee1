import { AccountLinks } from '@/components/account/AccountLinks';
import { AccountSummary } from '@/components/account/AccountSummary';
import { SessionActions } from '@/components/account/SessionActions';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { OfflineBanner } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useLocale } from '@/hooks/useLocale';

export default function AccountScreen() {
  const { t } = useLocale();
  const { userId } = useSession();

  return (
    <StackScreen title={t('navigation.account')}>
      <ScreenScrollView>
        <OfflineBanner />
        <AccountSummary />
        <AccountLinks />
        <LegalLinks />
        {userId !== undefined && <SessionActions userId={userId} />}
      </ScreenScrollView>
    </StackScreen>
  );
}
