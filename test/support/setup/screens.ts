import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

import { closeApp } from '../app';
import { resetFakes } from '../fakes/reset';
import { goOnline, proxy, startProxy } from '../network';

// Firestore logs every connection that a test cuts.
setLogLevel('silent');
configure({ asyncUtilTimeout: 25_000 });

beforeAll(startProxy);

beforeEach(() => {
  // Responses from the emulators update the screens at any time, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await closeApp();
  jest.useRealTimers();
  jest.clearAllMocks();
  goOnline();
  await resetFakes();
});

afterAll(() => proxy.stopServers());
