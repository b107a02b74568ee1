import { StyleSheet } from 'react-native';

import { DownloadButton } from '@/components/downloads/DownloadButton';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { useDownload } from '@/hooks/downloads/useDownload';
import { useRemoteFileSize } from '@/hooks/downloads/useRemoteFileSize';
import { useLocale } from '@/hooks/useLocale';
import type { AudioItem } from '@/lib/playback/audioItem';

function ActionCaption({ caption, isActive }: { caption: string; isActive?: boolean }) {
  return (
    <Text
      variant="caption"
      color={isActive ? 'accent' : 'textMuted'}
      align="center"
      numberOfLines={2}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
    >
      {caption}
    </Text>
  );
}

interface PlayerActionProps {
  icon: IconName;
  label: string;
  /** The current setting, shown in place of `label`. */
  value?: string;
  isActive?: boolean;
  onPress(): void;
}

/** An icon over a caption, in the bottom row of the full player. */
export function PlayerAction({ icon, label, value, isActive, onPress }: PlayerActionProps) {
  return (
    <Touchable aria-label={label} aria-valuetext={value} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={24} color={isActive ? 'accent' : 'text'} />
      <ActionCaption caption={value ?? label} isActive={isActive} />
    </Touchable>
  );
}

export function DownloadAction({ item }: { item: AudioItem }) {
  const { t, formatFileSize } = useLocale();
  const { status, fraction } = useDownload(item);
  const byteCount = useRemoteFileSize(item.url, { enabled: status === 'none' });

  function getCaption() {
    if (status === 'none') return byteCount ? formatFileSize(byteCount) : t('downloads.download');
    if (status === 'downloading') {
      return t('downloads.percent', { percent: Math.round(fraction * 100) });
    }
    return t(`downloads.statuses.${status}`);
  }

  return (
    <DownloadButton item={item} color="text" style={styles.action}>
      <ActionCaption caption={getCaption()} isActive={status === 'completed'} />
    </DownloadButton>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
});
