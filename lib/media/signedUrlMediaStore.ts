import type { Functions } from 'firebase/functions';

import type { MediaStore } from './mediaStore';

export function createSignedUrlMediaStore(_functions: Functions): MediaStore {
  return { upload: () => Promise.reject(new Error('upload is not implemented')), cancel() {} };
}
