import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFooter } from '@/components/navigation';
import { StreamStatusNotice } from '@/components/playback/StreamStatusNotice';
import { LEFT_TO_RIGHT, radius, spacing } from '@/constants/layout';
import { useAudioController } from '@/contexts/PlaybackContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useItemStatus } from '@/hooks/playback/usePlayback';
import { useSegments } from '@/hooks/practice/useSegments';
import type { HymnDetail } from '@/lib/hymns/hymnDetail';
import type { SegmentPlayer } from '@/lib/practice/segmentPlayer';

import { LoopSheet } from './LoopSheet';
import { LoopSummary } from './LoopSummary';
import { ModeChips } from './ModeChips';
import { PracticeRecordingSheet } from './PracticeRecordingSheet';
import { RecordingTimeline } from './RecordingTimeline';
import { SegmentStrip } from './SegmentStrip';
import { CantorChip, RepeatChip, SpeedChip } from './SettingChips';
import { SegmentTransport, SkipTransport } from './Transport';

interface PlayerPanelProps {
  detail: HymnDetail;
  player: SegmentPlayer;
}

/** The player that stays below the map, the words and the lessons. */
export function PlayerPanel({ detail, player }: PlayerPanelProps) {
  const { colors } = useTheme();
  const controller = useAudioController();
  const status = useItemStatus(player.item);
  const hasSegments = useSegments(player.recording).segments.length > 0;
  const [openSheet, setOpenSheet] = useState<'loop' | 'practiceRecording'>();
  const closeSheet = () => setOpenSheet(undefined);

  function openLoopSheet() {
    player.clearSegment();
    setOpenSheet('loop');
  }

  return (
    <ScreenFooter style={[styles.panel, { backgroundColor: colors.surface }]}>
      <StreamStatusNotice status={status} onRetry={() => controller.resume()} />
      <View style={styles.row}>
        <LoopSummary player={player} />
        {detail.recordings.length > 1 && <CantorChip detail={detail} />}
      </View>
      {hasSegments ? <SegmentStrip player={player} /> : <RecordingTimeline player={player} />}
      <View style={[styles.row, LEFT_TO_RIGHT]}>
        <View style={styles.startChip}>
          <SpeedChip />
        </View>
        {hasSegments ? <SegmentTransport player={player} /> : <SkipTransport player={player} />}
        <View style={styles.endChip}>
          <RepeatChip />
        </View>
      </View>
      <ModeChips onLoop={openLoopSheet} onRecord={() => setOpenSheet('practiceRecording')} />
      {openSheet === 'loop' && <LoopSheet player={player} onClose={closeSheet} />}
      {openSheet === 'practiceRecording' && (
        <PracticeRecordingSheet hymn={detail.hymn} player={player} onClose={closeSheet} />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.08)',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  startChip: { flex: 1, alignItems: 'flex-start' },
  endChip: { flex: 1, alignItems: 'flex-end' },
});
