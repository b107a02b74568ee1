import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { CardLabel } from './CardLabel';
import { SkeletonText } from './Skeleton';
import { Text } from './Text';

interface TileProps {
  label: string;
  /** The title of the item that the tile previews. `children` follow it. */
  title: string | undefined;
  /** Shown when there is no item to preview. */
  hint: string;
  isLoading: boolean;
  onPress(): void;
}

/** A card that shares a row with others and previews the latest item of the screen that it opens. */
export function Tile({
  label,
  title,
  hint,
  isLoading,
  onPress,
  children,
}: PropsWithChildren<TileProps>) {
  const placeholder = isLoading ? (
    <SkeletonText lineCount={3} />
  ) : (
    <Text variant="secondary" color="textMuted">
      {hint}
    </Text>
  );

  return (
    <Card onPress={onPress} style={styles.tile}>
      <CardLabel label={label} />
      {title === undefined ? (
        placeholder
      ) : (
        <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  title: { flexGrow: 1 },
});
