// Hermes has no Intl.PluralRules, and i18next picks wrong Arabic plurals without it.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import ar from '@/constants/locales/ar.json';
import en from '@/constants/locales/en.json';
import { languageSchema } from '@/domain/fields';

import { formatNumber } from './format/numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ar: { translation: ar }, en: { translation: en } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// Replaces the built-in `{{count, number}}` format, which depends on `numberingSystem`.
i18n.services.formatter?.add('number', (value: number, language) =>
  formatNumber(value, languageSchema.parse(language)),
);
