import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ScreenList } from '@/components/navigation';
import { launchApp, pressControl, restartApp } from '@/test/support/app';
import { saveContent } from '@/test/support/backend';
import { setDeviceClock } from '@/test/support/clock';
import { setAppState } from '@/test/support/fakes/appState';
import { advancePlayback, getAudioState, setAudioSource } from '@/test/support/fakes/audioPlayer';
import { setDeviceLocale } from '@/test/support/fakes/localization';
import { waitForAudio } from '@/test/support/fixtures/playback';
import {
  buildEpisode,
  buildEpisodes,
  buildSlot,
  buildStation,
} from '@/test/support/fixtures/radio';
import { getTraffic, goOffline, goOnline } from '@/test/support/network';

const station = buildStation({ callNumbers: [{ country: 'US', number: '+1 201 555 0123' }] });

beforeEach(async () => {
  await saveContent('stations', [station]);
  await saveContent('scheduleSlots', [
    buildSlot(),
    buildSlot({ id: 'liturgy', start: '10:00', end: '13:00', title: 'The Liturgy' }),
    buildSlot({ id: 'matins', weekday: 0, start: '05:00', end: '06:00', title: 'Sunday Matins' }),
  ]);
  setDeviceClock('2027-01-09T08:30+02:00');
});

describe('the radio list', () => {
  test('shows the show on air with its end and its progress', async () => {
    await launchApp('/listen');

    expect(await screen.findByRole('button', { name: /^Hymns station/ })).toHaveTextContent(
      /Morning Praises.*On air until 10:00/,
    );
    expect(screen.UNSAFE_getByProps({ role: 'progressbar' }).props['aria-valuenow']).toBe(50);
  });

  test("shows the show on air when Intl rejects the device's time zone", async () => {
    setDeviceLocale({ timeZone: 'GMT+02:00' });

    await launchApp('/listen');

    expect(await screen.findByText('Morning Praises')).toBeOnTheScreen();
  });

  test('changes to the next show when the slot ends', async () => {
    await launchApp('/listen');
    await screen.findByText('Morning Praises');
    await pressControl('Saved', 'tab');
    setDeviceClock('2027-01-09T09:59:59+02:00');

    await pressControl('Radio', 'tab');

    expect(screen.getByText('Morning Praises')).toBeOnTheScreen();
    expect(await screen.findByText('The Liturgy')).toBeOnTheScreen();
  });

  test("shows the station's name in a gap of the schedule", async () => {
    setDeviceClock('2027-01-09T13:00+02:00');

    await launchApp('/listen');

    expect(await screen.findByRole('button', { name: 'Play Hymns station' })).toBeOnTheScreen();
  });

  test('costs two reads a station', async () => {
    const { readCount } = getTraffic();

    await launchApp('/listen');

    await screen.findByText('Morning Praises');
    expect(getTraffic().readCount - readCount).toBe(2);
  });

  test("plays from a card's button without opening the station", async () => {
    await launchApp('/listen');

    await pressControl('Play Morning Praises');

    await waitForAudio({ uri: station.streamUrl, isPlaying: true });
    expect(screen.queryByText('Schedule')).not.toBeOnTheScreen();
  });
});

test('the lock screen changes to the next show on playback events alone', async () => {
  await launchApp('/listen');
  await pressControl('Play Morning Praises');
  await waitForAudio({ isPlaying: true });

  setDeviceClock('2027-01-09T10:00+02:00');
  await advancePlayback(1);

  expect(getAudioState()).toMatchObject({ lockScreen: { title: 'The Liturgy' }, loadCount: 1 });
});

