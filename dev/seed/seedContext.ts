import { getAdminClients, type ServerContext } from '@/functions/src/serverContext';

import { getOrigin, type BackendAddress } from '../backend/address';
import { createLocalDependencies } from '../backend/dependencies';

export interface SeedContext extends ServerContext {
  mediaOrigin: string;
}

export function createSeedContext(address: BackendAddress): SeedContext {
  return {
    ...createLocalDependencies(address),
    ...getAdminClients(),
    mediaOrigin: getOrigin(address, 'media'),
  };
}
