import { useCalendars } from 'expo-localization';

export function useDeviceTimeZone(): string {
  return useCalendars()[0].timeZone ?? 'UTC';
}
