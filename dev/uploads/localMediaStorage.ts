import type { MediaStorage } from '@/functions/src/media/mediaStorage';

export function createLocalMediaStorage(mediaOrigin: string): MediaStorage {
  return { mediaOrigin };
}
