import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { HttpClient } from './http/httpClient';
import type { MediaStorage } from './media/mediaStorage';

/** What differs between the deployed functions and the ones that the emulator loads. */
export interface Dependencies {
  mediaStorage: MediaStorage;
  httpClient: HttpClient;
  /** Origins whose media is accepted although they are not `https:`. Empty in production. */
  acceptedMediaOrigins: string[];
  /** The address of the `pages` function, without a trailing slash. */
  publicBaseUrl: string;
  mail: { smtpUrl: string; senderAddress: string; publisherAddress: string };
}

export interface AdminClients {
  auth: Auth;
  firestore: Firestore;
}

/** The first parameter of every handler. */
export type ServerContext = Dependencies & AdminClients;

/** Secrets are readable only while a function runs, so functions receive a getter. */
export type GetContext = () => ServerContext;

export function getAdminClients(): AdminClients {
  const isInitialized = getApps().some((app) => app.name === '[DEFAULT]');
  if (!isInitialized) {
    getFirestore(initializeApp()).settings({ ignoreUndefinedProperties: true });
  }
  return { auth: getAuth(), firestore: getFirestore() };
}
