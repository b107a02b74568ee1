import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { hideSignInPrompt } from '@/lib/account/signInRequest';

function openSignInScreen(mode: 'signIn' | 'signUp') {
  hideSignInPrompt();
  router.push({ pathname: '/account/sign-in', params: { mode } });
}

export function SignInButtons() {
  const { t } = useLocale();
  return (
    <View style={styles.buttons}>
      <Button label={t('account.signIn.title')} onPress={() => openSignInScreen('signIn')} />
      <Button
        label={t('account.signUp.title')}
        variant="secondary"
        onPress={() => openSignInScreen('signUp')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.sm },
});
