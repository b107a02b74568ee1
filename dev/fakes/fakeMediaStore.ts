import type { Functions } from 'firebase/functions';

import { UploadCancelledError, type MediaStore } from '@/lib/media/mediaStore';
import { createSignedUrlMediaStore } from '@/lib/media/signedUrlMediaStore';

const STEP_DELAY_MS = 40;
const PROGRESS_STEPS = [0.2, 0.4, 0.6];

interface FakeMediaStore extends MediaStore {
  /** `failing` rejects each upload at 60%, and `paused` holds it there until the mode changes. */
  mode: 'working' | 'failing' | 'paused';
}

/** Shows progress for a short delay, then stores the file on the local media server. */
export function createFakeMediaStore(functions: Functions): FakeMediaStore {
  const localStore = createSignedUrlMediaStore(functions);
  const cancelledIds = new Set<string>();

  async function waitForStep(id: string) {
    await new Promise((resolve) => setTimeout(resolve, STEP_DELAY_MS));
    if (cancelledIds.has(id)) throw new UploadCancelledError(`Upload ${id} was cancelled`);
  }

  const store: FakeMediaStore = {
    mode: 'working',

    async upload(file, onProgress) {
      cancelledIds.delete(file.id);
      for (const fraction of PROGRESS_STEPS) {
        await waitForStep(file.id);
        onProgress(fraction);
      }
      while (store.mode === 'paused') await waitForStep(file.id);
      if (store.mode === 'failing') throw new Error('The fake media store has mode "failing"');
      return localStore.upload(file, (fraction) =>
        onProgress(Math.max(fraction, ...PROGRESS_STEPS)),
      );
    },

    cancel(id) {
      cancelledIds.add(id);
      localStore.cancel(id);
    },
  };
  return store;
}
