import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { Paths } from 'expo-file-system';
import { getReactNativePersistence } from 'firebase/auth';

import { AppRoot } from '@/AppRoot';
import { NativePdfViewer } from '@/components/hymns/NativePdfViewer';

import { DEV_PORTS } from './backend/address';
import { createDevServices } from './createDevServices';

// The emulators run on the machine that serves this bundle.
const host = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

const services = {
  ...createDevServices({ host, ports: DEV_PORTS }, getReactNativePersistence(AsyncStorage)),
  PdfViewer: NativePdfViewer,
  documentDirectoryUri: Paths.document.uri,
};
const routes = require.context('../app');

void registerDevMenuItems([
  {
    name: 'Send a test push message',
    callback: () => services.pushService.emitMessage(),
    shouldCollapse: true,
  },
]);

registerRootComponent(() => <AppRoot services={services} routes={routes} />);
