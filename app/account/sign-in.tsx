import { StyleSheet, View } from 'react-native';

import { IntroCard } from '@/components/account/IntroCard';
import { SignInForm } from '@/components/account/SignInForm';
import { SignUpForm } from '@/components/account/SignUpForm';
import { useReturnAfterSignIn } from '@/components/account/useReturnAfterSignIn';
import { ScreenScrollView, StackScreen } from '@/components/navigation';
import { OfflineBanner, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useRouteChoice } from '@/hooks/useRouteChoice';

const MODES = ['signIn', 'signUp'] as const;

export default function SignInScreen() {
  const { t } = useLocale();
  const [mode, setMode] = useRouteChoice('mode', MODES);
  useReturnAfterSignIn();

  return (
    <StackScreen title={t(`account.${mode}.title`)} hasMiniPlayer={false}>
      <ScreenScrollView>
        <OfflineBanner />
        <IntroCard message={t(`account.${mode}.message`)} />
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`account.${value}.tab`) }))}
          value={mode}
          onChange={setMode}
        />
        {/* Both forms stay mounted, so that switching between them loses no text. */}
        <View style={mode === 'signIn' ? styles.form : styles.hidden}>
          <SignInForm />
        </View>
        <View style={mode === 'signUp' ? styles.form : styles.hidden}>
          <SignUpForm />
        </View>
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  hidden: { display: 'none' },
});
