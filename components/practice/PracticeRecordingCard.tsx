import { StyleSheet, View } from 'react-native';

import { Waveform } from '@/components/media/Waveform';
import { Card, CardLabel, IconButton } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { usePlayback } from '@/hooks/playback/usePlayback';
import { useLocale } from '@/hooks/useLocale';
import type { VoiceRecording } from '@/lib/media/voiceRecording';

interface PracticeRecordingCardProps {
  recording: VoiceRecording;
  isPlaying: boolean;
  onDelete(): void;
}

export function PracticeRecordingCard({
  recording,
  isPlaying,
  onDelete,
}: PracticeRecordingCardProps) {
  const { t, formatPosition, joinDetails } = useLocale();
  const fraction = usePlayback((state) =>
    isPlaying ? state.positionSec / recording.durationSec : 1,
  );

  return (
    <Card isHighlighted={isPlaying}>
      <CardLabel
        label={joinDetails(t('practice.record.mine'), formatPosition(recording.durationSec))}
      />
      <View style={styles.row}>
        <Waveform levels={recording.levels} fraction={fraction} />
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('practice.record.delete')}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
