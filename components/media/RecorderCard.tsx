import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card, Icon, IconButton, Text } from '@/components/ui';
import { LEFT_TO_RIGHT, spacing } from '@/constants/layout';
import type { VoiceRecorder } from '@/hooks/media/useVoiceRecorder';
import { useLocale } from '@/hooks/useLocale';
import { WAVEFORM_BAR_COUNT } from '@/lib/media/voiceRecording';
import { Waveform } from './Waveform';

interface RecorderCardProps {
  recorder: VoiceRecorder;
  maxDurationSec: number;
}

/** The timer, level and stop button of a running recording. */
export function RecorderCard({ recorder, maxDurationSec }: RecorderCardProps) {
  const { t, formatPosition } = useLocale();
  const { durationSec, levels } = useStore(recorder.progressStore);
  // Locking the screen would end the recording.
  useKeepAwake();

  return (
    <Card>
      <View style={styles.row}>
        <Icon name="radio-button-on" size={16} color="danger" />
        <Text variant="label" color="danger" style={styles.label}>
          {t('reports.recorder.recording')}
        </Text>
        <Text variant="secondary" color="textMuted" role="timer">
          {t('reports.recorder.elapsed', {
            elapsed: formatPosition(durationSec),
            limit: formatPosition(maxDurationSec),
          })}
        </Text>
      </View>
      <View style={[styles.row, styles.transport, LEFT_TO_RIGHT]}>
        <IconButton
          icon="stop"
          variant="filled"
          label={t('reports.recorder.stop')}
          onPress={recorder.stopRecording}
        />
        <Waveform
          levels={levels.slice(-WAVEFORM_BAR_COUNT)}
          fraction={levels.length / WAVEFORM_BAR_COUNT}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  transport: { gap: spacing.md },
});
