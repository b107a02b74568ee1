export interface MediaFile {
  /** A random UUID. It identifies the upload to `MediaStore.cancel` and to a retry. */
  id: string;
  uri: string;
  contentType: string;
  byteCount: number;
  /** `content` uploads are for editors and do not count towards the report quota. */
  purpose: 'report' | 'content';
}

export class FileMissingError extends Error {}
export class UploadCancelledError extends Error {}

export interface MediaStore {
  /** `onProgress` receives a fraction from 0 to 1. */
  upload(file: MediaFile, onProgress: (fraction: number) => void): Promise<{ url: string }>;
  /** Makes the running upload of this `id` reject with `UploadCancelledError`. */
  cancel(id: string): void;
}
