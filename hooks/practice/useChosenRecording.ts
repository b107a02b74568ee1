import { useStoredValue, useStoreUpdater } from '@/contexts/StorageContext';
import type { HymnDetail } from '@/lib/hymns/hymnDetail';
import { PRACTICE_STORE } from '@/lib/practice/practiceStore';

/** The recording that the user learns from. By default it is one that comes with segments. */
export function useChosenRecording({ hymn, recordings }: HymnDetail) {
  const chosenId = useStoredValue(PRACTICE_STORE, (data) => data.chosenRecordingIds[hymn.id]);
  const updatePractice = useStoreUpdater(PRACTICE_STORE);

  const chosenRecording =
    recordings.find(({ id }) => id === chosenId) ??
    recordings.find(({ segments }) => segments.length > 0) ??
    recordings[0];

  function chooseRecording(recordingId: string) {
    updatePractice((data) => ({
      ...data,
      chosenRecordingIds: { ...data.chosenRecordingIds, [hymn.id]: recordingId },
    }));
  }

  return { chosenRecording, chooseRecording };
}
