import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { raceWithTimeout, TimeoutError } from '../timeout';

const REQUEST_TIMEOUT_MS = 15_000;

/** Firestore waits up to a minute before it reconnects; restarting its streams is immediate. */
export async function restartConnection(firestore: Firestore): Promise<void> {
  // Both calls enter the SDK's queue together, so no read starts while the network is disabled.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

/** Firestore reads and writes never settle when the link dies in the middle of a connection. */
export async function awaitServerResponse<Result>(
  firestore: Firestore,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await raceWithTimeout(request, REQUEST_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof TimeoutError) await restartConnection(firestore);
    throw error;
  }
}
