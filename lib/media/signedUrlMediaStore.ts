import { File } from 'expo-file-system';
import type { Functions } from 'firebase/functions';

import { signMediaUploadContract } from '@/domain/media/contracts';

import { callFunction } from '../firebase/callFunction';
import { OfflineError } from '../network';
import {
  FileMissingError,
  UploadCancelledError,
  type MediaFile,
  type MediaStore,
} from './mediaStore';
import { startStallTimer } from './stallTimer';

async function putFile(
  file: MediaFile,
  uploadUrl: string,
  controller: AbortController,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const source = new File(file.uri);
  if (!source.exists) throw new FileMissingError(`The file of upload ${file.id} does not exist`);

  const stallTimer = startStallTimer(() => controller.abort());
  const { status } = await source
    .upload(uploadUrl, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': file.contentType },
      signal: controller.signal,
      onProgress: ({ bytesSent }) => {
        stallTimer.reset();
        onProgress(bytesSent / file.byteCount);
      },
    })
    .catch((cause) => {
      throw new OfflineError(`Upload ${file.id} ended without a response`, { cause });
    })
    .finally(stallTimer.stop);
  if (status < 200 || status > 299) throw new Error(`Upload ${file.id} returned status ${status}`);
}

/** Uploads each file straight to the bucket, through a URL that `signMediaUpload` signs for it. */
export function createSignedUrlMediaStore(functions: Functions): MediaStore {
  const cancellers = new Map<string, () => void>();

  async function transferFile(
    file: MediaFile,
    controller: AbortController,
    onProgress: (fraction: number) => void,
  ) {
    const { id: uploadId, purpose, contentType, byteCount } = file;
    const request = { uploadId, purpose, contentType, byteCount };
    const { mediaUrl, uploadUrl } = await callFunction(functions, signMediaUploadContract, request);
    if (uploadUrl) await putFile(file, uploadUrl, controller, onProgress);
    return { url: mediaUrl };
  }

  return {
    upload(file, onProgress) {
      const controller = new AbortController();
      const cancellation = new Promise<never>((_, reject) => {
        cancellers.set(file.id, () => {
          reject(new UploadCancelledError(`Upload ${file.id} was cancelled`));
          controller.abort();
        });
      });
      return Promise.race([transferFile(file, controller, onProgress), cancellation]).finally(() =>
        cancellers.delete(file.id),
      );
    },

    cancel: (id) => cancellers.get(id)?.(),
  };
}
