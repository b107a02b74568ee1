import Svg, { Circle, G, Path } from 'react-native-svg';

import { THEMES } from '@/constants/colors';
import { CROSS_ARM_ANGLES, CROSS_ARM_PATH, CROSS_CENTER_RADIUS } from '@/domain/brand';

interface CopticCrossProps {
  size: number | `${number}%`;
  color?: string;
}

export function CopticCross({ size, color = THEMES.onGradient.colors.accent }: CopticCrossProps) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <G fill="none" stroke={color} strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round">
        <Circle r={CROSS_CENTER_RADIUS} />
        {CROSS_ARM_ANGLES.map((angle) => (
          <Path key={angle} d={CROSS_ARM_PATH} transform={`rotate(${angle})`} />
        ))}
      </G>
    </Svg>
  );
}
