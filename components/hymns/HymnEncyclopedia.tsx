export function HymnEncyclopedia() {
  return null;
}
