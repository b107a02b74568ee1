import { setTimeout as sleep } from 'node:timers/promises';

import { getOrigin, PROJECT_ID, type BackendAddress } from './address';

const MAX_ATTEMPT_COUNT = 20;

async function deleteResource(url: string, attemptCount = 1): Promise<void> {
  const response = await fetch(url, { method: 'DELETE', headers: { Connection: 'close' } });
  // The emulator answers 409 while a trigger holds a transaction lock.
  if (response.status === 409 && attemptCount < MAX_ATTEMPT_COUNT) {
    await sleep(200);
    return deleteResource(url, attemptCount + 1);
  }
  if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
}

/** Deletes every document and account in the emulators. */
export async function clearBackend(address: BackendAddress): Promise<void> {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  const urls = [
    `${getOrigin(address, 'firestore')}/${projectPath}/databases/(default)/documents`,
    `${getOrigin(address, 'auth')}/${projectPath}/accounts`,
  ];
  for (const url of urls) await deleteResource(url);
}
