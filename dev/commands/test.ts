import { availableParallelism } from 'node:os';

import { runCommand } from './runCommand';
import { runJest } from './runJest';

const MAX_WORKER_COUNT = 4;

// Arguments select a few files, which one backend runs sooner than several can start.
const args = process.argv.slice(2);
const workerCount = args.length > 0 ? 1 : Math.min(availableParallelism(), MAX_WORKER_COUNT);

// A short-lived emulator with little data does not repay the JVM's optimizing compiler.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

void runCommand(() => runJest(args, workerCount));
