import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { getOrigin } from '@/dev/backend/address';
import { removeOrphanedMedia } from '@/functions/src/media/removeOrphanedMedia';
import {
  closeApp,
  launchApp,
  openRoute,
  pressControl,
  restartApp,
  typeText,
} from '@/test/support/app';
import { createMember, mediaOrigin } from '@/test/support/backend';
import { setAppState } from '@/test/support/fakes/appState';
import { setStorageCapacity, storedTexts } from '@/test/support/fakes/asyncStorage';
import { fileSystemModule, listStoredFiles } from '@/test/support/fakes/fileSystem';
import { uploadFile } from '@/test/support/fakes/fileTransfers';
import {
  attachPhoto,
  REPORT_TITLE,
  startReport,
  submitDraft,
  waitForDelivery,
} from '@/test/support/fixtures/reportComposer';
import { exhaustQuota, readReports } from '@/test/support/fixtures/reports';
import {
  goOffline,
  goOnline,
  proxiedAddress,
  proxy,
  waitForNetworkIdle,
} from '@/test/support/network';
import { serverContext } from '@/test/support/server';

const { Directory, File, Paths } = fileSystemModule;
const putFile = jest.spyOn(File.prototype, 'upload');

/** Sends the next upload through the proxy, and sets the proxy's mode before or after it. */
function setModesAroundUpload({ before = 'open', after }) {
  putFile.mockImplementationOnce(async function (url, options) {
    proxy.setMode(before);
    const result = await uploadFile(
      url.replace(mediaOrigin, getOrigin(proxiedAddress, 'media')),
      this,
      options,
    );
    if (after) proxy.setMode(after);
    return result;
  });
}

function waitForStoredReport() {
  return waitFor(async () => expect(await readReports()).toHaveLength(1));
}

async function killAndLaunchApp() {
  await closeApp();
  proxy.setMode('open');
  await launchApp('/reports/mine');
}

/** Submits the draft so that the server stores it while the app sees a failure. */
async function submitAndLoseResponse() {
  setModesAroundUpload({ after: 'responsesDropped' });
  await pressControl('Submit');
  await waitForStoredReport();
  proxy.setMode('cut');
  await screen.findByText('Draft, not sent');
}

let app;
beforeEach(async () => {
  app = await startReport();
  await attachPhoto();
});

test('a delivered report shows as submitted and leaves nothing on the phone', async () => {
  await submitDraft();

  expect(screen.getByText('Submitted')).toBeOnTheScreen();
  expect(listStoredFiles()).toEqual([]);
  expect([...storedTexts.values()].join()).not.toContain(REPORT_TITLE);
});

test('an upload shows its progress, and cancelling returns it to draft', async () => {
  app.mediaStore.mode = 'paused';
  await pressControl('Submit');
  await screen.findByText('60% of 0.1 MB');

  await pressControl('Cancel sending');
  app.mediaStore.mode = 'working';
  await waitForNetworkIdle();

  expect(screen.getByText('Draft')).toBeOnTheScreen();
  expect(putFile).not.toHaveBeenCalled();
});

test('a failed upload returns to draft, and Retry sends it', async () => {
  app.mediaStore.mode = 'failing';
  await pressControl('Submit');
  await screen.findByText('Draft, not sent');
  app.mediaStore.mode = 'working';

  await pressControl('Retry');

  expect(await waitForDelivery()).toHaveLength(1);
});

test('at the daily limit the file is not uploaded', async () => {
  await exhaustQuota(app.member);

  await pressControl('Submit');

  await screen.findByText('Draft, not sent');
  expect(putFile).not.toHaveBeenCalled();
});

