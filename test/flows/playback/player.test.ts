import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { FAVOURITES_STORE } from '@/lib/saved/favourites';
import { launchApp, openRoute, pressControl, restartApp } from '@/test/support/app';
import { setDeviceClock } from '@/test/support/clock';
import { advancePlayback, getAudioState, setAudioSource } from '@/test/support/fakes/audioPlayer';
import {
  buildAudioItem,
  buildLiveItem,
  SAVED_ROUTE,
  setStoredState,
  waitForAudio,
} from '@/test/support/fixtures/playback';
import { saveSermons } from '@/test/support/fixtures/sermons';
import { goOffline, goOnline } from '@/test/support/network';

async function openPlayer(item = buildAudioItem()) {
  setStoredState(FAVOURITES_STORE, [item]);
  await launchApp(SAVED_ROUTE);
  fireEvent.press(screen.getByText(item.title.en));
  await screen.findByLabelText('Close the player');
}

async function startPlayer(item) {
  await openPlayer(item);
  await waitForAudio({ isPlaying: true });
}

async function scrubTo(positionSec) {
  fireEvent(screen.getByTestId('timeline-slider'), 'slidingComplete', positionSec);
  await waitForAudio({ positionSec });
}

describe('the full player', () => {
  test('dragging the thumb previews the position without seeking', async () => {
    await startPlayer();

    fireEvent(screen.getByTestId('timeline-slider'), 'slidingStart', 0);
    fireEvent(screen.getByTestId('timeline-slider'), 'valueChange', 750);

    expect(screen.getByText('12:30')).toBeOnTheScreen();
    expect(getAudioState().positionSec).toBe(0);
  });

  test.each([
    ['Back 15 seconds', 735],
    ['Forward 30 seconds', 780],
  ])('"%s" moves from 750 s to %i s', async (label, positionSec) => {
    await startPlayer();
    await scrubTo(750);

    await pressControl(label);

    await waitForAudio({ isPlaying: true, positionSec });
  });

  test('the chosen speed survives a restart', async () => {
    await startPlayer();
    await pressControl('Speed');
    await pressControl('1.25×');

    await restartApp(SAVED_ROUTE);
    fireEvent.press(screen.getByText('Thanksgiving'));

    await waitForAudio({ isPlaying: true, rate: 1.25 });
  });

  test('sharing sends the title, the speaker and the link in the message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await startPlayer();

    await pressControl('Share');

    expect(Share.share).toHaveBeenCalledWith({
      message: `Thanksgiving\nFr. Luke\n${buildAudioItem().url}`,
    });
  });

  test('the size is shown before a download', async () => {
    await startPlayer();

    expect(await screen.findByText('7.2 MB')).toBeOnTheScreen();
  });

  test('a live station offers no skipping, speed or download', async () => {
    await startPlayer(buildLiveItem());

    expect(screen.queryByRole('button', { name: /seconds|Speed|Download/ })).toBeNull();
  });

  test('a stream opened offline shows "No connection"', async () => {
    goOffline();

    await openPlayer();

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('a stream that has not started after 15 s shows "Stream unavailable"', async () => {
    setAudioSource(buildAudioItem().url, { outcome: 'hangs' });
    await openPlayer();

    setDeviceClock(Date.now() + 15_000);

    expect(await screen.findByText('Stream unavailable')).toBeOnTheScreen();
  });

  test('Retry plays a stream that has recovered', async () => {
    setAudioSource(buildAudioItem().url, { outcome: 'fails' });
    await openPlayer();
    await screen.findByText('Stream unavailable');
    setAudioSource(buildAudioItem().url, { outcome: 'loads' });

    await pressControl('Retry');

    await waitForAudio({ isPlaying: true });
  });

  test('with "Stream on Wi-Fi only", mobile data is used only after the user agrees', async () => {
    goOnline('cellular');
    setStoredState(FAVOURITES_STORE, [buildAudioItem()]);
    await launchApp('/settings');
    await pressControl(/Stream on Wi-Fi only/, 'switch');
    openRoute(SAVED_ROUTE);
    fireEvent.press(await screen.findByText('Thanksgiving'));
    await screen.findByText('Play on mobile data?');
    expect(getAudioState().loadCount).toBe(0);

    await pressControl('Use mobile data');

    await waitForAudio({ isPlaying: true });
  });
});

describe('the mini player', () => {
  beforeEach(async () => {
    await startPlayer();
    await pressControl('Close the player');
  });

  test('the language toggle relabels it and the lock screen without interrupting playback', async () => {
    await pressControl('عربي');

    expect(screen.getByLabelText('فتح المشغّل: حياة الشكر')).toBeOnTheScreen();
    await waitForAudio({ isPlaying: true, loadCount: 1, lockScreen: { title: 'حياة الشكر' } });
  });

  test('closing it stops the audio', async () => {
    await pressControl('Stop playback');

    expect(getAudioState().isPlaying).toBe(false);
    expect(screen.queryByLabelText('Open the player: Thanksgiving')).toBeNull();
  });
});

describe('a series', () => {
  beforeEach(async () => {
    await saveSermons([
      { id: 'thanksgiving', seriesId: 'virtues', seriesIndex: 1 },
      { id: 'hope', title: 'Hope', seriesId: 'virtues', seriesIndex: 2 },
      { id: 'love', title: 'Love', seriesId: 'virtues', seriesIndex: 3 },
    ]);
    await startPlayer(buildAudioItem({ series: { id: 'virtues', index: 1 } }));
    await pressControl('Up next');
    await screen.findByText('Hope');
  });

  test('a part chosen in Up next plays', async () => {
    fireEvent.press(screen.getByText('Love'));

    await waitForAudio({ isPlaying: true, uri: expect.stringContaining('love') });
  });

  test('the next part plays when a sermon ends', async () => {
    await pressControl('Close');
    await scrubTo(3590);

    await advancePlayback(10, { stepSec: 10 });

    await waitForAudio({ isPlaying: true, uri: expect.stringContaining('hope') });
  });

  test('an end-of-item timer with ten minutes left at 2× stops after five, and nothing follows', async () => {
    await pressControl('Close');
    await scrubTo(3000);
    await pressControl('Speed');
    await pressControl('2×');
    await pressControl('Sleep timer');
    await pressControl('When this ends');
    expect(screen.getByText('5:00')).toBeOnTheScreen();

    await advancePlayback(300, { stepSec: 60 });

    expect(getAudioState()).toMatchObject({ isPlaying: false, positionSec: 3600, loadCount: 1 });
  });
});

describe('Saved', () => {
  test('it shows its empty state when nothing is saved', async () => {
    await launchApp(SAVED_ROUTE);

    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('an unfinished sermon is listed offline after a restart', async () => {
    await startPlayer();
    await scrubTo(750);

    goOffline();
    await restartApp(SAVED_ROUTE);

    expect(screen.getByText('Resume at 12:30 · 48 min left')).toBeOnTheScreen();
  });

  test('the time left of a sermon without a catalogue length comes from its file', async () => {
    await startPlayer(buildAudioItem({ durationSec: undefined }));
    await scrubTo(750);

    await pressControl('Close the player');

    expect(await screen.findByText('Now playing · 48 min left')).toBeOnTheScreen();
  });

  test('a finished sermon leaves Continue listening', async () => {
    await startPlayer();
    await scrubTo(3590);

    await advancePlayback(10, { stepSec: 10 });
    await pressControl('Close the player');

    await screen.findByText('Favourites');
    expect(screen.queryByText('Continue listening')).toBeNull();
  });

  test('a favourite added in the player is listed after a restart', async () => {
    await startPlayer();
    await pressControl('Remove from favourites');

    await pressControl('Add to favourites');
    await restartApp(SAVED_ROUTE);

    expect(screen.getByText('Fr. Luke · 1 h')).toBeOnTheScreen();
  });

  test('Edit removes a favourite', async () => {
    setStoredState(FAVOURITES_STORE, [buildAudioItem()]);
    await launchApp(SAVED_ROUTE);

    await pressControl('Edit');
    await pressControl('Remove Thanksgiving');

    expect(screen.queryByText('Thanksgiving')).toBeNull();
  });
});
