import { Directory, Paths } from 'expo-file-system';

import { deleteIfExists, getDocumentFile } from '../media/documentFiles';

export const DRAFT_DIRECTORY_NAME = 'reports';

// The cache directories of expo-image-picker, expo-image-manipulator and expo-audio.
const PICKER_CACHE_NAME = 'ImagePicker';
const CAPTURE_CACHE_NAMES = [PICKER_CACHE_NAME, 'ImageManipulator', 'Audio', 'ExpoAudio'];

export function deleteDraftFile(fileName: string): void {
  deleteIfExists(getDocumentFile(fileName));
}

/** Besides its result the picker keeps the camera's original, which still holds the location. */
export function deletePickerCache(): void {
  deleteIfExists(new Directory(Paths.cache, PICKER_CACHE_NAME));
}

/** Includes the files that no draft names because the app was ended while it prepared them. */
export function deleteAllDraftFiles(): void {
  deleteIfExists(new Directory(Paths.document, DRAFT_DIRECTORY_NAME));
  for (const name of CAPTURE_CACHE_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
