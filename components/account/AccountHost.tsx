import { useEffect } from 'react';

import { DiscussionDraftsHost } from '@/components/forums/DiscussionDraftsHost';
import { PushBanner } from '@/components/push/PushBanner';
import { useSession, useSessionMonitor } from '@/contexts/SessionContext';
import { useProfileSync } from '@/hooks/account/useProfileSync';
import { usePushRegistration } from '@/hooks/push/usePushRegistration';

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
  usePushRegistration();

  return (
    <>
      <DiscussionDraftsHost />
      <PushBanner />
      <SignInPrompt />
      {needsProfile && <ProfileCompletionSheet />}
    </>
  );
}
