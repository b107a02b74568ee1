const PALETTES = [
  { zenith: '#27407A', horizon: '#F2A65A', sun: '#FFE3A3', land: '#1B1F3A' },
  { zenith: '#5FA8D3', horizon: '#F6E7C1', sun: '#FFFFFF', land: '#9A6A3A' },
  { zenith: '#3A1F4D', horizon: '#E0735A', sun: '#FFD08A', land: '#24142E' },
] as const;

const CHURCH_PATH =
  'M120 300V230h20a45 45 0 0 1 42-45v-16h-9v-6h9v-10h6v10h9v6h-9v16a45 45 0 0 1 42 45h20V140' +
  'a20 20 0 0 1 17-20v-16h-9v-6h9V88h6v10h9v6h-9v16a20 20 0 0 1 17 20v115h8a28 28 0 0 1 56 0h8v45Z';

/** An SVG of a church on the horizon. `variant` selects the light and the composition. */
export function drawPicture(variant: number): string {
  const { zenith, horizon, sun, land } = PALETTES[variant % PALETTES.length] ?? PALETTES[0];
  const isMirrored = variant % 2 === 1;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 640 360">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${zenith}"/><stop offset="0.85" stop-color="${horizon}"/>
    </linearGradient>
    <rect width="640" height="360" fill="url(#sky)"/>
    <g transform="${isMirrored ? 'translate(640) scale(-1 1)' : 'scale(1)'}" fill="${land}">
      <circle cx="450" cy="190" r="38" fill="${sun}"/>
      <path d="${CHURCH_PATH}" transform="translate(50)"/>
      <path d="M0 280q160-30 320 5t320-20v95H0Z"/>
    </g>
  </svg>`;
}
