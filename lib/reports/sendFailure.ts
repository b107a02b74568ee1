import * as z from 'zod';

import { isConnectionError } from '../errors';
import { FileMissingError } from '../media/mediaStore';
import { sendFailureSchema, type SendFailure } from './drafts';

const callableErrorSchema = z.object({ details: sendFailureSchema });

export function toSendFailure(error: unknown): SendFailure {
  if (isConnectionError(error)) return { reason: 'connection' };
  if (error instanceof FileMissingError) return { reason: 'fileMissing' };
  return callableErrorSchema.safeParse(error).data?.details ?? { reason: 'unexpected' };
}
