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
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite" style={styles.texts}>
          <Text variant="label" color={foreground}>
            {title}
          </Text>
          {Boolean(message) && <Text variant="caption">{message}</Text>}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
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
  // The action moves below the texts when it would leave them less than their flexBasis.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', maxWidth: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
});
