import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'plain' | 'outlined' | 'tinted' | 'filled';

const VARIANTS: Record<Variant, { background?: ColorToken; foreground: ColorToken }> = {
  plain: { foreground: 'text' },
  outlined: { background: 'surface', foreground: 'text' },
  tinted: { background: 'accentSurface', foreground: 'accentForeground' },
  filled: { background: 'primary', foreground: 'onPrimary' },
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: Variant;
  color?: ColorToken;
  /** The diameter. */
  size?: number;
  isSelected?: boolean;
  /** Shows a spinner in place of the icon and stays pressable. */
  isBusy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = MIN_TOUCH_SIZE,
  isSelected,
  isBusy,
  disabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const iconColor = color ?? foreground;

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      aria-label={label}
      aria-selected={isSelected}
      aria-busy={isBusy}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.border },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={size / 2} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
