import { setTimeout as sleep } from 'node:timers/promises';

import { act } from '@testing-library/react-native';

import { backendAddress } from './backend';
import { setConnectionType } from './fakes/netInfo';
import { FaultProxy } from './proxy';

const IDLE_DURATION_MS = 700;

export const proxy = new FaultProxy();

/** The backend as the app sees it: every port goes through the proxy. */
export const proxiedAddress = { host: backendAddress.host, ports: {} };

export async function startProxy() {
  for (const [name, port] of Object.entries(backendAddress.ports)) {
    proxiedAddress.ports[name] = await proxy.forwardPort(port);
  }
}

/** Cuts every connection and reports it to NetInfo. */
export function goOffline() {
  proxy.setMode('cut');
  act(() => setConnectionType('none'));
}

/** `connectionType` is `wifi` or `cellular`. */
export function goOnline(connectionType = 'wifi') {
  proxy.setMode('open');
  act(() => setConnectionType(connectionType));
}

/** Documents and bytes that the app has received. A count query is one read. */
export function getTraffic() {
  return { ...proxy.traffic };
}

export async function waitForNetworkIdle() {
  let byteCount;
  do {
    byteCount = proxy.traffic.byteCount;
    await sleep(IDLE_DURATION_MS);
  } while (byteCount !== proxy.traffic.byteCount);
}
