import { LocaleProvider, Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountHost } from '@/components/account/AccountHost';
import { HymnProgressSync } from '@/components/hymns/HymnProgressSync';
import { StationTitleSync } from '@/components/radio/StationTitleSync';
import { ReminderHost } from '@/components/reminders/ReminderHost';
import { ConfirmationSheet, PortalHost, Toast } from '@/components/ui';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTheme } from '@/contexts/ThemeContext';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/navigation';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { direction } = usePreferences();
  const { colors } = useTheme();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  // I18nManager.forceRTL needs a reload, which would stop playback.
  return (
    <LocaleProvider direction={direction}>
      <View style={[styles.root, { direction, backgroundColor: colors.background }]}>
        <PortalHost>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: colors.background },
            }}
          >
            <Stack.Screen name="(tabs)" />
            <Stack.Screen
              name="player"
              options={{ animation: 'slide_from_bottom', gestureDirection: 'vertical' }}
            />
          </Stack>
        </PortalHost>
        <AccountHost />
        <HymnProgressSync />
        <ReminderHost />
        <StationTitleSync />
        <ConfirmationSheet />
        <Toast />
      </View>
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
