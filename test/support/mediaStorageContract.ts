import { waitUntil } from './waitUntil';

const PHOTO = { contentType: 'image/jpeg', byteCount: 5 };
const LIFETIME_SEC = 60;

export function putText(url, body, contentType = PHOTO.contentType) {
  return fetch(url, {
    method: 'PUT',
    headers: { 'Content-Type': contentType, Connection: 'close' },
    body,
  });
}

function fetchUrl(url, headers) {
  return fetch(url, { headers: { ...headers, Connection: 'close' } });
}

/** The tests that the S3 storage and its local stand-in must both pass. */
export function describeMediaStorage(title, storage) {
  describe(title, () => {
    let key;
    beforeEach(() => {
      key = `incoming/${crypto.randomUUID()}.jpg`;
    });
    afterEach(() => Promise.all([key, getCopyKey()].map(storage.deleteObject)));

    const getCopyKey = () => key.replace('incoming', 'public');
    const signUpload = () => storage.signUploadUrl(key, PHOTO, LIFETIME_SEC);
    const uploadPhoto = async () => putText(await signUpload(), 'photo');
    const downloadObject = async (objectKey, headers) =>
      fetchUrl(await storage.signDownloadUrl(objectKey, LIFETIME_SEC), headers);

    test('an uploaded object is read back with its type', async () => {
      await uploadPhoto();

      const response = await downloadObject(key);

      expect([response.headers.get('Content-Type'), await response.text()]).toEqual([
        'image/jpeg',
        'photo',
      ]);
    });

    test('a player can read a range', async () => {
      await uploadPhoto();

      expect(await (await downloadObject(key, { Range: 'bytes=1-3' })).text()).toBe('hot');
    });

    test.each([
      ['another type', 'photo', 'text/html'],
      ['more bytes', 'photograph', 'image/jpeg'],
      ['fewer bytes', 'ph', 'image/jpeg'],
    ])('an upload URL refuses %s', async (_description, body, contentType) => {
      const response = await putText(await signUpload(), body, contentType);

      expect([response.status, await storage.getObjectSize(key)]).toEqual([403, undefined]);
    });

    test('an upload URL refuses another key', async () => {
      const url = (await signUpload()).replace(key, getCopyKey());

      expect((await putText(url, 'photo')).status).toBe(403);
    });

    test('an upload URL expires', async () => {
      const url = await storage.signUploadUrl(key, PHOTO, 1);

      await waitUntil(async () => expect((await putText(url, 'photo')).status).toBe(403));
    });

    test('an object cannot be read without a signature', async () => {
      await uploadPhoto();
      const [unsignedUrl] = (await signUpload()).split('?');

      expect((await fetchUrl(unsignedUrl)).status).toBe(403);
    });

    test('a copy has the size of its source', async () => {
      await uploadPhoto();

      await storage.copyObject(key, getCopyKey(), PHOTO.contentType);

      expect(await storage.getObjectSize(getCopyKey())).toBe(5);
    });

    test('a copy does not tell when its source was uploaded', async () => {
      const getModificationTime = async (objectKey) =>
        Date.parse((await downloadObject(objectKey)).headers.get('Last-Modified'));
      await uploadPhoto();
      const uploadedAtMs = await getModificationTime(key);
      // The header has a resolution of one second.
      await waitUntil(() => expect(Date.now()).toBeGreaterThan(uploadedAtMs + 1100));

      await storage.copyObject(key, getCopyKey(), PHOTO.contentType);

      expect(await getModificationTime(getCopyKey())).toBeGreaterThan(uploadedAtMs);
    });

    test('deleting twice leaves no object', async () => {
      await uploadPhoto();

      await storage.deleteObject(key);
      await storage.deleteObject(key);

      expect(await storage.getObjectSize(key)).toBeUndefined();
    });
  });
}
