import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerControllerQualityType,
  VideoExportPreset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { MAX_MEDIA_DURATION_SEC } from '@/domain/reports/mediaLimits';

import { deletePickerCache } from './draftFiles';
import type { DraftMedia } from './drafts';
import { preparePhoto, prepareVideo } from './prepareMedia';

export type PickedMediaType = 'photo' | 'video';
export type MediaSource = 'camera' | 'library';

const PICKER_OPTIONS: Record<PickedMediaType, ImagePickerOptions> = {
  photo: { mediaTypes: 'images' },
  video: {
    mediaTypes: 'videos',
    videoMaxDuration: MAX_MEDIA_DURATION_SEC,
    // On iOS these give H.264, which every browser plays, at a size that suits a weak connection.
    videoQuality: UIImagePickerControllerQualityType.VGA640x480,
    videoExportPreset: VideoExportPreset.H264_640x480,
  },
};

async function prepareResult({ assets }: ImagePickerResult): Promise<DraftMedia | undefined> {
  const asset = assets?.[0];
  if (!asset) return undefined;
  try {
    return asset.type === 'video'
      ? await prepareVideo(asset.uri, (asset.duration ?? 0) / 1000)
      : await preparePhoto(asset.uri);
  } finally {
    deletePickerCache();
  }
}

/** Resolves to a file that is safe to send, or to `undefined` when the user cancels. */
export async function pickMedia(
  type: PickedMediaType,
  source: MediaSource,
): Promise<DraftMedia | undefined> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return prepareResult(await launchPicker(PICKER_OPTIONS[type]));
}

/** The result of a picker that was open when Android ended the app. */
export async function recoverPickedMedia(): Promise<DraftMedia | undefined> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? prepareResult(result) : undefined;
}
