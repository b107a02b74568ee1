import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import * as z from 'zod';

import { userSchema, type User } from '@/domain/account/user';
import type { CallableContract } from '@/domain/callable';
import { parseDocument } from '@/domain/documents';

import type { GetContext, ServerContext } from './serverContext';

type RequestAuth = CallableRequest['auth'];
type Authorizer<Caller> = (context: ServerContext, auth: RequestAuth) => Promise<Caller>;

/** Accepts any signed-in account, including one that has no profile yet. */
export async function authorizeAccount(_context: ServerContext, auth: RequestAuth) {
  if (!auth) throw new HttpsError('unauthenticated', 'request.auth is missing');
  return auth;
}

/**
 * Accepts an account with a profile, including a banned one. An ID token stays valid for up to an
 * hour after its account is disabled or demoted, so the profile decides.
 */
export async function authorizeProfile(context: ServerContext, auth: RequestAuth): Promise<User> {
  const { uid } = await authorizeAccount(context, auth);
  const user = parseDocument(await context.firestore.doc(`users/${uid}`).get(), userSchema);
  if (!user || user.deletionRequestedAt) {
    throw new HttpsError('permission-denied', 'The caller has no active profile');
  }
  return user;
}

export async function authorizeMember(context: ServerContext, auth: RequestAuth): Promise<User> {
  const user = await authorizeProfile(context, auth);
  if (user.bannedAt) {
    throw new HttpsError('permission-denied', 'The caller has bannedAt set', { reason: 'banned' });
  }
  return user;
}

export function hasEditorAccess(auth: RequestAuth, user: User): boolean {
  return auth?.token.editor === true && user.role === 'editor' && !user.bannedAt;
}

export async function authorizeEditor(context: ServerContext, auth: RequestAuth): Promise<User> {
  const user = await authorizeMember(context, auth);
  if (!hasEditorAccess(auth, user)) {
    throw new HttpsError('permission-denied', 'The caller needs the editor claim and role');
  }
  return user;
}

/** Returns `{ [contract.name]: function }`, to be spread into a feature's functions. */
export function defineCallable<Input extends z.ZodType, Output extends z.ZodType, Caller>(
  getContext: GetContext,
  contract: CallableContract<Input, Output>,
  authorize: Authorizer<Caller>,
  handle: (
    context: ServerContext,
    input: z.output<Input>,
    caller: Caller,
  ) => Promise<z.output<Output>>,
  options: Pick<CallableOptions, 'memory' | 'timeoutSeconds'> = {},
) {
  const callable = onCall(options, async (request) => {
    const context = getContext();
    const caller = await authorize(context, request.auth);
    const input = contract.input.safeParse(request.data);
    if (!input.success) throw new HttpsError('invalid-argument', z.prettifyError(input.error));

    // The callable protocol encodes a Date as {} and undefined as null; JSON keeps both readable.
    return JSON.stringify({ output: await handle(context, input.data, caller) });
  });
  return { [contract.name]: callable };
}
