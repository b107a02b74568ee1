import type { DailyEntry, Reading } from './schemas';

export interface Service {
  /** Empty for readings that name no service. */
  name: string;
  readings: Reading[];
}

/** Services come in the order of their first readings. */
export function groupByService(readings: Reading[]): Service[] {
  return [...new Set(readings.map(({ service }) => service))].map((name) => ({
    name,
    readings: readings.filter(({ service }) => service === name),
  }));
}

export function listLabels(readings: Reading[]): string[] {
  return [...new Set(readings.map(({ label }) => label))];
}

/** Separates the number at the start of a line of `Reading.text` from the verse. */
export function splitVerseNumber(line: string): { verseNumber?: string; text: string } {
  const [, verseNumber, text = line] = /^([\d٠-٩]{1,3}) (.+)$/.exec(line) ?? [];
  return { verseNumber, text };
}

export function hasContent(entry: DailyEntry | null | undefined): entry is DailyEntry {
  if (!entry) return false;
  return Boolean(
    entry.verseText || entry.contemplation || entry.readings.length || entry.synaxarium,
  );
}
