import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

/** The `footer` of a screen: its main button, composer or player, above the home indicator. */
export function ScreenFooter({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  return (
    <View style={[styles.footer, { borderColor: colors.border, paddingBottom }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
});
