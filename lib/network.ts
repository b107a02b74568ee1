import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

import { restartConnection } from './firebase/connection';

export interface NetworkState {
  isOnline: boolean;
  /** Wi-Fi or Ethernet. False until the connection type is known. */
  isWifi: boolean;
}

export const networkStore = createStore<NetworkState>(() => ({ isOnline: true, isWifi: false }));

export class OfflineError extends Error {}

export function assertOnline(): void {
  if (!networkStore.getState().isOnline) throw new OfflineError('NetInfo reports no connection');
}

/** Whether the phone has come online, or has moved between Wi-Fi and mobile data. */
export function hasNewLink(current: NetworkState, previous: NetworkState): boolean {
  return current.isOnline && (!previous.isOnline || previous.isWifi !== current.isWifi);
}

/** Keeps `networkStore`, TanStack Query and Firestore in step with NetInfo until it is stopped. */
export function monitorNetwork(firestore: Firestore): () => void {
  // NetInfo otherwise probes a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let previous: NetworkState | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const isOnline = isConnected !== false;
    const isWifi = isOnline && (type === 'wifi' || type === 'ethernet');
    const current = { isOnline, isWifi };
    if (previous && hasNewLink(current, previous)) void restartConnection(firestore);
    previous = current;
    networkStore.setState(current);
    onlineManager.setOnline(isOnline);
  });
}
