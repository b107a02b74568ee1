import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, openRoute, pressControl, restartApp } from '@/test/support/app';
import { saveContent } from '@/test/support/backend';
import { setDeviceClock } from '@/test/support/clock';
import { setAppState } from '@/test/support/fakes/appState';
import { getAudioState, pressLockScreenPlay } from '@/test/support/fakes/audioPlayer';
import { getOrientationLock } from '@/test/support/fakes/screenOrientation';
import { getVideoPlayer, getVideoState, setVideoSource } from '@/test/support/fakes/video';
import { buildStation } from '@/test/support/fixtures/radio';
import { buildChannel } from '@/test/support/fixtures/watch';
import { goOffline, goOnline } from '@/test/support/network';
import { keepControlsVisible, startVideo, waitForVideo } from './steps';

const channel = buildChannel();

beforeEach(keepControlsVisible);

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
