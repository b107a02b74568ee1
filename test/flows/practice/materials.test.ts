import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchApp, pressControl, restartApp, typeText } from '@/test/support/app';
import { mediaOrigin } from '@/test/support/backend';
import { storedTexts } from '@/test/support/fakes/asyncStorage';
import { getAudioState } from '@/test/support/fakes/audioPlayer';
import { listStoredFiles, setDiskCapacity } from '@/test/support/fakes/fileSystem';
import { getVideoState } from '@/test/support/fakes/video';
import { buildHymn, buildRecording, saveHymns } from '@/test/support/fixtures/hymns';
import { goOffline } from '@/test/support/network';

const PRACTICE_ROUTE = '/course/hymns/tenouosht';
const IMAGE_MAP = { mapUrl: `${mediaOrigin}/files/map-tenouosht.png`, mapType: 'image' };
const PDF_MAP = { mapUrl: `${mediaOrigin}/files/map-golgotha.pdf`, mapType: 'pdf' };

async function openPractice(hymnFields) {
  await saveHymns([buildHymn(hymnFields)], [buildRecording()]);
  await launchApp(PRACTICE_ROUTE);
  await screen.findByRole('tab', { name: 'Map' });
}

async function saveOfflineAndEvictCache(hymnFields) {
  await openPractice(hymnFields);
  await pressControl('Save for offline');
  await screen.findByRole('button', { name: 'Saved for offline' });
  for (const key of storedTexts.keys()) if (key.startsWith('query:')) storedTexts.delete(key);
}

test('an image map shows a skeleton until it has loaded', async () => {
  await openPractice(IMAGE_MAP);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Hymn map'), 'load', { nativeEvent: {} });

  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('a PDF map is opened with certificate checks', async () => {
  await openPractice(PDF_MAP);

  expect(screen.getByTestId('pdf').props).toMatchObject({
    source: { uri: PDF_MAP.mapUrl },
    trustAllCerts: false,
  });
});

test('a map that failed can be loaded again', async () => {
  await openPractice(PDF_MAP);
  fireEvent(screen.getByTestId('pdf'), 'error');
  await screen.findByText("Couldn't open the map");

  await pressControl('Try again');

  expect(screen.getByTestId('pdf')).toBeOnTheScreen();
});

test('the second lesson plays the second video', async () => {
  const lessonVideoUrls = [1, 2].map((number) => `${mediaOrigin}/files/video.mp4?lesson=${number}`);
  await openPractice({ lessonVideoUrls });

  await pressControl('Lessons', 'tab');
  await pressControl('Lesson 2');
  await pressControl('Play Lesson 2');

  await waitFor(() =>
    expect(getVideoState()).toMatchObject({ uri: lessonVideoUrls[1], isPlaying: true }),
  );
});

test('Learn continues with the hymn that was practised last', async () => {
  await openPractice();
  await restartApp('/learn');

  await pressControl('Continue practice');

  expect(await screen.findByText('and the Holy Spirit')).toBeOnTheScreen();
});

test('a hymn whose map cannot be downloaded is not shown as saved', async () => {
  await openPractice({ mapUrl: `${mediaOrigin}/files/missing.png` });

  await pressControl('Save for offline');

  expect(
    await screen.findByRole('button', { name: /Couldn't save for offline/ }),
  ).toBeOnTheScreen();
});

test('saving a hymn with full storage shows an error', async () => {
  await openPractice();
  setDiskCapacity(0);

  await pressControl('Save for offline');

  expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
});

test('a saved map is downloaded again after an editor replaces it', async () => {
  await saveOfflineAndEvictCache(IMAGE_MAP);
  await saveHymns([buildHymn(PDF_MAP)]);

  await restartApp(PRACTICE_ROUTE);

  await waitFor(() => expect(screen.getByTestId('pdf').props.source.uri).toMatch(/^file:/));
});

describe('offline and without the query cache, a saved hymn', () => {
  beforeEach(async () => {
    await saveOfflineAndEvictCache(PDF_MAP);
    goOffline();
  });

  test('is reached from Learn and shows its words', async () => {
    await restartApp('/learn');

    await pressControl('Saved for offline');
    await pressControl('Tenouosht');
    await pressControl('Words', 'tab');

    expect(await screen.findByText('and the Holy Spirit')).toBeOnTheScreen();
  });

  test('opens its map from the phone', async () => {
    await restartApp(PRACTICE_ROUTE);

    expect((await screen.findByTestId('pdf')).props.source.uri).toMatch(/^file:/);
  });

  test('plays a part from the phone', async () => {
    await restartApp(PRACTICE_ROUTE);

    await pressControl('Part 2');

    const expected = { uri: expect.stringMatching(/^file:/), isPlaying: true, positionSec: 60 };
    await waitFor(() => expect(getAudioState()).toMatchObject(expected));
  });

  test('is found by a search', async () => {
    await restartApp('/listen?segment=hymns');

    await typeText('Search in Arabic, English or Coptic', 'teno');

    expect(await screen.findByRole('button', { name: 'Tenouosht' })).toBeOnTheScreen();
  });

  test('leaves no file when it is removed', async () => {
    await pressControl('Saved for offline');
    await pressControl('Remove');

    await screen.findByRole('button', { name: 'Save for offline' });
    expect(listStoredFiles()).toEqual([]);
  });
});
