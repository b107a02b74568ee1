import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

interface ProgressRingProps extends ViewProps {
  /** From 0 to 1. */
  fraction: number;
  /** The width and height of the view. */
  size: number;
  strokeWidth: number;
  color: ColorToken;
  trackColor: ColorToken;
}

/** A circular progress indicator with its children in the centre. */
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
  ...viewProps
}: ProgressRingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2 - 1,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      {...viewProps}
      style={[styles.ring, { width: size, height: size, padding: strokeWidth + 2 }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors[trackColor]} />
        <Circle
          {...circle}
          stroke={colors[color]}
          strokeDasharray={[circumference * fraction, circumference]}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
