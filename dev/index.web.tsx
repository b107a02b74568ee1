import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { AppRoot } from '@/AppRoot';

import { DEV_PORTS, getOrigin, type BackendAddress } from './backend/address';
import { createDevServices } from './createDevServices';
import { PreviewFrame } from './preview/PreviewFrame';
import { PreviewPdfViewer } from './preview/PreviewPdfViewer';

declare global {
  interface Window {
    /** Set by the screenshot command, whose backend runs on free ports. */
    backendAddress?: BackendAddress;
    /** Lets a screenshot scene drive the app. */
    preview: typeof preview;
  }
}

const address: BackendAddress = window.backendAddress ?? {
  host: location.hostname,
  ports: DEV_PORTS,
};

const services = {
  ...createDevServices(address, browserLocalPersistence),
  PdfViewer: PreviewPdfViewer,
  documentDirectoryUri: `${getOrigin(address, 'media')}/files/`,
};
const routes = require.context('../app');

const preview = {
  services,
  router,
  signIn: (email: string, password: string) =>
    signInWithEmailAndPassword(services.auth, email, password),
};
window.preview = preview;

registerRootComponent(() => (
  <PreviewFrame>
    <AppRoot services={services} routes={routes} />
  </PreviewFrame>
));
