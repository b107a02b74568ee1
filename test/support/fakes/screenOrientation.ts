import { registerReset } from './reset';

const OrientationLock = { PORTRAIT_UP: 'portrait', LANDSCAPE: 'landscape' };

let orientationLock = OrientationLock.PORTRAIT_UP;
registerReset(() => (orientationLock = OrientationLock.PORTRAIT_UP));

/** `portrait` or `landscape`. */
export function getOrientationLock() {
  return orientationLock;
}

export const screenOrientationModule = {
  OrientationLock,
  lockAsync: async (lock) => void (orientationLock = lock),
};
