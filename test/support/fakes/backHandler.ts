const listeners = new Set();

export const backHandler = {
  exitApp() {},
  addEventListener(_type, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** Calls the listeners from last to first until one handles the press, as Android does. */
export function pressAndroidBack() {
  [...listeners].reverse().some((listener) => listener());
}
