import type { Station } from './schemas';

/** The station's number for the device's region, which can be unknown. */
export function findCallNumber(
  station: Pick<Station, 'callNumbers'>,
  regionCode: string | null,
): string | undefined {
  return station.callNumbers.find(({ country }) => country === regionCode?.toUpperCase())?.number;
}

export function toTelUrl(number: string): string {
  // In "+44 (0)20 …" the bracketed zero is a trunk prefix, which must not follow a country code.
  const dialledNumber = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${dialledNumber.replace(/[^+\d]/g, '')}`;
}
