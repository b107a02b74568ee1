import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';

import { useOutbox } from '@/contexts/OutboxContext';
import { MAX_MEDIA_DURATION_SEC, type MediaType } from '@/domain/reports/mediaLimits';
import { offerSystemSettings } from '@/lib/permissions';
import { DRAFT_DIRECTORY_NAME } from '@/lib/reports/draftFiles';
import type { DraftKey } from '@/lib/reports/drafts';
import { pickMedia, type MediaSource, type PickedMediaType } from '@/lib/reports/pickMedia';
import {
  getMediaErrorReason,
  prepareRecording,
  type MediaErrorReason,
} from '@/lib/reports/prepareMedia';
import { useVoiceRecorder } from '../media/useVoiceRecorder';

export type MediaCapture = ReturnType<typeof useMediaCapture>;

/** Adds a photo, video or recording to a draft. A failure leaves the draft as it was. */
export function useMediaCapture(draftKey: DraftKey) {
  const { drafts } = useOutbox();
  const recorder = useVoiceRecorder();
  const [pendingType, setPendingType] = useState<MediaType>();
  const [errorReason, setErrorReason] = useState<MediaErrorReason>();

  function runChange(type: MediaType | undefined, changeMedia: () => Promise<void>) {
    setErrorReason(undefined);
    setPendingType(type);
    void changeMedia()
      .catch((error) => setErrorReason(getMediaErrorReason(error)))
      .finally(() => setPendingType(undefined));
  }

  async function attachPickedMedia(type: PickedMediaType, source: MediaSource) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      void offerSystemSettings('camera');
      return;
    }
    await drafts.attachPickedMedia(draftKey, () => pickMedia(type, source));
  }

  async function attachRecording() {
    const recording = await recorder.captureRecording({
      directoryName: DRAFT_DIRECTORY_NAME,
      maxDurationSec: MAX_MEDIA_DURATION_SEC,
    });
    if (recording) await drafts.replaceMedia(draftKey, prepareRecording(recording));
  }

  return {
    recorder,
    /** The type that is being picked, recorded or prepared. */
    pendingType,
    errorReason,
    pickMedia: (type: PickedMediaType, source: MediaSource) =>
      runChange(type, () => attachPickedMedia(type, source)),
    recordAudio: () => runChange('audio', attachRecording),
    removeMedia: () => runChange(undefined, () => drafts.replaceMedia(draftKey, undefined)),
  };
}
