import { createHttpClient } from '@/functions/src/http/httpClient';
import type { Dependencies } from '@/functions/src/serverContext';

import { createLocalMediaStorage } from '../uploads/localMediaStorage';
import { getOrigin, getPublicBaseUrl, PUBLISHER_EMAIL, type BackendAddress } from './address';

export function createLocalDependencies(address: BackendAddress): Dependencies {
  return {
    mediaStorage: createLocalMediaStorage(getOrigin(address, 'media')),
    httpClient: createHttpClient({ allowedPrivateAddresses: [address.host] }),
    acceptedMediaOrigins: [getOrigin(address, 'media'), getOrigin(address, 'functions')],
    publicBaseUrl: getPublicBaseUrl(address),
    mail: {
      smtpUrl: `smtp://127.0.0.1:${address.ports.smtp}`,
      senderAddress: 'app@naqous.example',
      publisherAddress: PUBLISHER_EMAIL,
    },
  };
}
