import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';

function WakeLock() {
  // Android rejects the release when its activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the display on while its screen is in front. A covered screen stays mounted. */
export function KeepAwake() {
  return useIsFocused() && <WakeLock />;
}
