import getPort from 'get-port';

import { registerCleanup, requireProgram } from '../commands/runCommand';
import { startMailServer } from '../mail/mailServer';
import { startMediaServer } from '../media/mediaServer';
import type { BackendAddress } from './address';
import { startEmulators } from './emulators';

/** Starts the emulators and the media and SMTP servers until the current command ends. */
export async function startBackend(address: BackendAddress, listenHost: string): Promise<void> {
  requireProgram('java', 'Java 17 or later');
  requireProgram('firebase', 'The Firebase CLI (npm install --global firebase-tools@14)');

  await registerCleanup(startMediaServer(address, listenHost));
  await registerCleanup(startMailServer(address.ports.smtp));
  await registerCleanup(startEmulators(address, listenHost));
}

/** Starts a backend on free loopback ports. */
export async function startLoopbackBackend(): Promise<BackendAddress> {
  const address = {
    host: '127.0.0.1',
    ports: {
      auth: await getPort(),
      firestore: await getPort(),
      functions: await getPort(),
      media: await getPort(),
      smtp: await getPort(),
    },
  };
  await startBackend(address, address.host);
  return address;
}
