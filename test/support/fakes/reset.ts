const resets = [];

/** Registers a function that returns a fake to its initial state after each test. */
export function registerReset(reset) {
  resets.push(reset);
}

export async function resetFakes() {
  for (const reset of resets) await reset();
}
