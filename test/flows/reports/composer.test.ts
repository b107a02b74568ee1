import { screen, waitFor } from '@testing-library/react-native';

import { getDocumentFile } from '@/lib/media/documentFiles';
import { DraftRepository } from '@/lib/reports/draftRepository';
import { DRAFTS_STORE } from '@/lib/reports/drafts';
import { DeviceStorage } from '@/lib/storage/deviceStorage';
import { launchApp, pressControl, restartApp, typeText } from '@/test/support/app';
import { createMember } from '@/test/support/backend';
import {
  getStoredByteCount,
  setStorageCapacity,
  storedTexts,
} from '@/test/support/fakes/asyncStorage';
import { listStoredFiles } from '@/test/support/fakes/fileSystem';
import {
  hasPendingPickerResult,
  interruptNextPicker,
  setPickedPhoto,
  setPickedVideo,
} from '@/test/support/fakes/imagePicker';
import { denyPermission, permissionRequests } from '@/test/support/fakes/permissions';
import { submitSignIn } from '@/test/support/fixtures/account';
import { readMediaFixture, TAGGED_LOCATION } from '@/test/support/fixtures/mediaFiles';
import {
  attachPhoto,
  pickFromLibrary,
  REPORT_TITLE,
  startReport,
  submitDraft,
  waitForAttachment,
} from '@/test/support/fixtures/reportComposer';
import { downloadMedia } from '@/test/support/fixtures/reports';
import { goOffline } from '@/test/support/network';

async function submitAndDownloadMedia() {
  return downloadMedia((await submitDraft()).mediaUrl);
}

test('a guest signs in from Community and reaches the composer', async () => {
  await launchApp('/community');
  await pressControl('Send news from your church');
  await pressControl('Sign in');

  await submitSignIn(await createMember());

  expect(await screen.findByText('You can send 5 more reports today')).toBeOnTheScreen();
});

test('a report arrives with its texts and without the name', async () => {
  await startReport();
  await typeText('What happened?', 'We carried in 400 books. ');
  await typeText('Church or town', 'Minya');
  await attachPhoto();

  expect(await submitDraft()).toMatchObject({
    title: REPORT_TITLE,
    body: 'We carried in 400 books.',
    place: 'Minya',
    isNameShown: false,
  });
});

test('the switch shows the name', async () => {
  await startReport();
  await attachPhoto();

  await pressControl(/Show my name/, 'switch');

  expect(await submitDraft()).toMatchObject({ isNameShown: true });
});

test('Submit names a short title and missing media', async () => {
  await startReport();
  await typeText('Title', 'Bell');

  await pressControl('Submit');

  expect(await screen.findByText('Use at least 5 characters.')).toBeOnTheScreen();
  expect(await screen.findByText('Add a photo, a video or an audio recording.')).toBeOnTheScreen();
});

