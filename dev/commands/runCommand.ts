import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

type Cleanup = () => unknown;

const cleanups: Promise<Cleanup>[] = [];

/** Waits for a resource to start, and runs its cleanup when the command ends or is interrupted. */
export async function registerCleanup(cleanup: Cleanup | Promise<Cleanup>): Promise<void> {
  cleanups.unshift(Promise.resolve(cleanup));
  await cleanup;
}

/** Runs `main`, then every registered cleanup. A failure is printed as one line. */
export async function runCommand(main: () => Promise<void>): Promise<never> {
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
    process.stdout.on('error', () => resolve(1));
    process.stderr.on('error', () => resolve(1));
  });

  let exitCode = 1;
  try {
    exitCode = await Promise.race([main().then(() => 0), interruption]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
  }

  for (const result of await Promise.allSettled(cleanups)) {
    if (result.status === 'fulfilled') await result.value();
  }
  process.exit(exitCode);
}

/** Returns the path of `programName` on PATH, or throws a line that names what to install. */
export function requireProgram(programName: string, description: string): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const programPath = directories
    .map((directory) => path.join(directory, programName))
    .find(existsSync);
  if (!programPath) throw new Error(`${description} is required: "${programName}" is not on PATH.`);
  return programPath;
}

/** Runs a program from the project root and rejects if it fails. */
export async function runProgram(
  program: string,
  args: string[],
  variables: Record<string, string> = {},
): Promise<void> {
  const child = spawn(program, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...variables },
  });
  const exit = once(child, 'exit');
  await registerCleanup(() => child.kill());
  const [exitCode] = await exit;
  if (exitCode !== 0) throw new Error(`${program} exited with code ${exitCode}`);
}
