import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { playCommitHaptic } from '@/lib/feedback';

import type { IconName } from './Icon';
import { ListItem } from './ListItem';

interface SwitchItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** A row that is one switch. The native switch follows the device's direction, not the app's. */
export function SwitchItem({ value, onChange, ...itemProps }: SwitchItemProps) {
  const { colors } = useTheme();

  function toggleValue() {
    playCommitHaptic();
    onChange(!value);
  }

  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            { backgroundColor: value ? colors.primary : colors.border },
          ]}
        >
          <View
            style={[
              styles.thumb,
              !value && styles.thumbOff,
              { backgroundColor: value ? colors.onPrimary : colors.textMuted },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radius.full },
  trackOn: { alignItems: 'flex-end' },
  thumbOff: { transform: [{ scale: 0.65 }] },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radius.full,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
});
