import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';

interface GridTileProps {
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A picture, given as `children`, above its title. */
export function GridTile({ title, subtitle, onPress, children }: PropsWithChildren<GridTileProps>) {
  return (
    <Touchable onPress={onPress}>
      {children}
      <Text variant="label" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 6 },
});
