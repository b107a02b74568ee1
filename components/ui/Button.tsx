import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANTS: Record<Variant, { background?: ColorToken; foreground: ColorToken }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  destructive: { background: 'danger', foreground: 'onPrimary' },
  plain: { foreground: 'accentForeground' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  /** A pill of the minimum height, for a button inside a card or a row. */
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.md, borderRadius: radius.md },
  compact: { paddingHorizontal: spacing.lg, borderRadius: radius.xl },
  label: { flexShrink: 1 },
});
