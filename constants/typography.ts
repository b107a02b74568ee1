import type { Direction } from '@/domain/localization';

import type { FONT_SOURCES } from './fonts';

type FontFamily = keyof typeof FONT_SOURCES;

function defineFont(fontFamily: FontFamily, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

/** Each variant for left-to-right scripts and for Arabic, which needs taller lines. */
export const TEXT_VARIANTS = {
  display: { ltr: defineFont('Sora-Light', 44, 56), rtl: defineFont('Plex-Regular', 42, 68) },
  title: { ltr: defineFont('Sora-SemiBold', 32, 42), rtl: defineFont('Plex-SemiBold', 32, 52) },
  headline: { ltr: defineFont('Sora-SemiBold', 24, 32), rtl: defineFont('Plex-SemiBold', 24, 40) },
  section: { ltr: defineFont('Sora-SemiBold', 20, 28), rtl: defineFont('Plex-SemiBold', 20, 32) },
  body: { ltr: defineFont('Plex-Regular', 17, 24), rtl: defineFont('Plex-Regular', 17, 28) },
  bodyStrong: {
    ltr: defineFont('Plex-SemiBold', 17, 24),
    rtl: defineFont('Plex-SemiBold', 17, 28),
  },
  secondary: { ltr: defineFont('Plex-Regular', 15, 21), rtl: defineFont('Plex-Regular', 15, 24) },
  label: { ltr: defineFont('Plex-SemiBold', 15, 21), rtl: defineFont('Plex-SemiBold', 15, 24) },
  caption: { ltr: defineFont('Plex-Regular', 13, 19), rtl: defineFont('Plex-Regular', 13, 21) },
  captionStrong: {
    ltr: defineFont('Plex-SemiBold', 13, 19),
    rtl: defineFont('Plex-SemiBold', 13, 21),
  },
  verse: { ltr: defineFont('Sora-Light', 21, 30), rtl: defineFont('Naskh-Regular', 22, 42) },
  reading: { ltr: defineFont('Plex-Regular', 18, 29), rtl: defineFont('Naskh-Regular', 20, 38) },
  coptic: { ltr: defineFont('Coptic-Regular', 21, 36), rtl: defineFont('Coptic-Regular', 21, 36) },
} satisfies Record<string, Record<Direction, ReturnType<typeof defineFont>>>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const READING_SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;
export type ReadingSize = (typeof READING_SIZES)[number];

export const READING_SCALES: Record<ReadingSize, number> = {
  small: 0.9,
  medium: 1,
  large: 1.2,
  extraLarge: 1.5,
};

/** The limit on system text scaling for labels inside bars of a fixed height. */
export const BAR_MAX_FONT_SCALE = 1.15;
