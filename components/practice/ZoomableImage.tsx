import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import { THEMES } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { NO_ZOOM, panZoom, scaleZoom, type Size } from '@/domain/practice/zoom';
import { useLocale } from '@/hooks/useLocale';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onLoad(): void;
  onError(): void;
}

/** An image that fills its parent and zooms by pinch, double tap or a button. */
export function ZoomableImage({ uri, label, onLoad, onError }: ZoomableImageProps) {
  const { t } = useLocale();
  const frame = useSharedValue<Size>({ width: 0, height: 0 });
  const zoom = useSharedValue(NO_ZOOM);

  function toggleZoom(x: number, y: number) {
    'worklet';
    const isZoomed = zoom.get().scale > 1;
    const target = isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, frame.get());
    zoom.set(withTiming({ ...target }));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame.get()));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, frame.get()));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(spacing.xxl)
      .onEnd(({ x, y }) => toggleZoom(x, y)),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View onLayout={(event) => frame.set(event.nativeEvent.layout)} style={styles.frame}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Image
              source={uri}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              // A bitmap decoded at the size of the view would blur when zoomed.
              allowDownscaling={false}
              onLoad={onLoad}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          icon="scan-outline"
          variant="outlined"
          label={t('practice.map.zoom')}
          onPress={() => toggleZoom(0, 0)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A transparent image with dark lines needs a light background in both themes.
  frame: { flex: 1, backgroundColor: THEMES.light.colors.surface },
  zoomButton: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
