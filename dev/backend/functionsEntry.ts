import { createFunctions } from '@/functions/src/createFunctions';

import type { BackendAddress } from './address';
import { createLocalDependencies } from './dependencies';

/** Defined by esbuild in `startEmulators`. */
declare const BACKEND_ADDRESS: BackendAddress;

module.exports = createFunctions(() => createLocalDependencies(BACKEND_ADDRESS));
