export function NewsTile() {
  return null;
}
