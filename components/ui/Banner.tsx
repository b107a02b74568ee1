import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  notice: { background: 'accentSurface', foreground: 'accentForeground' },
  error: { background: 'dangerSurface', foreground: 'danger' },
} as const;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, title, message, tone = 'notice', action }: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background], borderColor: colors.border }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {Boolean(message) && <Text variant="caption">{message}</Text>}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" align="end" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', maxWidth: '35%' },
  actionLabel: { textDecorationLine: 'underline' },
});
