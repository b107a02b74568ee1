import { useProgressSync } from '@/hooks/hymns/useProgressSync';

/** Mounted in the root layout, so that marks are sent whichever screen is open. */
export function HymnProgressSync() {
  useProgressSync();
  return null;
}
