import { truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { readMediaFixture, TAGGED_LOCATION } from '../fixtures/mediaFiles';
import { writeCacheFile } from './fileSystem';
import { assertPermissionGranted, getPermission, requestPermission } from './permissions';
import { registerReset } from './reset';

let createAsset;
let isInterrupted = false;
let hasPendingResult = false;

registerReset(() => {
  createAsset = undefined;
  isInterrupted = false;
  hasPendingResult = false;
});

/** A photo is a JSON file, which the fake image manipulator reads. */
export function setPickedPhoto({ width = 4032, height = 3024 } = {}) {
  const content = JSON.stringify({ width, height, exif: { location: TAGGED_LOCATION } });
  createAsset = () => ({ type: 'image', uri: writeCacheFile('ImagePicker/photo.jpg', content) });
}

/** `byteCount` extends the file with a box that has no content. */
export function setPickedVideo({
  bytes = readMediaFixture('android.mp4'),
  durationSec = 1,
  byteCount,
} = {}) {
  createAsset = () => {
    // As on Android, the camera's original stays in the cache beside the result.
    writeCacheFile('ImagePicker/original.mp4', bytes);
    const padding = Buffer.from(byteCount ? '\0\0\0\0free' : '');
    const uri = writeCacheFile('ImagePicker/video.mp4', Buffer.concat([bytes, padding]));
    if (byteCount) truncateSync(fileURLToPath(uri), byteCount);
    return { type: 'video', uri, duration: durationSec * 1000 };
  };
}

/** The next picker never returns, and its result waits for `getPendingResultAsync`. */
export function interruptNextPicker() {
  isInterrupted = true;
}

export function hasPendingPickerResult() {
  return hasPendingResult;
}

function createResult() {
  return { canceled: !createAsset, assets: createAsset ? [createAsset()] : null };
}

async function launchPicker() {
  if (!isInterrupted) return createResult();
  isInterrupted = false;
  hasPendingResult = true;
  return new Promise(() => {});
}

export const imagePickerModule = {
  PermissionStatus: { DENIED: 'denied' },
  UIImagePickerControllerQualityType: {},
  VideoExportPreset: {},
  getCameraPermissionsAsync: () => getPermission('camera'),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  launchCameraAsync: () => assertPermissionGranted('camera').then(launchPicker),
  launchImageLibraryAsync: launchPicker,
  async getPendingResultAsync() {
    if (!hasPendingResult) return null;
    hasPendingResult = false;
    return createResult();
  },
};
