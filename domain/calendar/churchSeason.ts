export const CHURCH_SEASONS = [
  'annual',
  'nayrouz',
  'cross',
  'nativityFast',
  'kiahk',
  'nativity',
  'theophany',
  'jonah',
  'greatLent',
  'palmSunday',
  'holyWeek',
  'holyFifty',
  'apostles',
  'stMary',
] as const;
export type ChurchSeason = (typeof CHURCH_SEASONS)[number];
