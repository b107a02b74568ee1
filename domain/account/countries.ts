import type { Language } from '../fields';
import { getLocalizedName } from '../localization';
import { buildSearchTokens, parseSearchQuery } from '../search/searchTokens';
// ISO 3166-1 codes with their names from the Unicode CLDR.
import COUNTRIES from './countryNames.json';

/** Egypt and countries with large Coptic communities, offered before any search. */
const SUGGESTED_CODES = ['EG', 'US', 'CA', 'AU', 'GB', 'AE', 'KW', 'IT', 'FR', 'DE', 'SD'];
const MAX_RESULT_COUNT = 20;

/** Built by the first search, which most users never make. */
let searchIndex: { code: string; tokens: string[] }[] | undefined;

export function getCountryName(code: string, language: Language): string | undefined {
  const country = COUNTRIES.find((candidate) => candidate.code === code);
  return country && getLocalizedName(country, language);
}

/** The codes of the countries whose name in either language matches `query`. */
export function searchCountryCodes(query: string): string[] {
  const queryTokens = parseSearchQuery(query);
  if (queryTokens.length === 0) return SUGGESTED_CODES;

  searchIndex ??= COUNTRIES.map(({ code, nameAr, nameEn }) => ({
    code,
    tokens: buildSearchTokens(`${nameAr} ${nameEn}`),
  }));
  return searchIndex
    .filter(({ tokens }) => queryTokens.every((token) => tokens.includes(token)))
    .slice(0, MAX_RESULT_COUNT)
    .map((country) => country.code);
}
