import { useEffect } from 'react';

import { useSession, useSessionMonitor } from '@/contexts/SessionContext';
import { useProfileSync } from '@/hooks/account/useProfileSync';

import { ProfileCompletionSheet } from './ProfileCompletionSheet';
import { SignInPrompt } from './SignInPrompt';

/** The account's work and sheets that belong to no screen. */
export function AccountHost() {
  const monitor = useSessionMonitor();
  const { needsProfile } = useSession();

  // A session can end at launch. Starting with the root layout ensures that the hosts beside this
  // one have added their sign-out tasks by then.
  useEffect(() => monitor.startMonitoring(), [monitor]);
  useProfileSync();

  return (
    <>
      <SignInPrompt />
      {needsProfile && <ProfileCompletionSheet />}
    </>
  );
}
