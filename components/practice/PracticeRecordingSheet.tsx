import { useMutation } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { RecorderCard } from '@/components/media/RecorderCard';
import { StreamStatusNotice } from '@/components/playback/StreamStatusNotice';
import { Button, FormError, Sheet, Text } from '@/components/ui';
import { useAudioController } from '@/contexts/PlaybackContext';
import type { Hymn } from '@/domain/hymns/schemas';
import { useVoiceRecorder } from '@/hooks/media/useVoiceRecorder';
import { useItemStatus } from '@/hooks/playback/usePlayback';
import { usePracticeRecording } from '@/hooks/practice/usePracticeRecording';
import { useSegments } from '@/hooks/practice/useSegments';
import { useLocale } from '@/hooks/useLocale';
import { isPlayRequested } from '@/lib/playback/streamStatus';
import type { SegmentPlayer } from '@/lib/practice/segmentPlayer';
import { PracticeRecordingCard } from './PracticeRecordingCard';
import { SegmentVerses } from './SegmentVerses';

const RECORDING_REQUEST = { directoryName: 'practice', maxDurationSec: 20 * 60 };

interface PracticeRecordingSheetProps {
  hymn: Hymn;
  player: SegmentPlayer;
  onClose(): void;
}

/** Records the user singing the selected segment, and plays that right after the cantor. */
export function PracticeRecordingSheet({ hymn, player, onClose }: PracticeRecordingSheetProps) {
  const { t, joinDetails } = useLocale();
  const controller = useAudioController();
  const recorder = useVoiceRecorder();
  const segment = useStore(player.store, (state) => state.segment);
  const { getSegmentName } = useSegments(player.recording);
  const { practiceRecording, clipReference, replaceRecording, playAfterCantor } =
    usePracticeRecording(player, segment);
  const cantorStatus = useItemStatus(player.item);
  const isClipPlaying = isPlayRequested(useItemStatus(clipReference));

  const recordMutation = useMutation({
    mutationFn: () => recorder.captureRecording(RECORDING_REQUEST),
    onSuccess: (recording) => {
      if (!recording) return;
      replaceRecording(recording);
      // Leaving the app also ends a recording.
      if (AppState.currentState === 'active') playAfterCantor(recording);
    },
  });

  const controls = (
    <>
      <StreamStatusNotice status={cantorStatus} onRetry={() => controller.resume()} />
      {practiceRecording && (
        <>
          <PracticeRecordingCard
            recording={practiceRecording}
            isPlaying={isClipPlaying}
            onDelete={() => replaceRecording(undefined)}
          />
          {isClipPlaying || isPlayRequested(cantorStatus) ? (
            <Button icon="pause" label={t('playback.pause')} onPress={() => controller.pause()} />
          ) : (
            <Button
              icon="play"
              label={t('practice.record.compare')}
              onPress={() => playAfterCantor(practiceRecording)}
            />
          )}
        </>
      )}
      <FormError message={recordMutation.isError && t('practice.record.failed')} />
      <Button
        icon="mic"
        variant={practiceRecording ? 'secondary' : 'primary'}
        label={practiceRecording ? t('practice.record.again') : t('practice.record.start')}
        isBusy={recordMutation.isPending}
        onPress={recordMutation.mutate}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      title={joinDetails(t('practice.record.title'), getSegmentName(segment))}
      onClose={recorder.isRecording ? recorder.stopRecording : onClose}
      footer={
        recorder.isRecording ? (
          <RecorderCard recorder={recorder} maxDurationSec={RECORDING_REQUEST.maxDurationSec} />
        ) : (
          controls
        )
      }
    >
      <Text variant="secondary" color="textMuted">
        {t('practice.record.instructions')}
      </Text>
      <SegmentVerses hymn={hymn} segment={segment} />
    </Sheet>
  );
}
