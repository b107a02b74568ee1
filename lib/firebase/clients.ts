import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/callable';

import type { FirebaseClients } from '../services';

// The React Native build of firebase/auth exports this function, but its typings do not.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createFirebaseClients(app: FirebaseApp, persistence: Persistence): FirebaseClients {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
