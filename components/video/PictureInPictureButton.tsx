import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Touchable } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';

/** Draws its own icon, because Ionicons has none for picture in picture. */
export function PictureInPictureButton({ onPress }: { onPress(): void }) {
  const { t } = useLocale();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t('watch.player.pictureInPicture')}
      onPress={onPress}
      style={styles.button}
    >
      <Svg width={24} height={24} fill="none" strokeWidth={1.6} aria-hidden>
        <Rect x={2} y={4.5} width={20} height={15} rx={2.5} stroke={colors.text} />
        <Rect x={11.5} y={11.5} width={8} height={5.5} rx={1} fill={colors.text} />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
