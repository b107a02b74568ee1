// The documents of `lectionaryStatus`, which only editors read.
import * as z from 'zod';

import { getDailyEntryId, type DailyEntry } from '../daily/schemas';
import { LANGUAGES, type Language } from '../fields';

export const SOURCE_STATUS_PATH = 'lectionaryStatus/sources';

export const sourceStatusSchema = z.object({
  /** The number of stored rows, by file type. */
  rowCounts: z.record(z.string(), z.number()),
});

const entrySummarySchema = z.object({
  hasReadings: z.boolean(),
  hasContemplation: z.boolean(),
  /** The references of the readings that have no text. */
  missingRefs: z.array(z.string()),
});
type EntrySummary = z.infer<typeof entrySummarySchema>;

/** Summarizes a month of daily entries by id, so that checking them downloads none. */
export const monthStatusSchema = z.object({
  entries: z.record(z.string(), entrySummarySchema).default({}),
});

export function getMonthStatusPath(isoDate: string): string {
  return `lectionaryStatus/${isoDate.slice(0, 'YYYY-MM'.length)}`;
}

export function summarizeEntry({ readings, contemplation }: DailyEntry): EntrySummary {
  return {
    hasReadings: readings.length > 0,
    hasContemplation: contemplation !== '',
    missingRefs: [...new Set(readings.filter(({ text }) => !text).map(({ ref }) => ref))],
  };
}

export interface MissingPassage {
  date: string;
  language: Language;
  ref: string;
}

export interface DailyGaps {
  /** Dates that have no readings in at least one language. */
  datesWithoutReadings: string[];
  /** Dates that have no contemplation in at least one language. */
  datesWithoutContemplation: string[];
  missingPassages: MissingPassage[];
}

export function findDailyGaps(dates: string[], summaries: Record<string, EntrySummary>): DailyGaps {
  const getSummary = (date: string, language: Language) =>
    summaries[getDailyEntryId(date, language)];
  const listDatesWithout = (field: 'hasReadings' | 'hasContemplation') =>
    dates.filter((date) => LANGUAGES.some((language) => !getSummary(date, language)?.[field]));

  return {
    datesWithoutReadings: listDatesWithout('hasReadings'),
    datesWithoutContemplation: listDatesWithout('hasContemplation'),
    missingPassages: dates.flatMap((date) =>
      LANGUAGES.flatMap((language) =>
        (getSummary(date, language)?.missingRefs ?? []).map((ref) => ({ date, language, ref })),
      ),
    ),
  };
}
