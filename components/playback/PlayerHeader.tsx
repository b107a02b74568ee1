import { StyleSheet, View } from 'react-native';

import { goBack } from '@/components/navigation';
import { Header } from '@/components/navigation/Header';
import { IconButton, Text } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';
import type { AudioItem } from '@/lib/playback/audioItem';
import { shareContent } from '@/lib/share';

export function PlayerHeader({ item }: { item: AudioItem | undefined }) {
  const { t, language } = useLocale();

  function shareItem({ title, subtitle, url }: AudioItem) {
    const message = [title[language], subtitle[language], url].filter(Boolean).join('\n');
    shareContent({ message });
  }

  return (
    <Header>
      <IconButton icon="chevron-down" label={t('playback.closePlayer')} onPress={goBack} />
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.caption}
      >
        {item && (item.caption?.[language] ?? t(`playback.kinds.${item.kind}`))}
      </Text>
      <View style={styles.action}>
        {/* The address of a clip is a local file or a private, signed URL. */}
        {item && item.kind !== 'clip' && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareItem(item)}
          />
        )}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
});
