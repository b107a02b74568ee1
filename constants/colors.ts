import type { ChurchSeason } from '@/domain/calendar/churchSeason';

const LIGHT_COLORS = {
  background: '#F7F4ED',
  surface: '#FFFFFF',
  surfaceMuted: '#EDE8DC',
  /** The selected segment, raised above `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E0DACB',
  text: '#14161C',
  textMuted: '#5D616B',
  primary: '#12315A',
  onPrimary: '#FFFFFF',
  accent: '#C39527',
  accentForeground: '#7A5E12',
  accentSurface: '#F6EDD3',
  success: '#27684B',
  danger: '#B3261E',
  dangerSurface: '#FBE9E6',
  backdrop: 'rgba(11, 19, 38, 0.5)',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorToken, string>;

const DARK_COLORS: Colors = {
  background: '#0B1326',
  surface: '#15213B',
  surfaceMuted: '#1D2C4D',
  surfaceRaised: '#35497A',
  border: '#26375A',
  text: '#F4F3EF',
  textMuted: '#A3ADC2',
  primary: '#E6C66E',
  onPrimary: '#0B1326',
  accent: '#E6C66E',
  accentForeground: '#E6C66E',
  accentSurface: '#2C3040',
  success: '#74CFA0',
  danger: '#F58B83',
  dangerSurface: '#3A2230',
  backdrop: 'rgba(0, 0, 0, 0.62)',
};

/** For content drawn over a gradient, in either appearance. */
const ON_GRADIENT_COLORS: Colors = {
  ...DARK_COLORS,
  surface: 'rgba(255, 255, 255, 0.1)',
  surfaceMuted: 'rgba(255, 255, 255, 0.14)',
  border: 'rgba(255, 255, 255, 0.22)',
  text: '#FFFFFF',
  textMuted: '#E3E5EC',
  accentForeground: '#F5E3AE',
};

export interface Theme {
  colors: Colors;
  /** For native views that take a scheme instead of colours. */
  colorScheme: 'light' | 'dark';
  statusBarStyle: 'light' | 'dark';
}

export type ThemeName = 'light' | 'dark' | 'onGradient';

export const THEMES: Record<ThemeName, Theme> = {
  light: { colors: LIGHT_COLORS, colorScheme: 'light', statusBarStyle: 'dark' },
  dark: { colors: DARK_COLORS, colorScheme: 'dark', statusBarStyle: 'light' },
  onGradient: { colors: ON_GRADIENT_COLORS, colorScheme: 'dark', statusBarStyle: 'light' },
};

export const GRADIENTS = {
  annual: ['#0B1528', '#1D4273'],
  kiahk: ['#0D1236', '#2F3C8C'],
  feast: ['#2A0C17', '#7A2234'],
  lent: ['#17112E', '#4A3273'],
  palm: ['#0A211C', '#1F5C48'],
  holyWeek: ['#09090C', '#2E2F38'],
  holyFifty: ['#2B1C08', '#80591A'],
} as const;
export type GradientName = keyof typeof GRADIENTS;

export const SEASON_GRADIENTS: Record<ChurchSeason, GradientName> = {
  annual: 'annual',
  nayrouz: 'feast',
  cross: 'palm',
  nativityFast: 'annual',
  kiahk: 'kiahk',
  nativity: 'feast',
  theophany: 'feast',
  jonah: 'lent',
  greatLent: 'lent',
  palmSunday: 'palm',
  holyWeek: 'holyWeek',
  holyFifty: 'holyFifty',
  apostles: 'annual',
  stMary: 'annual',
};
