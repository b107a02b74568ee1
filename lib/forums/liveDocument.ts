import { onSnapshot, type DocumentReference, type DocumentSnapshot } from 'firebase/firestore';
import type * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { parseDocument } from '@/domain/documents';

import { getErrorCode } from '../errors';
import { listenWithWatchdog } from './listenerWatchdog';
import type { LiveSource, LiveState } from './liveSource';

/** `data` is `null` for a document that is missing or that the rules withhold. */
export function createLiveDocument<Item>(
  reference: DocumentReference,
  schema: z.ZodType<Item>,
): LiveSource<LiveState<Item | null>> {
  const store = createStore<LiveState<Item | null>>(() => ({
    data: undefined,
    failureReason: null,
  }));
  const setData = (data: Item | null) => store.setState({ data, failureReason: null });
  let unsubscribe: (() => void) | undefined;

  return {
    store,
    startListening() {
      store.setState({ failureReason: null });
      unsubscribe = listenWithWatchdog<DocumentSnapshot>(
        (observer) => onSnapshot(reference, { includeMetadataChanges: true }, observer),
        {
          next: (snapshot) => setData(parseDocument(snapshot, schema) ?? null),
          error(error) {
            if (getErrorCode(error) === 'permission-denied') setData(null);
            else store.setState({ failureReason: error });
          },
        },
      );
    },
    stopListening: () => unsubscribe?.(),
  };
}
