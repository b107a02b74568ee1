import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selected, { backgroundColor: colors.surfaceRaised }],
              ]}
            >
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.md },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: 58,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm + 1,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
});
