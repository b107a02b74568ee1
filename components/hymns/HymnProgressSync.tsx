export function HymnProgressSync() {
  return null;
}