describe('saving', () => {
  test('typed text survives a restart', async () => {
    await startReport();

    await restartApp('/reports/new');

    expect(await screen.findByDisplayValue(REPORT_TITLE)).toBeOnTheScreen();
  });

  test('starting another report keeps the unfinished one', async () => {
    await startReport();
    await restartApp('/reports/new');
    await pressControl('Start another');
    await typeText('Title', 'A second report');

    await restartApp('/reports/mine');

    expect(await screen.findByText('A second report')).toBeOnTheScreen();
    expect(screen.getByText(REPORT_TITLE)).toBeOnTheScreen();
  });

  test('a full cache does not stop a draft from saving', async () => {
    storedTexts.set('query:["sermons"]', `1\n${'x'.repeat(5000)}`);
    await startReport();
    goOffline();
    setStorageCapacity(getStoredByteCount());

    await typeText('Church or town', 'Minya');

    await waitFor(() => expect(storedTexts.get('store:reportDrafts')).toContain('Minya'));
  });

  test('a draft that cannot be saved says so', async () => {
    await startReport();
    goOffline();
    setStorageCapacity(0);

    await typeText('Church or town', 'Minya');

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('a photo picked after the session has ended leaves no draft or file', async () => {
    const drafts = new DraftRepository(new DeviceStorage(new Map()).getStore(DRAFTS_STORE));
    const fileName = 'reports/photo.jpg';

    await drafts.attachPickedMedia({ id: 'draft', userId: 'mariam' }, async () => {
      await drafts.deleteAllDrafts();
      getDocumentFile(fileName).create({ intermediates: true });
      return { type: 'photo', fileName, byteCount: 0, uploadId: 'upload' };
    });

    expect(drafts.listDrafts('mariam')).toEqual([]);
    expect(getDocumentFile(fileName).exists).toBe(false);
  });

  test('a photo is recovered when Android ends the app behind the camera', async () => {
    await startReport();
    setPickedPhoto();
    interruptNextPicker();
    await pressControl('Photo');
    await pressControl('Take a photo');
    await waitFor(() => expect(hasPendingPickerResult()).toBe(true));

    await restartApp('/reports/new');
    await waitForAttachment();

    expect(await submitDraft()).toMatchObject({ title: REPORT_TITLE, mediaType: 'photo' });
  });
});

describe('permissions', () => {
  test('the composer and the library ask for none', async () => {
    await startReport();

    await attachPhoto();

    expect(permissionRequests).toEqual([]);
  });

  test('denying the camera at its prompt explains why it is needed', async () => {
    await startReport();
    await pressControl('Video');
    denyPermission('camera');

    await pressControl('Record a video');

    expect(await screen.findByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
    expect(permissionRequests).toEqual(['camera']);
  });
});

describe('photos and videos', () => {
  test.each([
    ['large', { width: 3024, height: 4032 }, { width: 1536, height: 2048 }],
    ['small', { width: 640, height: 480 }, { width: 640, height: 480 }],
  ])(
    'a %s photo arrives without EXIF and at most 2048 px long',
    async (_size, picked, expected) => {
      await startReport();

      await attachPhoto(picked);

      expect(JSON.parse(await submitAndDownloadMedia())).toEqual(expected);
    },
  );

  test('a tagged video of 3 minutes arrives without its location', async () => {
    const bytes = readMediaFixture('apple.mov');
    await startReport();
    setPickedVideo({ bytes, durationSec: 180.04 });
    await pickFromLibrary('Video');
    await waitForAttachment();

    const uploadedBytes = await submitAndDownloadMedia();

    expect(uploadedBytes).toHaveLength(bytes.length);
    expect(uploadedBytes.includes(TAGGED_LOCATION)).toBe(false);
  });

  test.each([
    ['over 3 minutes', { durationSec: 181 }, /longer than 3 minutes/],
    ['over 100 MB', { byteCount: 100_000_001 }, /larger than 100 MB/],
    ['that cannot be parsed', { bytes: Buffer.from('not a video') }, /can't remove the location/],
  ])('a video %s is refused and the text is kept', async (_description, video, expectedMessage) => {
    await startReport();
    setPickedVideo(video);

    await pickFromLibrary('Video');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(REPORT_TITLE)).toBeOnTheScreen();
    expect(listStoredFiles()).toEqual([]);
  });

  test('the attached photo opens at full size', async () => {
    await startReport();
    await attachPhoto();

    await pressControl(/Check your photo/);

    expect(await screen.findByLabelText('Photo of the report')).toBeOnTheScreen();
  });

  test('replacing a photo with a video leaves only the stripped video on the phone', async () => {
    await startReport();
    await attachPhoto();
    setPickedVideo();

    await pressControl('Video');
    await pressControl('Replace');
    await pressControl('Choose from library');
    await waitForAttachment();

    expect(listStoredFiles()).toEqual([expect.stringMatching(/^document\/reports\/.+\.mp4$/)]);
  });
});
