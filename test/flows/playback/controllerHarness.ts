import { setImmediate } from 'node:timers/promises';

import { Platform } from 'react-native';

import { DATA_USAGE_STORE } from '@/lib/downloads/dataUsage';
import { DownloadManager } from '@/lib/downloads/downloadManager';
import { DOWNLOADS_STORE } from '@/lib/downloads/downloadRecords';
import { networkStore } from '@/lib/network';
import { createPlayback } from '@/lib/playback/createPlayback';
import { openDeviceStorage } from '@/lib/storage/deviceStorage';
import { advancePlayback } from '@/test/support/fakes/audioPlayer';
import { setConnectionType } from '@/test/support/fakes/netInfo';
import { buildAudioItem } from '@/test/support/fixtures/playback';

export let controller;
export let stopController;

export async function startController() {
  const storage = await openDeviceStorage();
  const downloads = new DownloadManager(
    storage.getStore(DOWNLOADS_STORE),
    storage.getStore(DATA_USAGE_STORE),
  );
  ({ controller } = createPlayback(undefined, storage, downloads));
  stopController = controller.startMonitoring();
}

/** Runs `action` and delivers the native events that follow from it. */
export async function runAndFlush(action) {
  await action();
  await setImmediate();
  await setImmediate();
}

export async function playItem(item = buildAudioItem(), options = {}) {
  await runAndFlush(() => controller.playItem(item, options));
}

export async function listenFor(elapsedSec) {
  jest.setSystemTime(Date.now() + elapsedSec * 1000);
  await advancePlayback(elapsedSec, { stepSec: 5 });
}

export function changeConnection(type) {
  return runAndFlush(() => {
    setConnectionType(type);
    networkStore.setState({ isOnline: type !== 'none', isWifi: type === 'wifi' });
  });
}

export const getStatus = () => controller.store.getState().status;

/** Runs the tests on both platforms against a controller without screens, with timers stopped. */
export function describeController(defineTests) {
  describe.each(['android', 'ios'])('on %s', (platform) => {
    let platformProperty;

    beforeEach(async () => {
      platformProperty = jest.replaceProperty(Platform, 'OS', platform);
      jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
      await changeConnection('wifi');
      await startController();
    });

    afterEach(() => {
      stopController();
      platformProperty.restore();
      jest.useRealTimers();
    });

    defineTests(platform);
  });
}
