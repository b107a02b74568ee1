import * as z from 'zod';

import { OfflineError } from './network';
import { TimeoutError } from './timeout';

const firebaseErrorSchema = z.object({ code: z.string(), message: z.string() });
const callableErrorSchema = z.object({ details: z.object({ reason: z.string() }) });

const CONNECTION_ERROR_CODES = [
  'unavailable',
  'deadline-exceeded',
  'functions/unavailable',
  'functions/deadline-exceeded',
  'auth/network-request-failed',
];

/** The code of a Firebase error, such as `permission-denied` or `auth/invalid-email`. */
export function getErrorCode(error: unknown): string | undefined {
  return firebaseErrorSchema.safeParse(error).data?.code;
}

/** The `reason` that a callable put in the details of its `HttpsError`. */
export function getErrorReason(error: unknown): string | undefined {
  return callableErrorSchema.safeParse(error).data?.details.reason;
}

export function isConnectionError(error: unknown): boolean {
  if (error instanceof OfflineError || error instanceof TimeoutError) return true;
  const { data } = firebaseErrorSchema.safeParse(error);
  if (!data) return false;
  // The SDK reports a failed fetch as "internal"; the server reports its own failure as "INTERNAL".
  const isFailedFetch = data.code === 'functions/internal' && data.message.startsWith('internal');
  return isFailedFetch || CONNECTION_ERROR_CODES.includes(data.code);
}

/** The translation key for an error that the feature has no specific message for. */
export function getErrorMessageKey(error: unknown) {
  if (isConnectionError(error)) return 'common.noConnection';
  return getErrorReason(error) === 'banned' ? 'common.banned' : 'common.unexpectedError';
}
