import { once } from 'node:events';
import http from 'node:http';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DATA_USAGE_STORE } from '@/lib/downloads/dataUsage';
import { FAVOURITES_STORE } from '@/lib/saved/favourites';
import { closeApp, launchApp, pressControl, restartApp } from '@/test/support/app';
import { advancePlayback } from '@/test/support/fakes/audioPlayer';
import {
  fileSystemModule,
  listStoredFiles,
  setDiskCapacity,
} from '@/test/support/fakes/fileSystem';
import { setReadTimeout } from '@/test/support/fakes/fileTransfers';
import {
  buildAudioItem,
  SAVED_ROUTE,
  setStoredState,
  waitForAudio,
} from '@/test/support/fixtures/playback';
import { goOffline, goOnline } from '@/test/support/network';

const AUDIO = Buffer.alloc(1_200_000, 'ID3\0');
const DOWNLOADED_FILE = 'document/downloads/sermon-thanksgiving.mp3';

function sendAudio(response) {
  response.end(AUDIO);
}

function sendFirstHalf(response, onSent) {
  response.writeHead(200, { 'Content-Length': AUDIO.length });
  response.write(AUDIO.subarray(0, AUDIO.length / 2), onSent);
}

let sendResponse;
let downloadCount;
const server = http.createServer((request, response) => {
  if (request.method === 'GET') downloadCount += 1;
  sendResponse(response);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

beforeEach(() => {
  sendResponse = sendAudio;
  downloadCount = 0;
  const url = `http://127.0.0.1:${server.address().port}/sermon`;
  setStoredState(FAVOURITES_STORE, [buildAudioItem({ url, durationSec: 600 })]);
});

async function startDownload() {
  await launchApp(SAVED_ROUTE);
  await pressControl('Download Thanksgiving');
}

async function findStatusButton(status) {
  return (await screen.findAllByLabelText(`${status}: Thanksgiving`))[0];
}

async function completeDownload() {
  await startDownload();
  await findStatusButton('Downloaded');
}

async function downloadFirstHalf() {
  sendResponse = sendFirstHalf;
  await startDownload();
  await screen.findByText('50% of 1.2 MB');
  sendResponse = sendAudio;
}

function stallConnection(sendBeforeStall = () => {}) {
  setReadTimeout(300);
  sendResponse = sendBeforeStall;
}

function playSermon() {
  fireEvent.press(screen.getAllByText('Thanksgiving')[0]);
}

test('a download shows its size and the storage used', async () => {
  await completeDownload();

  expect(screen.getByText('Fr. Luke · 1.2 MB')).toBeOnTheScreen();
  expect(screen.getByText('1.2 MB used on this phone')).toBeOnTheScreen();
});

test('the storage row in Settings opens the downloads', async () => {
  await completeDownload();
  await restartApp('/settings');

  await pressControl(/1.2 MB used on this phone/);

  expect(await screen.findByText('Fr. Luke · 1.2 MB')).toBeOnTheScreen();
});

test('a downloaded sermon plays offline after a restart', async () => {
  await completeDownload();
  goOffline();
  await restartApp(SAVED_ROUTE);

  playSermon();

  await waitForAudio({ isPlaying: true, uri: expect.stringContaining(DOWNLOADED_FILE) });
});

test('a streaming sermon moves to its file when the download completes', async () => {
  await launchApp(SAVED_ROUTE);
  playSermon();
  await waitForAudio({ isPlaying: true });
  await advancePlayback(40, { stepSec: 20 });

  await pressControl('Download Thanksgiving');

  const uri = expect.stringContaining(DOWNLOADED_FILE);
  await waitForAudio({ isPlaying: true, positionSec: 40, uri });
});

test('a sermon whose file has disappeared is streamed', async () => {
  await completeDownload();
  new fileSystemModule.Directory(fileSystemModule.Paths.document, 'downloads').delete();

  playSermon();

  await waitForAudio({ isPlaying: true, uri: expect.stringMatching(/^http:/) });
});

test('removing a download deletes its file', async () => {
  await completeDownload();

  fireEvent.press(await findStatusButton('Downloaded'));
  await pressControl('Remove download');

  expect(listStoredFiles()).toEqual([]);
});

test('"Remove all" deletes the files after a confirmation', async () => {
  await completeDownload();
  await pressControl('Remove all');
  expect(listStoredFiles()).toEqual([DOWNLOADED_FILE]);

  await pressControl('Remove downloads');

  await waitFor(() => expect(listStoredFiles()).toEqual([]));
});

test('a file whose record was lost is deleted with the next download', async () => {
  const { File, Paths } = fileSystemModule;
  new File(Paths.document, 'downloads', 'sermon-lost.mp3').create({ intermediates: true });

  await completeDownload();

  expect(listStoredFiles()).toEqual([DOWNLOADED_FILE]);
});

test('cancelling a download leaves no file', async () => {
  await downloadFirstHalf();

  fireEvent.press(await findStatusButton('Downloading'));
  await pressControl('Cancel download');

  await waitFor(() => expect(listStoredFiles()).toEqual([]));
});

test('a download interrupted by closing the app starts again on the next launch', async () => {
  await downloadFirstHalf();
  await closeApp();
  await waitFor(() => expect(listStoredFiles()).toEqual([]));

  await launchApp(SAVED_ROUTE);

  await findStatusButton('Downloaded');
  expect(listStoredFiles()).toEqual([DOWNLOADED_FILE]);
});

test.each([
  {
    cause: 'a 403',
    injectFault: () => (sendResponse = (response) => response.writeHead(403).end()),
    message: 'The server refused this download.',
  },
  {
    cause: 'an HTML body with status 200',
    injectFault: () => (sendResponse = (response) => response.end('<!doctype html><p>Log in')),
    message: 'The link gave a web page instead of the file.',
  },
  {
    cause: 'a cut transfer',
    injectFault: () =>
      (sendResponse = (response) => sendFirstHalf(response, () => response.destroy())),
    message: 'The connection was lost during the download.',
  },
  {
    cause: 'a connection that stalls before the headers',
    injectFault: () => stallConnection(),
    message: 'The connection was lost during the download.',
  },
  {
    cause: 'a connection that stalls in the body',
    injectFault: () => stallConnection(sendFirstHalf),
    message: 'The connection was lost during the download.',
  },
  {
    cause: 'a full disk',
    injectFault: () => setDiskCapacity(500_000),
    message: "There isn't enough space on this phone.",
  },
])('$cause fails with its reason and leaves no file', async ({ injectFault, message }) => {
  injectFault();

  await startDownload();

  await findStatusButton('Download failed');
  expect(screen.getByRole('button', { name: message })).toBeOnTheScreen();
  expect(listStoredFiles()).toEqual([]);
});

test('Retry completes a failed download', async () => {
  sendResponse = (response) => response.writeHead(503).end();
  await startDownload();
  fireEvent.press(await findStatusButton('Download failed'));
  sendResponse = sendAudio;

  await pressControl('Retry');

  expect(await findStatusButton('Downloaded')).toBeOnTheScreen();
});

test('leaving Wi-Fi stops a running download', async () => {
  await downloadFirstHalf();

  goOnline('cellular');

  await findStatusButton('Waiting for Wi-Fi');
  await waitFor(() => expect(listStoredFiles()).toEqual([]));
});

describe('on mobile data', () => {
  beforeEach(() => goOnline('cellular'));

  test('a download waits for Wi-Fi and then starts by itself', async () => {
    await startDownload();
    await pressControl('Wait for Wi-Fi');
    await findStatusButton('Waiting for Wi-Fi');
    expect(downloadCount).toBe(0);

    goOnline('wifi');

    expect(await findStatusButton('Downloaded')).toBeOnTheScreen();
  });

  test('"Download now" starts one download at once', async () => {
    await startDownload();

    await pressControl('Download now');

    expect(await findStatusButton('Downloaded')).toBeOnTheScreen();
  });

  test('a download starts without a question when the setting allows it', async () => {
    setStoredState(DATA_USAGE_STORE, { canDownloadOnMobileData: true });

    await startDownload();

    expect(await findStatusButton('Downloaded')).toBeOnTheScreen();
  });
});
