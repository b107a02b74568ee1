import { acquireAudioFocus, releaseAudioFocus } from '@/lib/playback/audioFocus';
import { createMinutesTimer } from '@/lib/playback/sleepTimer';
import { setStorageCapacity } from '@/test/support/fakes/asyncStorage';
import * as audio from '@/test/support/fakes/audioPlayer';
import { advancePlayback, getAudioState } from '@/test/support/fakes/audioPlayer';
import { buildAudioItem, buildLiveItem } from '@/test/support/fixtures/playback';
import {
  controller,
  describeController,
  listenFor,
  playItem,
  runAndFlush,
  startController,
  stopController,
} from './controllerHarness';

describeController(() => {
  describe('positions', () => {
    test('a sermon resumes at exactly 12:30 after the app is killed while it plays', async () => {
      await playItem();
      await listenFor(750);

      stopController();
      await startController();
      await playItem();

      expect(getAudioState()).toMatchObject({ isPlaying: true, positionSec: 750 });
    });

    test('a 60-minute sermon whose stream ends at 12:30 reconnects at 12:30', async () => {
      await playItem();
      await listenFor(750);

      await runAndFlush(audio.endStream);

      expect(getAudioState()).toMatchObject({ isPlaying: true, positionSec: 750, loadCount: 2 });
    });

    test('a file cut at 12:30 leaves a 60-minute sermon unfinished after a kill', async () => {
      const { url } = buildAudioItem();
      audio.setAudioSource(url, { durationSec: 750 });
      await playItem();
      await listenFor(750);

      stopController();
      audio.setAudioSource(url, { durationSec: 3600 });
      await startController();
      await playItem();

      expect(getAudioState().positionSec).toBe(750);
    });

    test('a finished sermon plays again from the beginning', async () => {
      await playItem(buildAudioItem(), { startSec: 3590 });
      await listenFor(10);

      await runAndFlush(() => controller.resume());

      expect(getAudioState()).toMatchObject({ isPlaying: true, positionSec: 0 });
    });

    test('a load that fails keeps the saved position', async () => {
      await playItem();
      await listenFor(750);
      controller.stop();
      await playItem(buildAudioItem({ url: 'http://127.0.0.1/dead.mp3' }));
      controller.stop();

      await playItem();

      expect(getAudioState().positionSec).toBe(750);
    });

    test('a late status of the previous item does not move the next item', async () => {
      await playItem(buildAudioItem(), { startSec: 750 });

      void advancePlayback(0.1);
      await playItem(buildAudioItem({ id: 'next' }), { startSec: 60 });

      expect(getAudioState()).toMatchObject({ isPlaying: true, positionSec: 60 });
    });

    test('a seek while the item is loading sets where it starts', async () => {
      controller.playItem(buildAudioItem());

      await runAndFlush(() => controller.skipBy(30));

      expect(getAudioState()).toMatchObject({ isPlaying: true, positionSec: 30 });
    });

    test('playback continues when full storage cannot save the position', async () => {
      setStorageCapacity(0);
      await playItem();

      await listenFor(20);

      expect(getAudioState()).toMatchObject({ isPlaying: true, positionSec: 20 });
    });
  });

  describe('speed', () => {
    test.each([
      ['episode', 1.5],
      ['recording', 1],
      ['station', 1],
    ])('after a sermon at 1.5× the next %s plays at %d×', async (kind, expectedRate) => {
      await playItem();
      controller.setRate(1.5);

      await playItem(buildAudioItem({ kind }));

      expect(getAudioState().rate).toBe(expectedRate);
    });
  });

  describe('sleep timer', () => {
    test.each([
      [295, true],
      [300, false],
    ])('%i s into a 5-minute timer the radio plays: %s', async (elapsedSec, isPlaying) => {
      await playItem(buildLiveItem());
      controller.setSleepTimer(createMinutesTimer(5, Date.now()));

      await listenFor(elapsedSec);

      expect(getAudioState().isPlaying).toBe(isPlaying);
    });

    test('a timer that expired during a pause does not stop the next playback', async () => {
      await playItem();
      controller.setSleepTimer(createMinutesTimer(5, Date.now()));
      controller.pause();
      await listenFor(600);

      controller.resume();
      await listenFor(5);

      expect(getAudioState().isPlaying).toBe(true);
    });
  });

  describe('loops', () => {
    test('a progress listener can stop a part within 100 ms of its end', async () => {
      await playItem(buildAudioItem({ kind: 'recording' }), { startSec: 60 });
      controller.subscribeToProgress((positionSec) => positionSec >= 75 && controller.pause());

      await advancePlayback(20);

      expect(getAudioState()).toMatchObject({ isPlaying: false, positionSec: 75 });
    });

    test('an end listener can replay the last part', async () => {
      const recording = buildAudioItem({ kind: 'recording', durationSec: 90 });
      await playItem(recording, { startSec: 85 });
      controller.subscribeToEnd((item) => controller.playItem(item, { startSec: 80 }));

      await listenFor(5);

      expect(getAudioState()).toMatchObject({ isPlaying: true, positionSec: 80, loadCount: 1 });
    });

    test('the next item is not muted', async () => {
      await playItem(buildAudioItem({ kind: 'recording' }));
      controller.setMuted(true);

      await playItem();

      expect(getAudioState().isMuted).toBe(false);
    });
  });

  describe('audio focus', () => {
    test('another owner pauses the audio', async () => {
      await playItem();

      await acquireAudioFocus({ interrupt() {} });

      expect(getAudioState().isPlaying).toBe(false);
    });

    test('audio interrupts the previous owner', async () => {
      const video = { interrupt: jest.fn() };
      await acquireAudioFocus(video);

      await playItem();

      expect(video.interrupt).toHaveBeenCalledTimes(1);
    });

    test('the complete playback mode returns after a recording', async () => {
      await playItem();
      const playbackMode = getAudioState().audioMode;
      const recorder = { interrupt() {} };
      await acquireAudioFocus(recorder, 'recording');

      await releaseAudioFocus(recorder);

      expect(getAudioState().audioMode).toEqual(playbackMode);
    });
  });
});
