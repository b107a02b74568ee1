import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Sheet, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useLocale } from '@/hooks/useLocale';
import {
  cancelSignInRequest,
  settleSignInRequest,
  signInRequestStore,
} from '@/lib/account/signInRequest';

import { SignInButtons } from './SignInButtons';

/** The sheet that `useRequireMember` opens for a guest. */
export function SignInPrompt() {
  const { t } = useLocale();
  const session = useSession();
  const isPromptOpen = useStore(signInRequestStore, (state) => state.isPromptOpen);

  // An action that was requested while a member's session was still loading needs no prompt.
  useEffect(() => {
    if (isPromptOpen && session.status === 'member') settleSignInRequest(session);
  }, [isPromptOpen, session]);

  useEffect(() => cancelSignInRequest, []);

  return (
    <Sheet
      isOpen={isPromptOpen && session.status === 'guest'}
      title={t('account.prompt.title')}
      onClose={cancelSignInRequest}
    >
      <Text color="textMuted">{t('account.prompt.message')}</Text>
      <SignInButtons />
    </Sheet>
  );
}
