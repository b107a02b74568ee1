import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Paths } from 'expo-file-system';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { AppRoot } from './AppRoot';
import { NativePdfViewer } from './components/hymns/NativePdfViewer';
import { parseEnvironment } from './lib/environment';
import { createFirebaseClients } from './lib/firebase/clients';
import { createSignedUrlMediaStore } from './lib/media/signedUrlMediaStore';
import { disabledPushService } from './lib/push/pushService';
import type { Services } from './lib/services';

// Expo inlines a variable only where it is written out as process.env.NAME.
const { firebaseOptions, publicBaseUrl, publisherEmail } = parseEnvironment({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_BASE_URL: process.env.EXPO_PUBLIC_BASE_URL,
  EXPO_PUBLIC_PUBLISHER_EMAIL: process.env.EXPO_PUBLIC_PUBLISHER_EMAIL,
});

const clients = createFirebaseClients(
  initializeApp(firebaseOptions),
  getReactNativePersistence(AsyncStorage),
);

const services: Services = {
  ...clients,
  mediaStore: createSignedUrlMediaStore(clients.functions),
  pushService: disabledPushService,
  PdfViewer: NativePdfViewer,
  publicBaseUrl,
  publisherEmail,
  documentDirectoryUri: Paths.document.uri,
};
const routes = require.context('./app');

registerRootComponent(() => createElement(AppRoot, { services, routes }));
