import type { AudioRecorder, RecordingStatus } from 'expo-audio';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import { acquireAudioFocus, releaseAudioFocus } from '../playback/audioFocus';
import { deleteIfExists, moveToDocuments } from './documentFiles';
import { resampleLevels, toLevel, type VoiceRecording } from './voiceRecording';

const METERING_INTERVAL_MS = 100;

export interface RecordingProgress {
  durationSec: number;
  /** One level from 0 to 1 for each 100 ms so far. */
  levels: number[];
}

export interface RecordingRequest {
  /** The directory, inside the document directory, that receives the file. */
  directoryName: string;
  maxDurationSec: number;
}

interface RecordingControls {
  /** Discards the recording. Its sender releases `recorder`, which stops the microphone. */
  signal: AbortSignal;
  onProgress(progress: RecordingProgress): void;
}

/** Runs a prepared recorder until it stops for any reason. `status` is missing after an abort. */
function runRecorder(
  recorder: AudioRecorder,
  maxDurationSec: number,
  { signal, onProgress }: RecordingControls,
): Promise<RecordingProgress & { status?: RecordingStatus }> {
  let progress: RecordingProgress = { durationSec: 0, levels: [] };
  recorder.record({ forDuration: maxDurationSec });
  onProgress(progress);

  // A stopped recorder reports duration 0, so the last reading is kept.
  const interval = setInterval(() => {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    if (!isRecording) return;
    progress = {
      durationSec: Math.min(durationMillis / 1000, maxDurationSec),
      levels: [...progress.levels, toLevel(metering)],
    };
    onProgress(progress);
  }, METERING_INTERVAL_MS);

  // The system may end a background app, and a file that was never stopped cannot be played.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') void recorder.stop();
  });

  return new Promise((resolve) => {
    const statusSubscription = recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.isFinished) finishRecording(status);
    });
    signal.addEventListener('abort', () => finishRecording());

    function finishRecording(status?: RecordingStatus) {
      clearInterval(interval);
      appStateSubscription.remove();
      statusSubscription.remove();
      resolve({ ...progress, status });
    }
  });
}

/**
 * Records until `recorder.stop()`, the limit, another sound or a move to the background. Resolves
 * to `undefined` when it is aborted.
 */
export async function recordVoice(
  recorder: AudioRecorder,
  { directoryName, maxDurationSec }: RecordingRequest,
  controls: RecordingControls,
): Promise<VoiceRecording | undefined> {
  const focusOwner = { interrupt: () => recorder.stop() };
  try {
    await acquireAudioFocus(focusOwner, 'recording');
    await recorder.prepareToRecordAsync();
    const { uri } = recorder;
    const { status, durationSec, levels } = await runRecorder(recorder, maxDurationSec, controls);

    if (!status?.url) {
      if (uri) deleteIfExists(new File(uri));
      // After an error Android refuses to prepare again until the recorder is stopped.
      if (status) await recorder.stop();
      throw new Error(`The recorder stopped without a file: ${status?.error}`);
    }
    // iOS writes its next recording to the same path.
    const fileName = await moveToDocuments(status.url, directoryName, 'm4a');
    return { fileName, durationSec, levels: resampleLevels(levels) };
  } catch (error) {
    // A released recorder throws from every method.
    if (controls.signal.aborted) return undefined;
    throw error;
  } finally {
    await releaseAudioFocus(focusOwner);
  }
}
