export function PreviewPdfViewer() {
  return null;
}
