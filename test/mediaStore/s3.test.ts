import { randomBytes } from 'node:crypto';

import * as z from 'zod';

import { createS3MediaStorage } from '@/functions/src/media/s3MediaStorage';
import { isConnectionError } from '@/lib/errors';
import { callFunction } from '@/lib/firebase/callFunction';
import { UploadCancelledError } from '@/lib/media/mediaStore';
import { createSignedUrlMediaStore } from '@/lib/media/signedUrlMediaStore';
import { writeCacheFile } from '@/test/support/fakes/fileSystem';
import { resetFakes } from '@/test/support/fakes/reset';
import { describeMediaStorage } from '@/test/support/mediaStorageContract';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../support/fakes/fileSystem').fileSystemModule,
);
jest.mock('@react-native-community/netinfo', () => ({}));
// These tests need no emulator, so the callable's answer is signed here.
jest.mock('@/lib/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('firebase/firestore', () => ({}));

const environmentSchema = z.object({
  S3_ENDPOINT: z.url(),
  S3_REGION: z.string(),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});
const { data: environment, error } = environmentSchema.safeParse(process.env);
if (error) throw new Error(`Set the address of an existing bucket.\n${z.prettifyError(error)}`);

const storage = createS3MediaStorage({
  endpoint: environment.S3_ENDPOINT,
  region: environment.S3_REGION,
  bucket: environment.S3_BUCKET,
  accessKeyId: environment.S3_ACCESS_KEY_ID,
  secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
});

describeMediaStorage('the S3 bucket', storage);

describe("the app's MediaStore", () => {
  const MEDIA_URL = 'https://naqous.example/media/video.mp4';
  const VIDEO_BYTES = randomBytes(12_000_000);
  const mediaStore = createSignedUrlMediaStore();
  let file;
  let key;

  beforeEach(async () => {
    file = {
      id: crypto.randomUUID(),
      uri: writeCacheFile('video.mp4', VIDEO_BYTES),
      contentType: 'video/mp4',
      byteCount: VIDEO_BYTES.length,
      purpose: 'report',
    };
    key = `incoming/${file.id}.mp4`;
    const uploadUrl = await storage.signUploadUrl(key, file, 60);
    callFunction.mockResolvedValue({ mediaUrl: MEDIA_URL, uploadUrl });
  });
  afterEach(() => Promise.all([storage.deleteObject(key), resetFakes()]));

  test('a file arrives unchanged', async () => {
    await expect(mediaStore.upload(file, () => {})).resolves.toEqual({ url: MEDIA_URL });

    const response = await fetch(await storage.signDownloadUrl(key, 60));
    expect(Buffer.from(await response.arrayBuffer()).equals(VIDEO_BYTES)).toBe(true);
  });

  test('progress ends at 1', async () => {
    const onProgress = jest.fn();

    await mediaStore.upload(file, onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('a cancelled upload stores nothing', async () => {
    const upload = mediaStore.upload(file, () => {});

    setImmediate(() => mediaStore.cancel(file.id));

    await expect(upload).rejects.toThrow(UploadCancelledError);
    expect(await storage.getObjectSize(key)).toBeUndefined();
  });

  test('a refusal by the bucket is an error, but not a connection error', async () => {
    const otherFile = { ...file, uri: writeCacheFile('other.mp4', 'other bytes') };

    const refusal = await mediaStore.upload(otherFile, () => {}).catch((cause) => cause);

    expect(refusal.message).toContain('status 403');
    expect(isConnectionError(refusal)).toBe(false);
  });
});
