import type { Functions } from 'firebase/functions';

import { createSignedUrlMediaStore } from '@/lib/media/signedUrlMediaStore';

export function createFakeMediaStore(functions: Functions) {
  return createSignedUrlMediaStore(functions);
}
