import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/navigation';
import { SkeletonRows } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useLocale } from '@/hooks/useLocale';
import type { MemberSession } from '@/lib/account/session';

import { SignInCard } from './SignInCard';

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

/** The body of a members' screen for everyone else. `children` follow the sign-in card. */
export function GuestContent({ message, children }: PropsWithChildren<{ message: string }>) {
  const { t } = useLocale();
  const { status } = useSession();

  if (status === 'loading') return <SessionSkeleton />;
  return (
    <ScreenScrollView>
      <SignInCard title={t('account.prompt.title')} message={message} />
      {children}
    </ScreenScrollView>
  );
}

interface MemberContentProps {
  /** One sentence that tells a guest what signing in gives them here. */
  message: string;
  children(member: MemberSession): ReactNode;
}

/** The body of a screen for members. Guests get the sign-in card instead. */
export function MemberContent({ message, children }: MemberContentProps) {
  const session = useSession();
  return session.status === 'member' ? children(session) : <GuestContent message={message} />;
}