test('a report is sent when storage is full', async () => {
  await waitForNetworkIdle();
  setStorageCapacity(0);
  await typeText('Church or town', 'Minya');
  await screen.findByText(/Couldn't save on this phone/);

  expect(await submitDraft()).toMatchObject({ place: 'Minya' });
  expect(screen.getByText('Submitted')).toBeOnTheScreen();
});

test('deleting a draft deletes its file', async () => {
  openRoute('/reports/mine');

  await pressControl('Delete draft');
  await pressControl('Delete');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  expect(listStoredFiles()).toEqual([]);
});

test('a draft whose file is gone asks for it again', async () => {
  new Directory(Paths.document, 'reports').delete();

  await pressControl('Submit');

  expect(await screen.findByText(/no longer on this phone/)).toBeOnTheScreen();
});

describe('without a connection', () => {
  test('a report submitted offline is sent when the connection returns, also after a restart', async () => {
    goOffline();
    await pressControl('Submit');
    await screen.findByText('It will be sent when the connection returns.');
    await restartApp('/reports/mine');

    goOnline();

    expect(await waitForDelivery()).toMatchObject([{ title: REPORT_TITLE }]);
  });

  test('a draft that was not submitted stays on the phone when the connection returns', async () => {
    goOffline();

    goOnline();
    await waitForNetworkIdle();

    expect(await readReports()).toEqual([]);
    expect(storedTexts.get('store:reportDrafts')).toContain('"isQueued":false');
  });

  test('a cut upload is sent when the app returns to the foreground', async () => {
    setModesAroundUpload({ before: 'cut' });
    await pressControl('Submit');
    await screen.findByText(/The connection dropped/);
    proxy.setMode('open');

    act(() => setAppState('active'));

    expect(await waitForDelivery()).toHaveLength(1);
  });

  test('an upload that the server has since deleted is repeated', async () => {
    setModesAroundUpload({ after: 'cut' });
    await pressControl('Submit');
    await screen.findByText('Draft, not sent');
    await removeOrphanedMedia(serverContext, addDays(new Date(), 8));

    await killAndLaunchApp();

    expect(await waitForDelivery()).toHaveLength(1);
    expect(putFile).toHaveBeenCalledTimes(2);
  });

  test('an edit of a report that had arrived unnoticed is kept, with a warning', async () => {
    await submitAndLoseResponse();
    await pressControl('Edit');
    await typeText('Title', 'The corrected title');
    proxy.setMode('open');

    await pressControl('Submit');

    expect(await screen.findByText(/had already arrived before you changed it/)).toBeOnTheScreen();
    expect(screen.getByText('The corrected title')).toBeOnTheScreen();
  });
});

describe('killing the app', () => {
  test('during a stalled upload submits once', async () => {
    setModesAroundUpload({ before: 'stalled' });
    await pressControl('Submit');
    await waitFor(() => expect(putFile).toHaveBeenCalled());

    await killAndLaunchApp();

    expect(await waitForDelivery()).toHaveLength(1);
  });

  test('after the file has arrived but before the app knows it does not repeat the upload', async () => {
    const arrival = new Promise((resolve) =>
      putFile.mockImplementationOnce(function (url, options) {
        resolve(uploadFile(url, this, options));
        return new Promise(() => {});
      }),
    );
    await pressControl('Submit');
    await arrival;

    await killAndLaunchApp();

    expect(await waitForDelivery()).toHaveLength(1);
    expect(putFile).toHaveBeenCalledTimes(1);
  });

  test('between the upload and the submission does not repeat the upload', async () => {
    setModesAroundUpload({ after: 'stalled' });
    await pressControl('Submit');
    await waitFor(() => expect(storedTexts.get('store:reportDrafts')).toContain('uploadedUrl'));

    await killAndLaunchApp();

    expect(await waitForDelivery()).toHaveLength(1);
    expect(putFile).toHaveBeenCalledTimes(1);
  });

  test('after the server has stored the report does not store it twice', async () => {
    setModesAroundUpload({ after: 'responsesDropped' });
    await pressControl('Submit');
    await waitForStoredReport();

    await killAndLaunchApp();

    expect(await waitForDelivery()).toHaveLength(1);
  });
});

describe('accounts', () => {
  test('signing out asks first, then leaves no draft or file on the phone', async () => {
    openRoute('/account');
    await pressControl('Sign out');

    await pressControl('Erase and sign out');

    await waitFor(() => expect(listStoredFiles()).toEqual([]));
    expect([...storedTexts.values()].join()).not.toContain(REPORT_TITLE);
  });

  test("another account neither sees nor sends the first one's queued report", async () => {
    app.mediaStore.mode = 'paused';
    await pressControl('Submit');
    await screen.findByText('Uploading');
    await closeApp();

    await launchApp('/reports/mine', { account: await createMember() });

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
    await waitForNetworkIdle();
    expect(await readReports()).toEqual([]);
  });
});
