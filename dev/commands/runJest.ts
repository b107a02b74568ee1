import { assertIndexesAreDeclared } from '../backend/indexCheck';
import { startLoopbackBackend } from '../backend/startBackend';
import { runProgram } from './runCommand';

/** Runs Jest with one backend per worker, because every test starts from an empty database. */
export async function runJest(args: string[], workerCount: number): Promise<void> {
  const addresses = await Promise.all(Array.from({ length: workerCount }, startLoopbackBackend));
  await runProgram('jest', [`--maxWorkers=${workerCount}`, ...args], {
    // Rendering allocates many short-lived objects; a larger young generation collects them less often.
    NODE_OPTIONS: '--max-semi-space-size=128',
    NAQOUS_BACKEND_ADDRESSES: JSON.stringify(addresses),
  });
  await assertIndexesAreDeclared(addresses);
}
