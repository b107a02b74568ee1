import { setTimeout as sleep } from 'node:timers/promises';

import { useEffect, useState } from 'react';

import { readMediaFixture } from '../fixtures/mediaFiles';
import { waitUntil } from '../waitUntil';
import { getAudioState } from './audioPlayer';
import { writeCacheFile } from './fileSystem';
import { assertPermissionGranted, requestPermission } from './permissions';

// As on iOS, every recording is written to the same path.
const RECORDING_PATH = 'ExpoAudio/recording.m4a';

let runningRecorder;

class FakeRecorder {
  listeners = new Set();
  uri = null;
  durationMillis = 0;
  readDurationMillis = 0;
  isReleased = false;

  assertNotReleased() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  async prepareToRecordAsync() {
    this.assertNotReleased();
    await assertPermissionGranted('microphone');
    this.uri = writeCacheFile(RECORDING_PATH, '');
  }

  record({ forDuration }) {
    this.assertNotReleased();
    if (!getAudioState().audioMode.allowsRecording) throw new Error('allowsRecording is false');
    this.maxDurationMillis = forDuration * 1000;
    runningRecorder = this;
  }

  getStatus() {
    this.assertNotReleased();
    this.readDurationMillis = this.durationMillis;
    const isRecording = runningRecorder === this;
    return { isRecording, durationMillis: this.durationMillis, metering: -20 };
  }

  finish(status) {
    runningRecorder = undefined;
    this.durationMillis = 0;
    for (const listener of [...this.listeners]) listener({ isFinished: true, ...status });
  }

  async stop() {
    this.assertNotReleased();
    if (runningRecorder !== this) return;
    const url = writeCacheFile(RECORDING_PATH, readMediaFixture('voice.m4a'));
    this.finish({ hasError: false, url });
  }

  release() {
    this.isReleased = true;
    if (runningRecorder === this) runningRecorder = undefined;
  }
}

export function isRecorderRunning() {
  return runningRecorder !== undefined;
}

/** Waits for a recording to start, then lets `elapsedSec` pass. The limit stops the recording. */
export async function advanceRecording(elapsedSec) {
  await waitUntil(() => expect(isRecorderRunning()).toBe(true));
  const recorder = runningRecorder;
  const { maxDurationMillis } = recorder;
  recorder.durationMillis = Math.min(
    recorder.durationMillis + elapsedSec * 1000,
    maxDurationMillis,
  );
  while (recorder.readDurationMillis !== recorder.durationMillis) await sleep(20);
  if (recorder.durationMillis === maxDurationMillis) await recorder.stop();
}

export function failRecording() {
  runningRecorder.finish({ hasError: true, error: 'The media server has crashed', url: null });
}

function useAudioRecorder() {
  const [recorder] = useState(() => new FakeRecorder());
  useEffect(() => () => recorder.release(), [recorder]);
  return recorder;
}

export const audioRecorderModule = {
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  requestRecordingPermissionsAsync: () => requestPermission('microphone'),
  useAudioRecorder,
};
