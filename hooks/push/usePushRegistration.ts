import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  type DocumentReference,
} from 'firebase/firestore';
import { useEffect, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSession, useSignOutTask } from '@/contexts/SessionContext';

/** Keeps this phone's push token under the member's profile while they are signed in. */
export function usePushRegistration(): void {
  const { firestore, pushService } = useServices();
  const { userId } = useSession();
  const tokenDocument = useRef<DocumentReference>(undefined);

  useEffect(() => {
    if (!userId) return;
    let isCurrentSession = true;

    async function registerDevice() {
      const token = await pushService.register();
      if (!token || !isCurrentSession) return;
      // A token may contain a slash, which a document id cannot.
      tokenDocument.current = doc(
        firestore,
        `users/${userId}/pushTokens/${encodeURIComponent(token)}`,
      );
      await setDoc(tokenDocument.current, { updatedAt: serverTimestamp() });
    }

    // The app works without push, and the next launch registers again.
    registerDevice().catch(() => {});
    return () => {
      isCurrentSession = false;
      tokenDocument.current = undefined;
    };
  }, [firestore, pushService, userId]);

  useSignOutTask({
    unregisterDevice: async () => tokenDocument.current && deleteDoc(tokenDocument.current),
  });
}
