import { GRADIENTS, THEMES } from '../colors';

const MIN_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'accentForeground', 'success', 'danger'].flatMap(
    (foreground) =>
      ['background', 'surface', 'surfaceMuted', 'accentSurface'].map((background) => [
        foreground,
        background,
      ]),
  ),
  ['text', 'surfaceRaised'],
  ['text', 'dangerSurface'],
  ['danger', 'dangerSurface'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['background', 'text'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(['light', 'dark'])('in the %s theme', (themeName) => {
  const { colors } = THEMES[themeName];

  test.each(TEXT_PAIRS)('%s is legible on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});

describe.each(Object.entries(GRADIENTS))(
  'on the light end of the %s gradient',
  (_name, [, lightEnd]) => {
    test.each(['text', 'textMuted', 'accentForeground'])('%s is legible', (foreground) => {
      expect(getContrast(THEMES.onGradient.colors[foreground], lightEnd)).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    });
  },
);
