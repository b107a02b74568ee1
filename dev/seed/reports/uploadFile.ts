import { randomUUID } from 'node:crypto';

import type { UploadRequest } from '@/domain/media/contracts';
import { signMediaUpload } from '@/functions/src/media/signMediaUpload';
import type { ServerContext } from '@/functions/src/serverContext';

/** Uploads `bytes` as the app would, and resolves to their `mediaUrl`. */
export async function uploadFile(
  context: ServerContext,
  owner: { id: string },
  { purpose, contentType }: Pick<UploadRequest, 'purpose' | 'contentType'>,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<string> {
  const request = { purpose, contentType, uploadId: randomUUID(), byteCount: bytes.length };
  const { mediaUrl, uploadUrl } = await signMediaUpload(context, request, owner);
  if (!uploadUrl) return mediaUrl;

  const response = await fetch(uploadUrl, {
    method: 'PUT',
    headers: { 'Content-Type': contentType, Connection: 'close' },
    body: bytes,
  });
  if (!response.ok) throw new Error(`The upload returned status ${response.status}`);
  return mediaUrl;
}
