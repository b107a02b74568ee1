export function NewReportButton() {
  return null;
}
