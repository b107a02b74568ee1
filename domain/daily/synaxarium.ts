import { splitIntoLines } from './lines';

const TITLE_PREFIX = '# ';

export interface Commemoration {
  /** Empty for text that no title precedes. */
  title: string;
  paragraphs: string[];
}

/** Writes the `synaxarium` field of a daily entry. */
export function formatSynaxarium(commemorations: Commemoration[]): string {
  return commemorations
    .flatMap(({ title, paragraphs }) => [TITLE_PREFIX + title.replace(/\s+/g, ' '), ...paragraphs])
    .join('\n\n');
}

export function parseSynaxarium(synaxarium: string): Commemoration[] {
  const commemorations: Commemoration[] = [];
  for (const line of splitIntoLines(synaxarium)) {
    const current = commemorations.at(-1);
    if (line.startsWith(TITLE_PREFIX)) {
      commemorations.push({ title: line.slice(TITLE_PREFIX.length), paragraphs: [] });
    } else if (current) {
      current.paragraphs.push(line);
    } else {
      commemorations.push({ title: '', paragraphs: [line] });
    }
  }
  return commemorations;
}
