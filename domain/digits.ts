import type { Language } from './fields';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** Writes the digits of `text` as `language` does. Hermes on iOS ignores `numberingSystem`. */
export function shapeDigits(text: string, language: Language): string {
  if (language === 'en') return text;
  return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}

/** Replaces Arabic-Indic and Persian digits. Both ranges start at a multiple of 16. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
