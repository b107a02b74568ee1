import { addDays, listDates } from '../calendar/isoDate';
import type { Language } from '../fields';
import { getOtherLanguage } from '../localization';

const WIFI_DAY_COUNT = 14;
const MOBILE_DATA_DAY_COUNT = 2;

/** The entries to keep on the phone besides today's in `language`, the most urgent first. */
export function listEntriesToPrefetch(today: string, language: Language, isWifi: boolean) {
  const comingDates = listDates(addDays(today, 1), isWifi ? WIFI_DAY_COUNT : MOBILE_DATA_DAY_COUNT);
  return [
    { isoDate: today, language: getOtherLanguage(language) },
    ...comingDates.map((isoDate) => ({ isoDate, language })),
  ];
}
