export function ContinueListening() {
  return null;
}
