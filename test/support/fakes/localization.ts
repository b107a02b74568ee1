import { registerReset } from './reset';

const DEFAULT_LOCALE = { languageCode: 'en', regionCode: 'EG', timeZone: process.env.TZ };

let locale = DEFAULT_LOCALE;
registerReset(() => (locale = DEFAULT_LOCALE));

/** Sets `languageCode`, `regionCode` or `timeZone` as expo-localization reports them. */
export function setDeviceLocale(changes) {
  locale = { ...locale, ...changes };
}

const getLocales = () => [{ languageCode: locale.languageCode, regionCode: locale.regionCode }];
const getCalendars = () => [{ timeZone: locale.timeZone }];

export const localizationModule = {
  getLocales,
  getCalendars,
  useLocales: getLocales,
  useCalendars: getCalendars,
};
