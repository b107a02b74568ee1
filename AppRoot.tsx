import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_SOURCES } from './constants/fonts';
import { DownloadsProvider } from './contexts/DownloadsContext';
import { OutboxProvider } from './contexts/OutboxContext';
import { PlaybackProvider } from './contexts/PlaybackContext';
import { PreferencesProvider } from './contexts/PreferencesContext';
import { ServicesProvider } from './contexts/ServicesContext';
import { SessionProvider } from './contexts/SessionContext';
import { StorageProvider } from './contexts/StorageContext';
import { PreferredThemeScope } from './contexts/ThemeContext';
import type { Services } from './lib/services';

// The root layout hides the splash screen once fonts and storage have loaded.
void preventAutoHideAsync();

interface AppRootProps {
  services: Services;
  /** `require.context` of the `app` directory. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
  /** The first route. By default it comes from the link that opened the app. */
  location?: string;
}

export function AppRoot({ services, routes, location }: AppRootProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  return (
    <ServicesProvider services={services}>
      <StorageProvider>
        <PreferencesProvider>
          <PreferredThemeScope>
            <SessionProvider>
              <DownloadsProvider>
                <PlaybackProvider>
                  <OutboxProvider>
                    <GestureHandlerRootView>
                      {(areFontsLoaded || fontError) && (
                        <ExpoRoot context={routes} location={location} />
                      )}
                    </GestureHandlerRootView>
                  </OutboxProvider>
                </PlaybackProvider>
              </DownloadsProvider>
            </SessionProvider>
          </PreferredThemeScope>
        </PreferencesProvider>
      </StorageProvider>
    </ServicesProvider>
  );
}
