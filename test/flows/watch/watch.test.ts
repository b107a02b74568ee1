import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, openRoute, pressControl, restartApp } from '@/test/support/app';
import { saveContent } from '@/test/support/backend';
import { setDeviceClock } from '@/test/support/clock';
import { setAppState } from '@/test/support/fakes/appState';
import { getAudioState, pressLockScreenPlay } from '@/test/support/fakes/audioPlayer';
import { getOrientationLock } from '@/test/support/fakes/screenOrientation';
import {
  disablePictureInPicture,
  getVideoPlayer,
  getVideoState,
  setVideoSource,
} from '@/test/support/fakes/video';
import { buildStation } from '@/test/support/fixtures/radio';
import {
  buildChannel,
  buildMovie,
  buildMovies,
  mockGridRowHeight,
} from '@/test/support/fixtures/watch';
import { getTraffic, goOffline, goOnline, waitForNetworkIdle } from '@/test/support/network';

const channel = buildChannel();
const movie = buildMovie();

function waitForVideo(expectedState) {
  return waitFor(() => expect(getVideoState()).toMatchObject(expectedState));
}

async function startVideo(location) {
  await launchApp(location);
  await screen.findByRole('button', { name: 'Pause' });
}

// With a screen reader the controls never hide, however long a test takes.
beforeEach(() => void AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true));

describe('TV', () => {
  beforeEach(() =>
    saveContent('channels', [
      channel,
      buildChannel({ id: 'lent', name: 'Lent TV', active: false }),
    ]),
  );

  test('hides an inactive channel', async () => {
    await launchApp('/watch');

    expect(await screen.findByText('Cathedral Live')).toBeOnTheScreen();
    expect(screen.queryByText('Lent TV')).not.toBeOnTheScreen();
  });

  test('does not play an inactive channel from a link', async () => {
    await launchApp('/channels/lent');

    expect(await screen.findByText('Channel off air')).toBeOnTheScreen();
    expect(getVideoState()).toBeUndefined();
  });

  test('plays a tapped channel as HLS in landscape', async () => {
    await launchApp('/watch');

    await pressControl(/Cathedral Live/);

    await waitForVideo({ uri: channel.hlsUrl, contentType: 'hls', isPlaying: true });
    expect(getOrientationLock()).toBe('landscape');
  });

  test('restores portrait and releases the player on leaving', async () => {
    await startVideo('/channels/cathedral');

    await pressControl('Close video');

    await waitFor(() => expect(getVideoState()).toBeUndefined());
    expect(getOrientationLock()).toBe('portrait');
  });

  test('pauses in portrait while another screen covers it', async () => {
    await startVideo('/channels/cathedral');

    openRoute('/settings');

    await waitForVideo({ isPlaying: false });
    expect(getOrientationLock()).toBe('portrait');
  });

  test('shows "Stream unavailable" when a channel has not started after 15 seconds', async () => {
    setVideoSource(channel.hlsUrl, { outcome: 'hangs' });
    await launchApp('/channels/cathedral');
    await screen.findByText('Connecting…');

    setDeviceClock(Date.now() + 15_000);

    expect(await screen.findByText('Stream unavailable')).toBeOnTheScreen();
  });

  test('plays a dead channel on Retry once it is back', async () => {
    setVideoSource(channel.hlsUrl, { outcome: 'fails' });
    await launchApp('/channels/cathedral');
    await screen.findByText('Stream unavailable');
    setVideoSource(channel.hlsUrl, { outcome: 'loads' });

    await pressControl('Retry');

    await waitForVideo({ isPlaying: true });
  });

  test('shows "No connection" for a channel of the saved list', async () => {
    await launchApp('/watch');
    await screen.findByText('Cathedral Live');
    goOffline();
    await restartApp('/watch');

    await pressControl(/Cathedral Live/);

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('hides its controls while it plays', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);

    await launchApp('/channels/cathedral');

    await screen.findByLabelText('Show controls');
    expect(screen.queryByLabelText('Pause')).not.toBeOnTheScreen();
  });

  test('does not start in the background when the connection returns', async () => {
    await startVideo('/channels/cathedral');
    goOffline();
    act(() => getVideoPlayer().fail());
    await screen.findByText('No connection');

    act(() => setAppState('background'));
    goOnline();

    expect(getVideoState()).toMatchObject({ isPlaying: false, loadCount: 1 });
  });

  test('loads nothing on mobile data before the Wi-Fi-only question is answered', async () => {
    await launchApp('/settings');
    await pressControl(/Stream on Wi-Fi only/, 'switch');
    goOnline('cellular');

    openRoute('/channels/cathedral');

    expect(await screen.findByText('Play on mobile data?')).toBeOnTheScreen();
    expect(getVideoState().loadCount).toBe(0);
  });

  describe('opened while the radio plays', () => {
    beforeEach(async () => {
      await saveContent('stations', [buildStation()]);
      await launchApp('/stations/hymns?autoplay=true');
      await waitFor(() => expect(getAudioState().isPlaying).toBe(true));
      openRoute('/channels/cathedral');
      await waitForVideo({ isPlaying: true });
    });

    test('pauses the radio', () => {
      expect(getAudioState().isPlaying).toBe(false);
    });

    test('pauses when the radio starts again', async () => {
      await act(async () => pressLockScreenPlay());

      await waitForVideo({ isPlaying: false });
    });
  });
});

