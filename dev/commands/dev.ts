import { networkInterfaces } from 'node:os';

import getPort from 'get-port';

import { DEV_PORTS, getEmulatorVariables } from '../backend/address';
import { EMULATOR_LOG_PATH } from '../backend/emulators';
import { startBackend } from '../backend/startBackend';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/accounts';
import { seedBackend } from '../seed/seedBackend';
import { runCommand, runProgram } from './runCommand';

const METRO_PORT = 8081;

/** The address at which a phone on the same network reaches this machine. */
function findNetworkHost(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const external = interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.NAQOUS_DEV_HOST ?? external?.address ?? '127.0.0.1';
}

async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that holds it.`);
    }
  }
}

void runCommand(async () => {
  await requireFreePorts({ ...DEV_PORTS, metro: METRO_PORT });
  const address = { host: findNetworkHost(), ports: DEV_PORTS };

  console.log('Starting and seeding the emulators…');
  await startBackend(address, address.host === '127.0.0.1' ? address.host : '0.0.0.0');
  Object.assign(process.env, getEmulatorVariables(address));
  await seedBackend(address);

  const emails = Object.values(TEST_LOGINS).map((login) => login.email);
  console.log(`
Naqous is running. Ctrl-C stops everything.
  Phone    Open the development build (see README.md) at http://${address.host}:${METRO_PORT}
  Preview  http://localhost:${METRO_PORT}
  Logins   ${emails.join(', ')} (password: ${TEST_PASSWORD})
  Log      ${EMULATOR_LOG_PATH}
`);
  await runProgram(
    'expo',
    ['start', 'dev', '--dev-client', '--scheme', 'naqous', '--port', String(METRO_PORT)],
    {
      REACT_NATIVE_PACKAGER_HOSTNAME: address.host,
      ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  );
});
