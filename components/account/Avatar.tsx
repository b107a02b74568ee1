import { StyleSheet, View } from 'react-native';

import { PatternedGradient, pickGradient } from '@/components/brand';
import { Icon, Text } from '@/components/ui';
import { radius } from '@/constants/layout';

const LARGE_AVATAR_SIZE = 56;

interface AvatarProps {
  /** Selects the gradient. */
  id: string;
  name?: string;
  size?: number;
}

/** Decorative: the name beside it carries the meaning. */
export function Avatar({ id, name = '', size = 40 }: AvatarProps) {
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden>
      <PatternedGradient
        gradient={pickGradient(id)}
        hasPattern={false}
        style={[styles.circle, { width: size, height: size }]}
      >
        {initial ? (
          <Text
            variant={size >= LARGE_AVATAR_SIZE ? 'headline' : 'label'}
            color="accentForeground"
            allowFontScaling={false}
          >
            {initial}
          </Text>
        ) : (
          <Icon name="person-outline" size={size / 2} color="accentForeground" />
        )}
      </PatternedGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
