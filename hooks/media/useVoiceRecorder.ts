import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useLayoutEffect, useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import {
  recordVoice,
  type RecordingProgress,
  type RecordingRequest,
} from '@/lib/media/recordVoice';
import type { VoiceRecording } from '@/lib/media/voiceRecording';
import { offerSystemSettings } from '@/lib/permissions';

// One channel at this rate is enough for a voice, and three minutes take 1.5 MB.
const VOICE_OPTIONS = { numberOfChannels: 1, bitRate: 64_000, isMeteringEnabled: true };

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;

/** Unmounting discards a running recording. */
export function useVoiceRecorder() {
  const recorder = useAudioRecorder({ ...RecordingPresets.HIGH_QUALITY, ...VOICE_OPTIONS });
  const abortController = useRef<AbortController>(undefined);
  const [isRecording, setIsRecording] = useState(false);
  // Progress changes ten times a second, so only the component that shows it subscribes.
  const [progressStore] = useState(() =>
    createStore<RecordingProgress>(() => ({ durationSec: 0, levels: [] })),
  );

  // A layout effect is cleaned up before useAudioRecorder releases the recorder.
  useLayoutEffect(() => () => abortController.current?.abort(), []);

  /** Resolves when the recording ends, or to `undefined` if the microphone is denied. */
  async function captureRecording(request: RecordingRequest): Promise<VoiceRecording | undefined> {
    if (abortController.current) return undefined;
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    try {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) {
        void offerSystemSettings('microphone');
        return undefined;
      }
      return await recordVoice(recorder, request, {
        signal,
        onProgress: (progress) => {
          progressStore.setState(progress);
          setIsRecording(true);
        },
      });
    } finally {
      abortController.current = undefined;
      setIsRecording(false);
    }
  }

  return {
    captureRecording,
    stopRecording: () => void (isRecording && recorder.stop()),
    isRecording,
    progressStore,
  };
}
