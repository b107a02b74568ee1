const listeners = new Set();
let state = { type: 'wifi', isConnected: true };

export function setConnectionType(type) {
  state = { type, isConnected: type !== 'none' };
  for (const listener of listeners) listener(state);
}

export const netInfoModule = {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
