import { router, useLocalSearchParams } from 'expo-router';

import { IntroCard } from '@/components/account/IntroCard';
import { SignInForm } from '@/components/account/SignInForm';
import { SignUpForm } from '@/components/account/SignUpForm';
import { useReturnAfterSignIn } from '@/components/account/useReturnAfterSignIn';
import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { OfflineBanner, SegmentedControl } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

const MODES = ['signIn', 'signUp'] as const;

export default function SignInScreen() {
  const { t } = useLocale();
  const mode = useLocalSearchParams().mode === 'signUp' ? 'signUp' : 'signIn';
  useReturnAfterSignIn();

  return (
    <StackScreen title={t(`account.${mode}.title`)} hasMiniPlayer={false}>
      <ScreenScrollView>
        <OfflineBanner />
        <IntroCard message={t(`account.${mode}.message`)} />
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`account.${value}.tab`) }))}
          value={mode}
          onChange={(value) => router.setParams({ mode: value })}
        />
        {mode === 'signIn' ? <SignInForm /> : <SignUpForm />}
      </ScreenScrollView>
    </StackScreen>
  );
}
