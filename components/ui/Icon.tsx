import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

const MIRRORED_ICON =
  /^(chevron-back|chevron-forward|arrow-back|arrow-forward|send|log-in|log-out)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the label. Directional icons mirror in Arabic. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const { direction } = usePreferences();
  const isMirrored = direction === 'rtl' && MIRRORED_ICON.test(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
      aria-hidden
    />
  );
}

/** An icon in a tinted circle whose diameter is `size`. */
export function IconBadge({ name, size = 40, color = 'accentForeground' }: IconProps) {
  const { colors } = useTheme();
  const backgroundColor = color === 'danger' ? colors.dangerSurface : colors.accentSurface;
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
