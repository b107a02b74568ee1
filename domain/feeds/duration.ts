/** The `durationSec` of a podcast item whose feed states none. Lists leave it out. */
export const UNKNOWN_DURATION_SEC = 1;
