import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';
import getPort from 'get-port';

import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../commands/paths';
import { PROJECT_ID, type BackendAddress } from './address';

export const EMULATOR_LOG_PATH = path.join(BUILD_DIRECTORY, 'emulators.log');

async function writeProject(directory: string, address: BackendAddress, listenHost: string) {
  await build({
    entryPoints: [path.join(__dirname, 'functionsEntry.ts')],
    outfile: path.join(directory, 'functions/build/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
    define: { BACKEND_ADDRESS: JSON.stringify(address) },
  });
  for (const file of ['functions/package.json', 'firestore.rules']) {
    await copyFile(path.join(ROOT_DIRECTORY, file), path.join(directory, file));
  }

  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host: listenHost, port: address.ports.auth },
      firestore: {
        host: listenHost,
        port: address.ports.firestore,
        websocketPort: await getPort(),
      },
      functions: { host: listenHost, port: address.ports.functions },
      hub: { host: '127.0.0.1', port: await getPort() },
      logging: { host: '127.0.0.1', port: await getPort() },
      eventarc: { host: '127.0.0.1', port: await getPort() },
      tasks: { host: '127.0.0.1', port: await getPort() },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));
}

/** Builds the functions and starts the Auth, Firestore and Functions emulators. */
export async function startEmulators(address: BackendAddress, listenHost: string) {
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  const projectDirectory = await mkdtemp(path.join(BUILD_DIRECTORY, 'emulators-'));
  // The CLI records a running suite in the temporary directory under its project id.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'naqous-'));
  await writeProject(projectDirectory, address, listenHost);
  await writeFile(EMULATOR_LOG_PATH, '');

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  // This flag runs all functions in one process instead of 140 MB each. It also opens a debugger
  // port, so it is used on loopback only.
  if (listenHost === '127.0.0.1') args.push(`--inspect-functions=${await getPort()}`);

  const child = spawn('firebase', args, {
    cwd: projectDirectory,
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      CI: 'true',
      TMPDIR: temporaryDirectory,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own process group the CLI receives one SIGINT; a second would orphan its children.
    detached: true,
  });
  const exit = once(child, 'exit');

  await new Promise<void>((resolve, reject) => {
    function recordOutput(chunk: Buffer) {
      appendFileSync(EMULATOR_LOG_PATH, chunk);
      if (chunk.includes('Failed to load function definition')) child.kill('SIGINT');
      if (chunk.includes('All emulators ready') && !child.killed) resolve();
    }
    child.stdout.on('data', recordOutput);
    child.stderr.on('data', recordOutput);
    void exit.finally(() =>
      reject(new Error(`The emulators failed to start; see ${EMULATOR_LOG_PATH}`)),
    );
  });

  return async function stopEmulators() {
    child.kill('SIGINT');
    await exit;
    for (const directory of [projectDirectory, temporaryDirectory]) {
      await rm(directory, { recursive: true, force: true });
    }
  };
}
