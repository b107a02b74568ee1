export function SermonBrowser() {
  return null;
}
