import type { StoreApi } from 'zustand/vanilla';

export interface LiveState<Data> {
  /** The last value from the server. A failure leaves it in place. */
  data: Data | undefined;
  failureReason: Error | null;
}

/** Firestore listeners that can be stopped and started again without losing their state. */
export interface LiveSource<State> {
  store: StoreApi<State>;
  startListening(): void;
  stopListening(): void;
}
