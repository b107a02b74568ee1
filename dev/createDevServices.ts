import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients } from '@/lib/firebase/clients';

import {
  getOrigin,
  getPublicBaseUrl,
  PROJECT_ID,
  PUBLISHER_EMAIL,
  type BackendAddress,
} from './backend/address';
import { createFakeMediaStore } from './fakes/fakeMediaStore';
import { createFakePushService } from './fakes/fakePushService';

/** The services that the dev entries and the tests share: emulator clients and fakes. */
export function createDevServices(address: BackendAddress, persistence: Persistence) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });
  const clients = createFirebaseClients(app, persistence);
  connectAuthEmulator(clients.auth, getOrigin(address, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, address.host, address.ports.firestore);
  connectFunctionsEmulator(clients.functions, address.host, address.ports.functions);

  return {
    ...clients,
    mediaStore: createFakeMediaStore(clients.functions),
    pushService: createFakePushService(),
    publicBaseUrl: getPublicBaseUrl(address),
    publisherEmail: PUBLISHER_EMAIL,
  };
}
