/** One arm of the twelve-pointed Coptic cross, as an SVG path in a view box of -50 -50 100 100. */
export const CROSS_ARM_PATH =
  'M-3.5 -11.5L-10.5 -29.5L0 -39.5L10.5 -29.5L3.5 -11.5' +
  'M0 -39.5a4 4 0 1 1 0.01 0M-10.5 -29.5a3.7 3.7 0 1 1 0.01 -0.01M10.5 -29.5a3.7 3.7 0 1 0 -0.01 -0.01';

export const CROSS_ARM_ANGLES = [0, 90, 180, 270];
export const CROSS_CENTER_RADIUS = 9;
