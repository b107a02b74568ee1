import { httpsCallable, type Functions } from 'firebase/functions';
import type * as z from 'zod';

import type { CallableContract } from '@/domain/callable';
import { assertOnline } from '../network';
import { raceWithTimeout } from '../timeout';

const DEFAULT_TIMEOUT_MS = 20_000;
/** For a function that writes hundreds of documents in one call. */
export const BATCH_TIMEOUT_MS = 60_000;

export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  functions: Functions,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<z.output<Output>> {
  assertOnline();
  const callable = httpsCallable<unknown, string>(functions, contract.name, { timeout: timeoutMs });
  // The SDK sends an undefined property as null, which an optional field would refuse.
  const request = callable(JSON.parse(JSON.stringify(input)));
  // The SDK's own timeout starts only after the ID token is refreshed.
  const response = await raceWithTimeout(request, timeoutMs);
  return contract.output.parse(JSON.parse(response.data).output);
}
