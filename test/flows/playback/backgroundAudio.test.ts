import { setAudioModeAsync } from 'expo-audio';

import * as audio from '@/test/support/fakes/audioPlayer';
import { getAudioState } from '@/test/support/fakes/audioPlayer';
import { buildAudioItem, buildLiveItem } from '@/test/support/fixtures/playback';

import {
  changeConnection,
  controller,
  describeController,
  getStatus,
  listenFor,
  playItem,
  runAndFlush,
} from './controllerHarness';

describeController((platform) => {
  describe('lock screen', () => {
    test('playing enables background audio and shows the item', async () => {
      await playItem();

      expect(getAudioState()).toMatchObject({
        audioMode: { shouldPlayInBackground: true, interruptionMode: 'doNotMix' },
        lockScreen: { title: 'Thanksgiving', artist: 'Fr. Luke' },
      });
    });

    test('the audio mode is restored when an interrupted video changes it late', async () => {
      await playItem();
      await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });

      await listenFor(5);

      expect(getAudioState().audioMode.interruptionMode).toBe('doNotMix');
    });

    test('a second sermon updates the controls without activating them again', async () => {
      await playItem();

      await playItem(buildAudioItem({ id: 'hope', title: { en: 'Hope' } }));

      expect(getAudioState()).toMatchObject({
        lockScreen: { title: 'Hope' },
        lockScreenActivationCount: 1,
      });
    });

    test('the controls are activated again after a stop only on Android', async () => {
      await playItem();
      controller.stop();

      await playItem(buildLiveItem());

      expect(getAudioState().lockScreenActivationCount).toBe(platform === 'android' ? 2 : 1);
    });

    test('Pause pauses the controller', async () => {
      await playItem();

      await runAndFlush(audio.pressLockScreenPause);

      expect(getStatus()).toBe('paused');
    });

    test('Play reloads a paused station', async () => {
      await playItem(buildLiveItem());
      await runAndFlush(audio.pressLockScreenPause);

      await runAndFlush(audio.pressLockScreenPlay);

      expect(getAudioState()).toMatchObject({ isPlaying: true, loadCount: 2 });
    });

    test('Play does not restart an item that the user closed', async () => {
      await playItem();
      controller.stop();

      await runAndFlush(audio.pressLockScreenPlay);

      expect(getAudioState().isPlaying).toBe(false);
    });

    test.each([
      ['lock-screen Play', [audio.pressLockScreenPause, audio.pressLockScreenPlay]],
      ['rebuffering', [audio.stallStream, audio.recoverStream]],
    ])('a phone call pauses playback after %s', async (_cause, events) => {
      await playItem();
      for (const emitEvent of events) await runAndFlush(emitEvent);

      await runAndFlush(audio.receivePhoneCall);

      expect(getStatus()).toBe('paused');
    });
  });

  describe('outages', () => {
    test('the radio resumes by itself after a 10 s outage', async () => {
      await playItem(buildLiveItem());
      await listenFor(5);
      await changeConnection('none');
      await listenFor(10);

      await changeConnection('cellular');

      expect(getAudioState()).toMatchObject({ isPlaying: true, loadCount: 2 });
    });

    test('the radio stays silent when the user paused during the outage', async () => {
      await playItem(buildLiveItem());
      await listenFor(5);
      await changeConnection('none');
      controller.pause();
      await listenFor(10);

      await changeConnection('wifi');

      expect(getAudioState()).toMatchObject({ isPlaying: false, loadCount: 1 });
    });

    test('a second item opened offline also has no connection', async () => {
      await changeConnection('none');
      await playItem();

      await playItem(buildLiveItem());

      expect(getStatus()).toBe('noConnection');
    });

    test('a sermon continues from its position after a player error', async () => {
      await playItem();
      await listenFor(45);

      await runAndFlush(audio.failStream);

      expect(getAudioState()).toMatchObject({ isPlaying: true, positionSec: 45, loadCount: 2 });
    });
  });

  if (platform === 'android') {
    test('the radio stays silent after a lock-screen Pause during an outage', async () => {
      await playItem(buildLiveItem());
      await changeConnection('none');
      await runAndFlush(audio.pressLockScreenPause);

      await changeConnection('wifi');

      expect(getAudioState().isPlaying).toBe(false);
    });
  }
});
