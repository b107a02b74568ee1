import { HttpsError } from 'firebase-functions/https';

import type { ServerContext } from '../serverContext';
import { getMediaName, getObjectKey, readMediaRecord } from './mediaRecords';

// A player requests the signed URL again for each seek, so it must last for a whole movie.
const DOWNLOAD_URL_LIFETIMES_SEC = { report: 30 * 60, content: 12 * 60 * 60 };

interface Viewer {
  id: string;
  isEditor: boolean;
}

/** Resolves to `undefined` unless the file is public, or `viewer` is its owner or an editor. */
export async function findDownloadUrl(
  context: ServerContext,
  mediaName: string,
  viewer?: Viewer,
): Promise<string | undefined> {
  const record = await readMediaRecord(context, mediaName);
  if (!record || record.stage === 'deleted') return undefined;

  const isPrivileged = viewer && (viewer.isEditor || viewer.id === record.ownerId);
  if (record.stage !== 'public' && !isPrivileged) return undefined;
  return context.mediaStorage.signDownloadUrl(
    getObjectKey(record.stage, record.id),
    DOWNLOAD_URL_LIFETIMES_SEC[record.purpose],
  );
}

export async function signMediaDownload(
  context: ServerContext,
  { mediaUrl }: { mediaUrl: string },
  viewer: Viewer,
): Promise<{ downloadUrl: string }> {
  const downloadUrl = await findDownloadUrl(context, getMediaName(mediaUrl), viewer);
  if (!downloadUrl) throw new HttpsError('not-found', 'mediaUrl names no file the caller may read');
  return { downloadUrl };
}
