import type { MediaStorage } from '@/functions/src/media/mediaStorage';

import { computeSignature, type SignedRequest } from './requestSignature';

const SERVER_REQUEST_LIFETIME_SEC = 24 * 60 * 60;

type StorageRequest = Omit<SignedRequest, 'expiresAtMs'>;

/** Stands in for the S3 bucket. The objects are held by `createUploadRouter` at `mediaOrigin`. */
export function createLocalMediaStorage(mediaOrigin: string): MediaStorage {
  function signUrl(request: StorageRequest, lifetimeSec: number): string {
    const expiresAtMs = Date.now() + lifetimeSec * 1000;
    const query = new URLSearchParams({
      expiresAtMs: String(expiresAtMs),
      signature: computeSignature({ ...request, expiresAtMs }),
      ...(request.sourceKey && { sourceKey: request.sourceKey }),
    });
    return `${mediaOrigin}/uploads/${request.key}?${query}`;
  }

  async function sendRequest(request: StorageRequest, allowedErrorStatus?: number) {
    const { method, key } = request;
    const response = await fetch(signUrl(request, SERVER_REQUEST_LIFETIME_SEC), {
      method,
      headers: { Connection: 'close' },
    });
    if (response.ok || response.status === allowedErrorStatus) return response;
    throw new Error(`${method} ${key} returned status ${response.status}`);
  }

  return {
    signUploadUrl: async (key, { contentType, byteCount }, lifetimeSec) =>
      signUrl({ method: 'PUT', key, contentType, byteCount }, lifetimeSec),

    signDownloadUrl: async (key, lifetimeSec) => signUrl({ method: 'GET', key }, lifetimeSec),

    async getObjectSize(key) {
      const response = await sendRequest({ method: 'HEAD', key }, 404);
      return response.ok ? Number(response.headers.get('Content-Length')) : undefined;
    },

    async copyObject(sourceKey, key) {
      await sendRequest({ method: 'POST', key, sourceKey });
    },

    async deleteObject(key) {
      await sendRequest({ method: 'DELETE', key });
    },
  };
}
