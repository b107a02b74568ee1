export function MyReportsTile() {
  return null;
}
