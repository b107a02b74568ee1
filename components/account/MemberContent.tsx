import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/navigation';
import { SkeletonRows } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useLocale } from '@/hooks/useLocale';
import type { MemberSession } from '@/lib/account/session';

import { SignInButtons } from './SignInButtons';
import { WelcomeCard } from './WelcomeCard';

interface MemberContentProps {
  /** One sentence that tells a guest what signing in gives them here. */
  message: string;
  /** Shown to guests below the sign-in card. */
  guestContent?: ReactNode;
  children(member: MemberSession): ReactNode;
}

/** The body of a screen while the session loads. */
export function SessionSkeleton() {
  const { t } = useLocale();
  return (
    <ScreenScrollView>
      <View accessible aria-busy aria-label={t('common.loading')}>
        <SkeletonRows rowCount={3} />
      </View>
    </ScreenScrollView>
  );
}

/** The body of a screen for members. Guests get the sign-in prompt in its place. */
export function MemberContent({ message, guestContent, children }: MemberContentProps) {
  const { t } = useLocale();
  const session = useSession();

  if (session.status === 'member') return children(session);
  if (session.status === 'loading') return <SessionSkeleton />;
  return (
    <ScreenScrollView>
      <WelcomeCard title={t('account.prompt.title')} message={message}>
        <SignInButtons />
      </WelcomeCard>
      {guestContent}
    </ScreenScrollView>
  );
}
