import { useStore } from 'zustand';

import { networkStore, type NetworkState } from '@/lib/network';

export function useNetwork(): NetworkState {
  return useStore(networkStore);
}
