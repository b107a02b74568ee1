import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressControl, restartApp } from '@/test/support/app';
import { saveContent } from '@/test/support/backend';
import { setAppState } from '@/test/support/fakes/appState';
import {
  disablePictureInPicture,
  getVideoPlayer,
  getVideoState,
  setVideoSource,
} from '@/test/support/fakes/video';
import { buildMovie, buildMovies, mockGridRowHeight } from '@/test/support/fixtures/watch';
import { getTraffic, goOffline, goOnline, waitForNetworkIdle } from '@/test/support/network';
import { keepControlsVisible, startVideo, waitForVideo } from './steps';

const movie = buildMovie();

beforeEach(keepControlsVisible);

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
