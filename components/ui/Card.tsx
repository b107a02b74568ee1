import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { Touchable } from './Touchable';

interface CardProps {
  /** Makes the whole card one button. */
  onPress?(): void;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, isHighlighted, style, children }: PropsWithChildren<CardProps>) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isHighlighted
      ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
      : { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} aria-selected={isHighlighted} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.lg, borderWidth: 1 },
});
