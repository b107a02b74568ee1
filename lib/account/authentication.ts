import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
  type User as AuthUser,
} from 'firebase/auth';

import { createProfileContract, type NewProfile } from '@/domain/account/contracts';
import type { Credentials } from '@/domain/account/forms';
import type { Language } from '@/domain/fields';

import { getErrorCode, isConnectionError } from '../errors';
import { callFunction } from '../firebase/callFunction';
import { assertOnline } from '../network';
import type { FirebaseClients } from '../services';
import { raceWithTimeout } from '../timeout';

// The SDK's own timeout on a phone is 60 seconds.
const AUTH_TIMEOUT_MS = 15_000;

async function requestAuth<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  assertOnline();
  return raceWithTimeout(sendRequest(), AUTH_TIMEOUT_MS);
}

async function getSignedInUser(auth: Auth): Promise<AuthUser> {
  await requestAuth(() => auth.authStateReady());
  if (!auth.currentUser) throw new Error('auth.currentUser is null');
  return auth.currentUser;
}

export async function signIn(auth: Auth, { email, password }: Credentials): Promise<void> {
  await requestAuth(() => signInWithEmailAndPassword(auth, email, password));
}

export async function createAuthAccount(auth: Auth, credentials: Credentials): Promise<void> {
  const { email, password } = credentials;
  try {
    await requestAuth(() => createUserWithEmailAndPassword(auth, email, password));
  } catch (error) {
    if (getErrorCode(error) !== 'auth/email-already-in-use') throw error;
    // An earlier attempt may have created the account although its response never arrived.
    await signIn(auth, credentials).catch((signInError) => {
      throw isConnectionError(signInError) ? signInError : error;
    });
  }
}

export async function createProfile(clients: FirebaseClients, profile: NewProfile): Promise<void> {
  await callFunction(clients.functions, createProfileContract, profile);
  // The account works unverified, and the account screen can send the mail again.
  await sendVerificationMail(clients.auth, profile.lang).catch(() => {});
}

export async function sendVerificationMail(auth: Auth, language: Language): Promise<void> {
  const user = await getSignedInUser(auth);
  auth.languageCode = language;
  await requestAuth(() => sendEmailVerification(user));
}

export async function fetchIsEmailVerified(auth: Auth): Promise<boolean> {
  const user = await getSignedInUser(auth);
  if (!user.emailVerified) await requestAuth(() => user.reload());
  return user.emailVerified;
}

/** Resolves for an unknown address too, so that the form does not reveal who has an account. */
export async function sendPasswordResetMail(auth: Auth, email: string, language: Language) {
  auth.languageCode = language;
  try {
    await requestAuth(() => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') throw error;
  }
}

/** Replaces an ID token that was issued before the editor claim was set. Never rejects. */
export async function refreshEditorClaim(user: AuthUser): Promise<void> {
  try {
    const { claims } = await user.getIdTokenResult();
    if (claims.editor !== true) await user.getIdToken(true);
  } catch {
    // The SDK replaces the token within an hour in any case.
  }
}
