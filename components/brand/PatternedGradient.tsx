import { LinearGradient } from 'expo-linear-gradient';
import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { GRADIENTS, THEMES, type GradientName } from '@/constants/colors';
import { ThemeScope } from '@/contexts/ThemeContext';

const TILE_SIZE = 64;
const TILE_PATH =
  'M13.5 13.5V8.3a4 4 0 1 1 5 0V13.5H23.7a4 4 0 1 1 0 5H18.5V23.7a4 4 0 1 1 -5 0V18.5H8.3a4 4 0 1 1 0 -5Z' +
  'M48 43l5 5l-5 5l-5 -5Z';

interface PatternedGradientProps {
  gradient: GradientName;
  hasPattern?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A season's gradient under a lattice of crosses. Its children take the `onGradient` theme. */
export function PatternedGradient({
  gradient,
  hasPattern = true,
  style,
  children,
}: PropsWithChildren<PatternedGradientProps>) {
  const patternId = useId();
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.gradient, style]}
    >
      {hasPattern && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.pattern]}>
          <Svg width="100%" height="100%">
            <Defs>
              <Pattern
                id={patternId}
                width={TILE_SIZE}
                height={TILE_SIZE}
                patternUnits="userSpaceOnUse"
              >
                <Path
                  d={TILE_PATH}
                  fill="none"
                  stroke={THEMES.onGradient.colors.accent}
                  strokeOpacity={0.11}
                />
              </Pattern>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
          </Svg>
        </View>
      )}
      <ThemeScope name="onGradient">{children}</ThemeScope>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden' },
  pattern: { pointerEvents: 'none' },
});
