import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, SCREEN_MARGIN, spacing } from '@/constants/layout';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** For a chip whose `label` alone does not say what it does. */
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel,
  disabled,
}: ChipProps) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      style={styles.target}
    >
      <View style={[styles.chip, trailingIcon && styles.chipWithTrailingIcon, fill]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. Put it inside the screen margin. */
export function ChipRow({ children }: PropsWithChildren) {
  const { direction } = usePreferences();
  return (
    // The key returns the row to its first chip when the direction changes.
    <ScrollView
      key={direction}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 260 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  chipWithTrailingIcon: { gap: spacing.xs, paddingStart: spacing.md, paddingEnd: 10 },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
