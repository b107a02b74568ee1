export function SavedLibrary() {
  return null;
}
