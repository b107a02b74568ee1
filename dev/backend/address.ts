import { FUNCTIONS_REGION } from '@/domain/callable';

export const PROJECT_ID = 'demo-naqous';
export const PUBLISHER_EMAIL = 'hello@naqous.example';

/** The ports of `npm run dev`. Tests and screenshots use free ones, so they can run beside it. */
export const DEV_PORTS = { auth: 9099, firestore: 8080, functions: 5001, media: 8090, smtp: 2525 };

export type BackendPorts = typeof DEV_PORTS;

export interface BackendAddress {
  host: string;
  ports: BackendPorts;
}

export function getOrigin({ host, ports }: BackendAddress, server: keyof BackendPorts): string {
  return `http://${host}:${ports[server]}`;
}

export function getPublicBaseUrl(address: BackendAddress): string {
  return `${getOrigin(address, 'functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/pages`;
}

/** The variables that point the Admin SDK at the emulators on this machine. */
export function getEmulatorVariables({ ports }: BackendAddress) {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
