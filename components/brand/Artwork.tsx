import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import type { GradientName } from '@/constants/colors';
import { radius } from '@/constants/layout';

import { CopticCross } from './CopticCross';
import { PatternedGradient } from './PatternedGradient';

const ARTWORK_GRADIENTS = ['holyFifty', 'annual', 'palm', 'lent', 'feast', 'kiahk'] as const;
const MAX_THUMBNAIL_SIZE = 72;

/** The same `id` always gives the same gradient. */
export function pickGradient(id: string): GradientName {
  const checksum = [...id].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973,
    0,
  );
  return ARTWORK_GRADIENTS[checksum % ARTWORK_GRADIENTS.length] ?? 'annual';
}

interface ArtworkProps {
  /** Selects the gradient unless `gradient` is given. */
  id: string;
  gradient?: GradientName;
  /** Covers the drawing once it has loaded. The drawing stays if it fails. */
  imageUrl?: string;
  /** Drawn in place of the cross. */
  icon?: IconName;
  /** The side of a square. Without it, `style` sets the dimensions. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Artwork({
  id,
  gradient,
  imageUrl,
  icon,
  size,
  style,
  children,
}: PropsWithChildren<ArtworkProps>) {
  const isThumbnail = size !== undefined && size <= MAX_THUMBNAIL_SIZE;
  return (
    <PatternedGradient
      gradient={gradient ?? pickGradient(id)}
      hasPattern={!isThumbnail}
      style={[
        { width: size, height: size, borderRadius: isThumbnail ? radius.sm : radius.md },
        style,
      ]}
    >
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        {icon ? (
          <Icon name={icon} size={(size ?? 112) / 2} color="accent" />
        ) : (
          <CopticCross size={size ? '62%' : '50%'} />
        )}
      </View>
      {Boolean(imageUrl) && (
        <Image
          source={imageUrl}
          recyclingKey={id}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </PatternedGradient>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', justifyContent: 'center' },
});
