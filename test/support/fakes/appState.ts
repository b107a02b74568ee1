import { registerReset } from './reset';

const listeners = new Set();

export const appState = {
  currentState: 'active',
  addEventListener(type, listener) {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
registerReset(() => (appState.currentState = 'active'));

/** `state` is `active` or `background`. */
export function setAppState(state) {
  appState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}