describe('the station screen', () => {
  test('lists a Sunday morning show in Cairo on Saturday evening in New York', async () => {
    setDeviceLocale({ timeZone: 'America/New_York' });

    await launchApp('/stations/hymns');

    expect(await screen.findByLabelText('22:00 · Sunday Matins · 1 h')).toBeOnTheScreen();
  });

  test("shows another weekday's schedule", async () => {
    await launchApp('/stations/hymns');

    await pressControl('Sunday');

    expect(screen.getByLabelText('5:00 · Sunday Matins · 1 h')).toBeOnTheScreen();
    expect(screen.queryByText('The Liturgy')).not.toBeOnTheScreen();
  });

  test('plays on Retry after "Stream unavailable"', async () => {
    setAudioSource(station.streamUrl, { outcome: 'fails' });
    await launchApp('/stations/hymns?autoplay=true');
    await screen.findByRole('alert', { name: /Stream unavailable/ });
    setAudioSource(station.streamUrl, { outcome: 'loads' });

    await pressControl('Retry');

    await waitForAudio({ isPlaying: true });
  });

  describe('during a 10 s outage', () => {
    function endOutage() {
      setDeviceClock(Date.now() + 10_000);
      goOnline('cellular');
    }

    beforeEach(async () => {
      await launchApp('/stations/hymns?autoplay=true');
      await waitForAudio({ isPlaying: true });
      goOffline();
      await screen.findByText('No connection');
    });

    test('resumes by itself afterwards', async () => {
      endOutage();

      await waitForAudio({ isPlaying: true, loadCount: 2 });
    });

    test('stays silent if the user pauses meanwhile', async () => {
      await pressControl('Pause Morning Praises');

      endOutage();
      await advancePlayback(1);

      expect(getAudioState()).toMatchObject({ isPlaying: false, loadCount: 1 });
    });
  });

  test('stays paused when its schedule is refreshed', async () => {
    await launchApp('/stations/hymns?autoplay=true');
    await pressControl('Pause Morning Praises');
    await saveContent('scheduleSlots', [buildSlot({ title: 'Morning Doxology' })]);

    setDeviceClock('2027-01-09T09:00+02:00');
    act(() => setAppState('background'));
    act(() => setAppState('active'));

    expect(await screen.findByRole('button', { name: 'Play Morning Doxology' })).toBeOnTheScreen();
    expect(getAudioState().isPlaying).toBe(false);
  });

  test('says so when the station does not exist', async () => {
    await launchApp('/stations/removed');

    expect(await screen.findByText('Station not found')).toBeOnTheScreen();
  });
});

describe('"Listen by phone"', () => {
  beforeEach(() => setDeviceLocale({ regionCode: 'US' }));

  test('dials offline after only the radio list was seen', async () => {
    await launchApp('/listen');
    await screen.findByText('Morning Praises');
    goOffline();
    await restartApp('/stations/hymns');

    await pressControl(/Listen by phone/);

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:+12015550123'));
  });

  test('keeps the number left to right in Arabic', async () => {
    await launchApp('/stations/hymns', { language: 'ar' });

    expect(await screen.findByText('\u2066+1 201 555 0123\u2069')).toBeOnTheScreen();
  });

  test('gives the number when the device has no dialler', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await launchApp('/stations/hymns');

    await pressControl(/Listen by phone/);

    expect(await screen.findByText(/You can dial .\+1 201 555 0123/)).toBeOnTheScreen();
  });
});

describe('episodes', () => {
  async function openEpisodes() {
    await restartApp('/stations/hymns');
    await pressControl('Episodes', 'tab');
  }

  /** Includes the rows that the virtualized list has not rendered. */
  function listLoadedTitles() {
    return screen.UNSAFE_getByType(ScreenList).props.items.map(({ title }) => title);
  }

  test('start with the 30 newest', async () => {
    const episodes = buildEpisodes(35);
    await saveContent('episodes', episodes);

    await openEpisodes();

    await screen.findByText('Episode 35');
    expect(listLoadedTitles()).toEqual(
      episodes
        .slice(5)
        .reverse()
        .map(({ title }) => title),
    );
  });

  test('add the next page on "Show more"', async () => {
    await saveContent('episodes', buildEpisodes(35));
    await openEpisodes();

    await pressControl('Show more');

    await waitFor(() => expect(listLoadedTitles()).toHaveLength(35));
  });

  test('resume where they were stopped', async () => {
    await saveContent('episodes', [buildEpisode()]);
    await openEpisodes();
    await pressControl(/30 min$/);
    await waitForAudio({ isPlaying: true });
    await advancePlayback(600, { stepSec: 300 });
    await openEpisodes();

    await pressControl(/20 min left$/);

    await waitForAudio({ isPlaying: true, positionSec: 600 });
  });

  test('play offline once downloaded', async () => {
    await saveContent('episodes', [buildEpisode()]);
    await openEpisodes();
    await pressControl('Download The story behind Golgotha');
    await screen.findByRole('button', { name: /Downloaded/ });
    goOffline();

    await pressControl(/30 min$/);

    await waitForAudio({ isPlaying: true, uri: expect.stringMatching(/^file:/) });
  });
});
