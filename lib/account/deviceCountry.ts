import { getLocales } from 'expo-localization';

import { countrySchema } from '@/domain/account/user';

/** `undefined` when the device has no region or one that is not a country, such as `419`. */
export function getDeviceCountry(): string | undefined {
  return countrySchema.safeParse(getLocales()[0].regionCode).data;
}
