/** The trimmed lines of `text`, without the empty ones. */
export function splitIntoLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}
