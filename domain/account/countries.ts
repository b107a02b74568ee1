import type { Language } from '../fields';
import { getLocalizedName } from '../localization';
import { matchesSearchQuery, parseSearchQuery } from '../search/searchTokens';
// ISO 3166-1 codes with their names from the Unicode CLDR.
import COUNTRIES from './countryNames.json';

/** Egypt and the countries with the largest Coptic communities, offered before any search. */
const SUGGESTED_CODES = ['EG', 'US', 'CA', 'AU', 'GB', 'AE', 'KW', 'IT', 'FR', 'DE', 'SD'];
const MAX_RESULT_COUNT = 20;

export function getCountryName(code: string, language: Language): string | undefined {
  const country = COUNTRIES.find((candidate) => candidate.code === code);
  return country && getLocalizedName(country, language);
}

/** The codes of the countries whose name in either language matches `query`. */
export function searchCountryCodes(query: string): string[] {
  const tokens = parseSearchQuery(query);
  if (tokens.length === 0) return SUGGESTED_CODES;
  return COUNTRIES.filter(({ nameAr, nameEn }) => matchesSearchQuery(`${nameAr} ${nameEn}`, tokens))
    .slice(0, MAX_RESULT_COUNT)
    .map((country) => country.code);
}