describe('the movie grid', () => {
  beforeAll(mockGridRowHeight);

  test('shows only the movies of the chosen category', async () => {
    const joseph = buildMovie({ id: 'joseph', title: 'Joseph', category: 'oldTestament' });
    await saveContent('movies', [movie, joseph]);
    await launchApp('/watch?segment=movies');

    await pressControl('Old Testament');

    expect(await screen.findByText('Joseph')).toBeOnTheScreen();
    expect(screen.queryByText('Saint Antony')).not.toBeOnTheScreen();
  });

  test('reads one page of 30', async () => {
    await saveContent('movies', buildMovies(70));
    const { readCount } = getTraffic();

    await launchApp('/watch?segment=movies');

    await screen.findByText('Movie 0001');
    await waitForNetworkIdle();
    expect(getTraffic().readCount - readCount).toBe(30);
  });
});

describe('a movie watched to 25:00', () => {
  beforeEach(async () => {
    await saveContent('movies', [movie]);
    setVideoSource(movie.videoUrl, { durationSec: movie.durationSec });
    await startVideo('/movies/antony/play');
    act(() => getVideoPlayer().advance(1500));
  });

  test('resumes from its poster after a restart', async () => {
    await restartApp('/watch?segment=movies');

    await pressControl(/Saints · 1 h 15 min left/);
    await pressControl('Resume at 25:00');

    await waitForVideo({ isPlaying: true, positionSec: 1500 });
  });

  test('can start again from the beginning', async () => {
    await restartApp('/movies/antony');

    await pressControl('Start from the beginning');

    await waitForVideo({ isPlaying: true, positionSec: 0 });
  });

  test('keeps its position when the next start fails', async () => {
    setVideoSource(movie.videoUrl, { outcome: 'fails' });
    await restartApp('/movies/antony/play');
    await screen.findByText('Stream unavailable');

    await restartApp('/movies/antony');

    expect(await screen.findByText('Resume at 25:00')).toBeOnTheScreen();
  });

  test('continues by itself at the same position after an outage', async () => {
    goOffline();
    act(() => getVideoPlayer().fail());
    await screen.findByText('No connection');

    goOnline();

    await waitForVideo({ isPlaying: true, positionSec: 1500, loadCount: 2 });
  });

  test('is marked as watched when it ends', async () => {
    act(() => getVideoPlayer().advance(movie.durationSec));

    await restartApp('/watch?segment=movies');

    expect(await screen.findByText('Saints · Watched')).toBeOnTheScreen();
  });

  test('plays from the beginning on Play after its end', async () => {
    act(() => getVideoPlayer().advance(movie.durationSec));

    await pressControl('Play');

    await waitForVideo({ isPlaying: true, positionSec: 0 });
  });

  test('skips back 15 seconds', async () => {
    await pressControl('Back 15 seconds');

    await waitForVideo({ isPlaying: true, positionSec: 1485 });
  });

  test('seeks to where the timeline is released', async () => {
    fireEvent(screen.getByTestId('timeline-slider'), 'slidingComplete', 4000);

    await waitForVideo({ isPlaying: true, positionSec: 4000 });
  });

  test('follows Play in the native controls', async () => {
    await pressControl('Pause');

    act(() => getVideoPlayer().play());

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('shows a pause by the system as paused, not as a failure', async () => {
    act(() => getVideoPlayer().pause());

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  describe('in picture in picture', () => {
    beforeEach(async () => {
      await pressControl('Picture in picture');
      act(() => setAppState('background'));
    });

    test('keeps playing while the app is in the background', () => {
      expect(getVideoState()).toMatchObject({ isPlaying: true, isInPictureInPicture: true });
    });

    test('pauses when its window is closed', () => {
      act(() => getVideoPlayer().stopPictureInPicture());

      expect(getVideoState().isPlaying).toBe(false);
    });

    test('continues when its window is expanded', () => {
      act(() => {
        getVideoPlayer().stopPictureInPicture();
        setAppState('active');
      });

      expect(getVideoState().isPlaying).toBe(true);
    });
  });

  test('says so when the phone has no picture in picture', async () => {
    disablePictureInPicture();

    await pressControl('Picture in picture');

    expect(await screen.findByText(/isn't available on this phone/)).toBeOnTheScreen();
  });
});
