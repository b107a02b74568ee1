import { getOrigin, PROJECT_ID, type BackendAddress } from './address';

/** Deletes every document and account in the emulators. */
export async function clearBackend(address: BackendAddress): Promise<void> {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  const urls = [
    `${getOrigin(address, 'firestore')}/${projectPath}/databases/(default)/documents`,
    `${getOrigin(address, 'auth')}/${projectPath}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
  }
}
