import { useAudioController } from '@/contexts/PlaybackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useStoredValue, useStoreUpdater } from '@/contexts/StorageContext';
import type { LoopSegment } from '@/domain/hymns/schemas';
import { getSegmentKey } from '@/domain/practice/segments';
import { i18n } from '@/lib/i18n';
import { deleteIfExists, getDocumentFile } from '@/lib/media/documentFiles';
import type { VoiceRecording } from '@/lib/media/voiceRecording';
import { buildLocalizedText } from '@/lib/playback/audioItem';
import { PRACTICE_STORE } from '@/lib/practice/practiceStore';
import type { SegmentPlayer } from '@/lib/practice/segmentPlayer';

/** The user's latest recording of one segment. */
export function usePracticeRecording(player: SegmentPlayer, segment: LoopSegment | undefined) {
  const controller = useAudioController();
  const { documentDirectoryUri } = useServices();
  const updatePractice = useStoreUpdater(PRACTICE_STORE);
  const key = `${player.recording.id}/${getSegmentKey(segment)}`;
  const practiceRecording = useStoredValue(PRACTICE_STORE, (data) => data.practiceRecordings[key]);
  const clipReference = { kind: 'clip', id: key } as const;

  /** Deletes the previous recording's file. */
  function replaceRecording(recording: VoiceRecording | undefined) {
    updatePractice((data) => {
      const { [key]: _previous, ...others } = data.practiceRecordings;
      return { ...data, practiceRecordings: recording ? { ...others, [key]: recording } : others };
    });
    if (!practiceRecording) return;
    controller.stop();
    deleteIfExists(getDocumentFile(practiceRecording.fileName));
  }

  function playAfterCantor({ fileName }: VoiceRecording) {
    player.playBeforeClip({
      ...clipReference,
      url: documentDirectoryUri + fileName,
      title: player.item.title,
      subtitle: buildLocalizedText((lng) => i18n.t('practice.record.mine', { lng })),
    });
  }

  return { practiceRecording, clipReference, replaceRecording, playAfterCantor };
}
