import { FORMATTERS } from '../formatters';

const { ar, en } = FORMATTERS;

test('plurals use the polyfill that Hermes needs, not the built-in rules of Node', () => {
  expect(Intl.PluralRules.polyfilled).toBe(true);
});

test.each([
  [1, 'دقيقة'],
  [2, 'دقيقتان'],
  [5, '٥ دقائق'],
  [48, '٤٨ دقيقة'],
  [125, 'ساعتان و٥ دقائق'],
])('%i minutes in Arabic is %s', (minutes, expected) => {
  expect(ar.formatDuration(minutes * 60)).toBe(expected);
});

test.each([
  [20, '1 min'],
  [5880, '1 h 38 min'],
  [7200, '2 h'],
])('%i seconds in English is %s', (durationSec, expected) => {
  expect(en.formatDuration(durationSec)).toBe(expected);
});

test.each([
  [750, '12:30'],
  [3723, '1:02:03'],
  [-1, '0:00'],
])('position %i is %s', (positionSec, expected) => {
  expect(en.formatPosition(positionSec)).toBe(expected);
});

test('Arabic numbers have Arabic-Indic digits and separators', () => {
  expect(ar.formatNumber(10412.5)).toBe('١٠٬٤١٢٫٥');
});

test('the day on which Cairo has no midnight keeps its date', () => {
  expect(ar.formatDate('2027-04-30', 'full')).toBe('الجمعة ٣٠ أبريل ٢٠٢٧');
});

test.each([
  [5, 'منذ ٥ دقائق'],
  [2 * 60, 'منذ ساعتين'],
  [12 * 24 * 60, 'منذ ١٢ يومًا'],
])('%i minutes ago in Arabic is %s', (minutes, expected) => {
  expect(ar.formatTimeAgo(new Date(Date.now() - minutes * 60_000))).toBe(expected);
});
