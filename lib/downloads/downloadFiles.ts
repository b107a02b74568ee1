import { Directory, File, FileMode, Paths, type DownloadProgress } from 'expo-file-system';

import { deleteIfExists } from '@/lib/media/documentFiles';
import { getItemKey } from '@/lib/playback/audioItem';

import type { DownloadFailure, DownloadItem, DownloadRecord } from './downloadRecords';
import { detectExtension, HEADER_BYTE_COUNT } from './fileFormat';

export const DOWNLOADS_DIRECTORY_NAME = 'downloads';

// Both platforms report an HTTP error only in the message.
const HTTP_ERROR_PATTERN = /response has status/;
const FULL_DISK_PATTERN = /ENOSPC|No space left/;

class InvalidContentError extends Error {}

interface TransferOptions {
  signal: AbortSignal;
  onProgress(progress: DownloadProgress): void;
}

type TransferResult =
  | { status: 'completed'; fileName: string; byteCount: number }
  | { status: 'failed'; failure: DownloadFailure };

/** One transfer runs at a time, so the next one overwrites what a killed app left here. */
function getPartialFile(): File {
  return new File(Paths.cache, 'download.partial');
}

function getDownloadsDirectory(): Directory {
  return new Directory(Paths.document, DOWNLOADS_DIRECTORY_NAME);
}

function getDownloadedFile(fileName: string): File {
  return new File(getDownloadsDirectory(), fileName);
}

export function hasDownloadedFile(fileName: string): boolean {
  return getDownloadedFile(fileName).exists;
}

export function deleteDownloadedFile(fileName: string): void {
  deleteIfExists(getDownloadedFile(fileName));
}

/** Deletes files whose record was cancelled, lost with corrupt storage or never written. */
export function deleteUnlistedFiles(records: DownloadRecord[]): void {
  const fileNames = new Set(records.map((record) => record.fileName));
  for (const file of getDownloadsDirectory().list()) {
    if (!fileNames.has(file.name)) file.delete();
  }
}

export function deletePartialFile(): void {
  deleteIfExists(getPartialFile());
}

function readHeader(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(HEADER_BYTE_COUNT, file.size));
  } finally {
    handle.close();
  }
}

async function storeFile(file: File, item: DownloadItem): Promise<TransferResult> {
  const extension = detectExtension(readHeader(file), item.kind === 'hymnMap' ? 'map' : 'audio');
  if (!extension) throw new InvalidContentError(`The body of ${item.url} is not a ${item.kind}`);

  const fileName = `${getItemKey(item)}.${extension}`;
  const byteCount = file.size;
  getDownloadsDirectory().create({ idempotent: true });
  await file.move(getDownloadedFile(fileName), { overwrite: true });
  return { status: 'completed', fileName, byteCount };
}

function classifyFailure(error: unknown, remainingByteCount: number): DownloadFailure {
  if (error instanceof InvalidContentError) return 'invalidContent';
  if (HTTP_ERROR_PATTERN.test(String(error))) return 'refused';
  // iOS localizes its messages, so the free space is checked as well.
  const isDiskFull =
    FULL_DISK_PATTERN.test(String(error)) || Paths.availableDiskSpace < remainingByteCount;
  return isDiskFull ? 'storage' : 'connection';
}

/** Only a complete file of the expected type reaches the downloads directory. */
export async function transferFile(
  item: DownloadItem,
  { signal, onProgress }: TransferOptions,
): Promise<TransferResult> {
  let totalByteCount = 0;
  try {
    const file = await File.downloadFileAsync(item.url, getPartialFile(), {
      idempotent: true,
      signal,
      onProgress: (progress) => {
        totalByteCount = progress.totalBytes;
        onProgress(progress);
      },
    });
    return await storeFile(file, item);
  } catch (error) {
    const remainingByteCount = totalByteCount - getPartialFile().size;
    return { status: 'failed', failure: classifyFailure(error, remainingByteCount) };
  } finally {
    deletePartialFile();
  }
}
