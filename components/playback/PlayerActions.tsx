import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { usePlayback } from '@/hooks/playback/usePlayback';
import { useLocale } from '@/hooks/useLocale';
import { canBeSaved, type AudioItem } from '@/lib/playback/audioItem';

import { DownloadAction, PlayerAction } from './PlayerAction';
import { SleepTimerAction } from './SleepTimerAction';
import { SpeedSheet } from './SpeedSheet';
import { UpNextSheet } from './UpNextSheet';

const LINK_ICONS = {
  station: 'calendar-outline',
  episode: 'radio-outline',
  recording: 'book-outline',
} as const;

export function PlayerActions({ item }: { item: AudioItem }) {
  const { t } = useLocale();
  const rate = usePlayback((state) => state.rate);
  const [openSheet, setOpenSheet] = useState<'speed' | 'upNext'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { kind, route } = item;
  if (kind === 'clip') return null;

  return (
    <View style={styles.row}>
      {canBeSaved(item) && (
        <PlayerAction
          icon="speedometer-outline"
          label={t('playback.speed')}
          value={t('playback.rate', { rate })}
          isActive={rate !== 1}
          onPress={() => setOpenSheet('speed')}
        />
      )}
      <SleepTimerAction item={item} />
      {canBeSaved(item) && <DownloadAction item={item} />}
      {kind === 'sermon' && (
        <PlayerAction
          icon="list-outline"
          label={t('playback.upNext.title')}
          onPress={() => setOpenSheet('upNext')}
        />
      )}
      {kind !== 'sermon' && route !== undefined && (
        <PlayerAction
          icon={LINK_ICONS[kind]}
          label={t(`playback.links.${kind}`)}
          onPress={() => router.dismissTo(route)}
        />
      )}
      <SpeedSheet kind={kind} isOpen={openSheet === 'speed'} onClose={closeSheet} />
      {openSheet === 'upNext' && <UpNextSheet item={item} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
});
