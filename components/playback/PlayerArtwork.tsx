import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Artwork } from '@/components/brand';
import { radius } from '@/constants/layout';
import type { AudioItem } from '@/lib/playback/audioItem';

const MIN_SIZE = 88;
const MAX_WIDTH_FRACTION = 0.8;

/** A square that takes the height which the controls leave, so that they fit on a small phone. */
export function PlayerArtwork({ item }: { item: AudioItem }) {
  const { width } = useWindowDimensions();
  const [size, setSize] = useState(MIN_SIZE);

  return (
    <View
      onLayout={(event) => setSize(Math.floor(event.nativeEvent.layout.height))}
      style={[styles.area, { maxHeight: width * MAX_WIDTH_FRACTION }]}
    >
      <View style={styles.shadow}>
        <Artwork id={item.id} gradient={item.gradient} size={size} style={styles.artwork} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', minHeight: MIN_SIZE },
  shadow: {
    position: 'absolute',
    borderRadius: radius.xl,
    boxShadow: '0 16px 32px rgba(0, 0, 0, 0.35)',
  },
  artwork: { borderRadius: radius.xl },
});
