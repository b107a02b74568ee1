export interface MediaFile {
  /** Identifies the upload to `MediaStore.cancel`. */
  id: string;
  uri: string;
  contentType: string;
  byteCount: number;
  /** `content` uploads are for editors and do not count towards the report quota. */
  purpose: 'report' | 'content';
}

export interface MediaStore {
  /** `onProgress` receives a fraction from 0 to 1. */
  upload(file: MediaFile, onProgress: (fraction: number) => void): Promise<{ url: string }>;
  cancel(id: string): void;
}
