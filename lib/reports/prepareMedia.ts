import { randomUUID } from 'expo-crypto';
import { FileMode, type File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { Mp4ParseError, type RandomAccessFile } from '@/domain/media/mp4/boxes';
import { readMp4DurationSec } from '@/domain/media/mp4/duration';
import { stripMp4Metadata } from '@/domain/media/mp4/stripMp4Metadata';
import {
  getPhotoResize,
  MAX_MEDIA_DURATION_SEC,
  MAX_REPORT_MEDIA_BYTES,
  type MediaType,
} from '@/domain/reports/mediaLimits';

import { getDocumentFile, moveToDocuments } from '../media/documentFiles';
import type { VoiceRecording } from '../media/voiceRecording';
import { deleteDraftFile, DRAFT_DIRECTORY_NAME } from './draftFiles';
import type { DraftMedia } from './drafts';

const JPEG_QUALITY = 0.8;

class MediaLimitError extends RangeError {
  constructor(
    readonly reason: 'tooLong' | 'tooLarge',
    message: string,
  ) {
    super(message);
  }
}

export type MediaErrorReason = MediaLimitError['reason'] | 'unsupported' | 'failed';

export function getMediaErrorReason(error: unknown): MediaErrorReason {
  if (error instanceof MediaLimitError) return error.reason;
  return error instanceof Mp4ParseError ? 'unsupported' : 'failed';
}

function describeFile(type: MediaType, fileName: string): DraftMedia {
  return { type, fileName, byteCount: getDocumentFile(fileName).size, uploadId: randomUUID() };
}

function assertWithinLimits(durationSec: number, byteCount: number): void {
  if (durationSec > MAX_MEDIA_DURATION_SEC) {
    const message = `durationSec must be at most ${MAX_MEDIA_DURATION_SEC}, received ${durationSec}`;
    throw new MediaLimitError('tooLong', message);
  }
  if (byteCount > MAX_REPORT_MEDIA_BYTES) {
    const message = `byteCount must be at most ${MAX_REPORT_MEDIA_BYTES}, received ${byteCount}`;
    throw new MediaLimitError('tooLarge', message);
  }
}

function editFile<Result>(file: File, edit: (file: RandomAccessFile) => Result): Result {
  const handle = file.open(FileMode.ReadWrite);
  try {
    return edit({
      size: file.size,
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      write(offset, bytes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
    });
  } finally {
    handle.close();
  }
}

/** Checks the limits of a stored video or recording and strips it. A refused file is deleted. */
function prepareMp4(type: MediaType, fileName: string, reportedDurationSec: number): DraftMedia {
  try {
    return editFile(getDocumentFile(fileName), (file) => {
      // Rounding accepts a recording that the limit stopped a few frames late.
      const durationSec = Math.round(Math.max(reportedDurationSec, readMp4DurationSec(file)));
      assertWithinLimits(durationSec, file.size);
      stripMp4Metadata(file);
      return { ...describeFile(type, fileName), durationSec };
    });
  } catch (error) {
    deleteDraftFile(fileName);
    throw error;
  }
}

/** Encodes every photo again, small ones too, because only that removes its EXIF. */
export async function preparePhoto(uri: string): Promise<DraftMedia> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be 0, so the decoded image is measured instead.
  const original = await context.renderAsync();
  const resize = getPhotoResize(original);
  const image = resize ? await context.resize(resize).renderAsync() : original;
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of new Set([context, original, image])) nativeObject.release();

  return describeFile('photo', await moveToDocuments(result.uri, DRAFT_DIRECTORY_NAME, 'jpg'));
}

/** `uri` is the picker's copy, so the video in the user's library is not changed. */
export async function prepareVideo(uri: string, durationSec: number): Promise<DraftMedia> {
  return prepareMp4('video', await moveToDocuments(uri, DRAFT_DIRECTORY_NAME, 'mp4'), durationSec);
}

export function prepareRecording({ fileName, durationSec, levels }: VoiceRecording): DraftMedia {
  return { ...prepareMp4('audio', fileName, durationSec), levels };
}
