export function StationList() {
  return null;
}
