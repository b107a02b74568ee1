import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, restartApp } from '@/test/support/app';
import { advancePlayback, endStream } from '@/test/support/fakes/audioPlayer';
import { waitForAudio } from '@/test/support/fixtures/playback';
import { saveSermons, SERMONS_ROUTE } from '@/test/support/fixtures/sermons';

const STOP_POSITION_SEC = 12 * 60 + 30;

async function openSermon() {
  await pressControl('Thanksgiving');
  await waitForAudio({ isPlaying: true });
}

async function expectPlaybackAtStopPosition() {
  await waitForAudio({ isPlaying: true, positionSec: STOP_POSITION_SEC });
  expect(await screen.findByText('12:30')).toBeOnTheScreen();
}

beforeEach(async () => {
  await saveSermons([{ title: 'Thanksgiving', durationSec: 3600 }]);
  await launchApp(SERMONS_ROUTE);
  await openSermon();
  await advancePlayback(STOP_POSITION_SEC, { stepSec: 50 });
});

test('a sermon stopped at 12:30 resumes at 12:30 when it is reopened', async () => {
  await pressControl('Close the player');
  await pressControl('Stop playback');
  await waitForAudio({ isPlaying: false });

  await openSermon();

  await expectPlaybackAtStopPosition();
});

test('a sermon whose stream ended at 12:30 resumes at 12:30 after the app was killed', async () => {
  await endStream();
  await restartApp(SERMONS_ROUTE);

  await openSermon();

  await expectPlaybackAtStopPosition();
});
