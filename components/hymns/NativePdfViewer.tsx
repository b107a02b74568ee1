export function NativePdfViewer() {
  return null;
}
