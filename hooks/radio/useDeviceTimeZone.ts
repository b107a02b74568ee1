import { useCalendars } from 'expo-localization';

import { timeZoneSchema } from '@/domain/timeZone';

/** Like `getTimezoneOffset`, the `Etc/GMT` names are positive west of Greenwich. */
function getFixedOffsetTimeZone(): string {
  const offsetHours = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

/** Android can report an id that `Intl` rejects with a `RangeError`, such as `GMT+02:00`. */
export function useDeviceTimeZone(): string {
  return timeZoneSchema.safeParse(useCalendars()[0].timeZone).data ?? getFixedOffsetTimeZone();
}
