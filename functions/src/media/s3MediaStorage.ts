import type { MediaStorage } from './mediaStorage';

interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3MediaStorage(settings: S3Settings): MediaStorage {
  return settings;
}
