import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, pressControl, restartApp } from '@/test/support/app';
import { mediaOrigin } from '@/test/support/backend';
import {
  advancePlayback,
  getAudioState,
  pressLockScreenPlay,
} from '@/test/support/fakes/audioPlayer';
import { advanceRecording, failRecording } from '@/test/support/fakes/audioRecorder';
import { listStoredFiles } from '@/test/support/fakes/fileSystem';
import { denyPermission, permissionRequests } from '@/test/support/fakes/permissions';
import { buildHymn, buildRecording, saveHymns } from '@/test/support/fixtures/hymns';

const PRACTICE_ROUTE = '/course/hymns/tenouosht';

const UNDIVIDED_RECORDING = buildRecording({
  id: 'tenouosht-abanoub',
  cantor: 'Cantor Abanoub',
  audioUrl: `${mediaOrigin}/audio/540.mp3`,
  segments: [],
});

function waitForAudio(expected) {
  return waitFor(() => expect(getAudioState()).toMatchObject(expected));
}

async function playSecondPart() {
  await pressControl('Part 2');
  await waitForAudio({ isPlaying: true, positionSec: 60 });
}

function finishPass(durationSec = 15) {
  return advancePlayback(durationSec, { stepSec: 5 });
}

async function chooseOption(chipName, optionName) {
  await pressControl(chipName);
  await pressControl(optionName);
}

async function saveOwnPart() {
  await pressControl('Loop');
  await pressControl('Play');
  await waitForAudio({ isPlaying: true });
  await advancePlayback(10, { stepSec: 5 });
  await pressControl('Mark start');
  await advancePlayback(15, { stepSec: 5 });
  await pressControl('Mark end');
  await pressControl('Save as a part');
}

async function recordVoice(buttonName) {
  await pressControl(buttonName);
  await advanceRecording(14);
  await pressControl('Stop recording');
  await waitForAudio({ isPlaying: true, positionSec: 60 });
}

beforeEach(async () => {
  await saveHymns([buildHymn()], [buildRecording(), UNDIVIDED_RECORDING]);
  await launchApp(PRACTICE_ROUTE);
});

describe('a part of 60 to 75 s', () => {
  test('played once stops at 75 s', async () => {
    await playSecondPart();

    await advancePlayback(20, { stepSec: 2 });

    await waitForAudio({ isPlaying: false, positionSec: 75 });
  });

  test('repeated 3 times stops after the third play', async () => {
    await chooseOption(/^Repeat/, '3 times');
    await playSecondPart();

    await finishPass();
    await finishPass();
    await screen.findByText('Part 2 · repeat 3 of 3');
    await finishPass();

    await waitForAudio({ isPlaying: false, positionSec: 75 });
  });

  test('plays at the chosen speed', async () => {
    await chooseOption(/^Speed/, '0.75×');
    await playSecondPart();

    await advancePlayback(16, { stepSec: 4 });

    await waitForAudio({ isPlaying: true, positionSec: 72 });
  });

  test('starts again when the lock screen resumes it after its end', async () => {
    await playSecondPart();
    await finishPass();
    await waitForAudio({ isPlaying: false });

    pressLockScreenPlay();

    await waitForAudio({ isPlaying: true, positionSec: 60 });
  });
});

test('the whole recording repeats from the end of the file', async () => {
  await chooseOption(/^Repeat/, 'Endlessly');
  await pressControl('Play');
  await waitForAudio({ isPlaying: true });

  await finishPass(120);

  await screen.findByText('Whole hymn · repeat 2');
  await waitForAudio({ isPlaying: true, positionSec: 0 });
});

describe('sing back', () => {
  beforeEach(async () => {
    await pressControl('Sing back');
    await playSecondPart();
    await finishPass();
  });

  test('replays the part muted', async () => {
    await waitForAudio({ isPlaying: true, isMuted: true, positionSec: 60 });
    expect(await screen.findByText('Your turn: sing it now')).toBeOnTheScreen();
  });

  test('ends unmuted after a silence as long as the part', async () => {
    await finishPass();

    await waitForAudio({ isPlaying: false, isMuted: false, positionSec: 75 });
  });

  test('does not play on muted after the screen is left', async () => {
    await pressControl('Back');

    await waitForAudio({ isPlaying: false });
  });
});

describe('verses', () => {
  test('pressing a verse plays its part', async () => {
    await pressControl('and the Holy Spirit');

    await waitForAudio({ isPlaying: true, positionSec: 60 });
  });

  test('the highlight follows the whole recording', async () => {
    await pressControl('Play');
    await waitForAudio({ isPlaying: true });

    await advancePlayback(65, { stepSec: 13 });

    expect(
      await screen.findByRole('button', { name: 'and the Holy Spirit', selected: true }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /We worship/ })).not.toBeSelected();
  });
});

describe("the user's own part", () => {
  test('plays between its marks after a restart', async () => {
    await saveOwnPart();
    await restartApp(PRACTICE_ROUTE);

    await pressControl('Part 3');
    await waitForAudio({ isPlaying: true, positionSec: 10 });
    await finishPass();

    await waitForAudio({ isPlaying: false, positionSec: 25 });
  });

  test("does not appear on another cantor's recording", async () => {
    await saveOwnPart();

    await chooseOption('Cantor', 'Cantor Abanoub');

    await screen.findByText('Cantor Abanoub');
    expect(screen.queryByRole('button', { name: /^Part/ })).toBeNull();
  });

  test('can be removed', async () => {
    await saveOwnPart();

    await chooseOption('Loop', 'Remove Part 3');
    await pressControl('Close');

    await screen.findByRole('button', { name: 'Part 2' });
    expect(screen.queryByRole('button', { name: 'Part 3' })).toBeNull();
  });

  test('cannot end where it starts', async () => {
    await pressControl('Loop');

    await pressControl('Mark start');
    await pressControl('Mark end');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least one second after the start/);
    expect(screen.getByRole('button', { name: 'Save as a part' })).toBeDisabled();
  });
});

describe('record me', () => {
  beforeEach(async () => {
    await playSecondPart();
    await pressControl('Record me');
  });

  test('asks for the microphone only when recording starts', async () => {
    expect(permissionRequests).toEqual([]);

    await recordVoice('Start recording');

    expect(permissionRequests).toEqual(['microphone']);
  });

  test("plays the user's file right after the cantor's part", async () => {
    await recordVoice('Start recording');

    await finishPass();

    await waitForAudio({ isPlaying: true, uri: expect.stringMatching(/^file:.*\/practice\//) });
  });

  test('keeps only the latest recording of a part', async () => {
    await recordVoice('Start recording');
    const [firstFile] = listStoredFiles();

    await recordVoice('Record again');

    expect(listStoredFiles()).toEqual([expect.not.stringContaining(firstFile)]);
  });

  test('keeps the earlier recording when a new one fails', async () => {
    await recordVoice('Start recording');
    const storedFiles = listStoredFiles();
    await pressControl('Record again');
    await advanceRecording(1);

    failRecording();

    await screen.findByText(/Couldn't record/);
    expect(listStoredFiles()).toEqual(storedFiles);
  });

  test('offers the settings when the microphone is denied', async () => {
    denyPermission('microphone');

    await pressControl('Start recording');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
