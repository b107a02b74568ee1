import { View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { radius } from '@/constants/layout';
import { useSession } from '@/contexts/SessionContext';
import { useLocale } from '@/hooks/useLocale';

import { AccountNotices } from './AccountNotices';
import { ProfileCard } from './ProfileCard';
import { SignInCard } from './SignInCard';

/** The top of the account screen: the member's profile, or the invitation to sign in. */
export function AccountSummary() {
  const { t } = useLocale();
  const session = useSession();

  if (session.status === 'member') {
    return (
      <>
        <ProfileCard member={session} />
        <AccountNotices member={session} />
      </>
    );
  }
  if (session.status === 'loading') {
    return (
      <View accessible aria-busy aria-label={t('common.loading')}>
        <Skeleton height={206} borderRadius={radius.lg} />
      </View>
    );
  }
  return (
    <SignInCard title={t('account.hub.welcomeTitle')} message={t('account.hub.welcomeMessage')} />
  );
}
