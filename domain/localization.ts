import type { Language } from './fields';

export type Direction = 'ltr' | 'rtl';

// U+200F is the right-to-left mark.
const ARABIC_LETTER = /[\u200F\u0621-\u064A\u0671-\u06D3]/;
const FIRST_LETTER =
  /[\u200FA-Za-z\u00C0-\u024F\u0370-\u03FF\u2C80-\u2CFF\u0621-\u064A\u0671-\u06D3]/;

export function getLanguageDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function getOtherLanguage(language: Language): Language {
  return language === 'ar' ? 'en' : 'ar';
}

/** The direction of the first letter of `text`, or `undefined` if it has no letter. */
export function detectTextDirection(text: string): Direction | undefined {
  const letter = FIRST_LETTER.exec(text)?.[0];
  if (letter === undefined) return undefined;
  return ARABIC_LETTER.test(letter) ? 'rtl' : 'ltr';
}

interface Translations {
  ar?: string;
  en?: string;
  /** Text whose language was not recorded. */
  original?: string;
}

/** Picks the text in `language` and falls back to the other language. */
export function pickTranslation(translations: Translations, language: Language): string {
  return (
    translations[language] ||
    translations.original ||
    translations[getOtherLanguage(language)] ||
    ''
  );
}

export function getLocalizedTitle(
  item: { title?: string; titleAr?: string; titleEn?: string },
  language: Language,
): string {
  return pickTranslation({ original: item.title, ar: item.titleAr, en: item.titleEn }, language);
}

export function getLocalizedName(
  item: { name?: string; nameAr?: string; nameEn?: string },
  language: Language,
): string {
  return pickTranslation({ original: item.name, ar: item.nameAr, en: item.nameEn }, language);
}
