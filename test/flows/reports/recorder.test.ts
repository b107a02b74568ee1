import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl } from '@/test/support/app';
import { setAppState } from '@/test/support/fakes/appState';
import { getAudioState } from '@/test/support/fakes/audioPlayer';
import {
  advanceRecording,
  failRecording,
  isRecorderRunning,
} from '@/test/support/fakes/audioRecorder';
import { listStoredFiles } from '@/test/support/fakes/fileSystem';
import { denyPermission } from '@/test/support/fakes/permissions';
import {
  attachRecording,
  startReport,
  submitDraft,
  waitForAttachment,
} from '@/test/support/fixtures/reportComposer';
import { downloadMedia } from '@/test/support/fixtures/reports';

beforeEach(startReport);

async function startRecording(elapsedSec) {
  await pressControl('Audio');
  await advanceRecording(elapsedSec);
}

test('the timer shows the elapsed time and the limit', async () => {
  await startRecording(72);

  expect(await screen.findByText('1:12 of 3:00')).toBeOnTheScreen();
});

test('a recording stops at 3 minutes and is kept', async () => {
  await startRecording(200);

  await waitForAttachment();
  expect(screen.getByText('3:00')).toBeOnTheScreen();
});

test('a recording is kept when the app goes to the background', async () => {
  await startRecording(20);

  act(() => setAppState('background'));

  await waitForAttachment();
  expect(screen.getByText('0:20')).toBeOnTheScreen();
});

test('a recording plays back in the playback mode', async () => {
  await attachRecording(20);

  await pressControl('Play Audio recording');

  await waitFor(() =>
    expect(getAudioState()).toMatchObject({
      isPlaying: true,
      uri: expect.stringMatching(/reports\/.+\.m4a$/),
      audioMode: { allowsRecording: false },
    }),
  );
});

test("a recording arrives without the phone's model", async () => {
  await attachRecording(20);

  const { mediaUrl } = await submitDraft();

  expect((await downloadMedia(mediaUrl)).includes('PhoneModel')).toBe(false);
});

test('removing a recording deletes its file', async () => {
  await attachRecording(20);

  await pressControl('Remove the attachment');
  await pressControl('Remove');

  await waitFor(() => expect(listStoredFiles()).toEqual([]));
});

test('leaving while recording asks, then stops the microphone and leaves no file', async () => {
  await startRecording(20);

  await pressControl('Back');
  await pressControl('Discard');

  await waitFor(() => expect([isRecorderRunning(), listStoredFiles()]).toEqual([false, []]));
});

test('a recorder error is shown', async () => {
  await startRecording(20);

  failRecording();

  expect(await screen.findByText(/Couldn't add the attachment/)).toBeOnTheScreen();
});

test('a denied microphone leads to the settings', async () => {
  denyPermission('microphone');

  await pressControl('Audio');
  await screen.findByText('Microphone access is off');
  await pressControl('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});
