export function DataUsageSettings() {
  return null;
}
