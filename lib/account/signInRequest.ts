import { createStore } from 'zustand/vanilla';

import type { MemberSession, Session } from './session';

export type MemberAction = (member: MemberSession) => unknown;

interface SignInRequestState {
  /** What the user was doing when the app asked them to sign in. */
  pendingAction?: MemberAction;
  isPromptOpen: boolean;
}

/** Rendered by `SignInPrompt` in the root layout. */
export const signInRequestStore = createStore<SignInRequestState>(() => ({ isPromptOpen: false }));

export function requestSignIn(pendingAction: MemberAction): void {
  signInRequestStore.setState({ pendingAction, isPromptOpen: true });
}

/** Keeps the pending action, which the sign-in screen settles when it closes. */
export function hideSignInPrompt(): void {
  signInRequestStore.setState({ isPromptOpen: false });
}

export function cancelSignInRequest(): void {
  signInRequestStore.setState({ pendingAction: undefined, isPromptOpen: false });
}

/** Runs the pending action if `session` is a member's, and drops it otherwise. */
export function settleSignInRequest(session: Session): void {
  const { pendingAction } = signInRequestStore.getState();
  cancelSignInRequest();
  if (session.status === 'member') pendingAction?.(session);
}
