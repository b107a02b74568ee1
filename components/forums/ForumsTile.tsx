export function ForumsTile() {
  return null;
}
