import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from '@/components/navigation';
import { useSession, useSessionMonitor } from '@/contexts/SessionContext';
import { settleSignInRequest } from '@/lib/account/signInRequest';

/** Closes the sign-in screen for a member, then continues the action that asked for sign-in. */
export function useReturnAfterSignIn(): void {
  const { store } = useSessionMonitor();
  const { status } = useSession();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (status === 'member' && isFocused) goBack();
  }, [status, isFocused]);

  // The action may navigate, so it waits until this screen has left the stack.
  useEffect(() => () => settleSignInRequest(store.getState()), [store]);
}
