import { useCallback } from 'react';

import { useSessionMonitor } from '@/contexts/SessionContext';
import { requestSignIn, type MemberAction } from '@/lib/account/signInRequest';

/** Returns a function that runs `action` for a member, or after a guest has signed in. */
export function useRequireMember(): (action: MemberAction) => void {
  const { store } = useSessionMonitor();
  return useCallback(
    (action) => {
      const session = store.getState();
      if (session.status === 'member') action(session);
      else requestSignIn(action);
    },
    [store],
  );
}
