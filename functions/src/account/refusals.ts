import { HttpsError } from 'firebase-functions/https';

import type { RefusalReason } from '@/domain/account/contracts';

/** An error whose `reason` the app words in the user's language. */
export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError('failed-precondition', message, { reason });
}
