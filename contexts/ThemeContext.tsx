import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES, type Theme, type ThemeName } from '@/constants/colors';

import { usePreferences } from './PreferencesContext';

const ThemeContext = createContext(THEMES.light);

/** Fixes the theme of a subtree, such as a player that is always dark. */
export function ThemeScope({ name, children }: PropsWithChildren<{ name: ThemeName }>) {
  return <ThemeContext value={THEMES[name]}>{children}</ThemeContext>;
}

/** Applies the appearance that the user chose. */
export function PreferredThemeScope({ children }: PropsWithChildren) {
  const { appearance } = usePreferences();
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeScope name={appearance === 'system' ? systemAppearance : appearance}>
      {children}
    </ThemeScope>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
