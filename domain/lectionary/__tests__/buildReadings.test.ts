import { buildReadings, resolveRows } from '../buildReadings';

const BOOKS = [
  { index: 19, nameEn: 'Psalms', nameAr: 'مزامير' },
  { index: 68, nameEn: 'Tobit', nameAr: 'طوبيا' },
];

/** Psalm 1 has the verses 1, 2 and 4. */
function buildDay(rows, { language = 'en', verseText = 'verse' } = {}) {
  const verses = [1, 2, 4].map((index) => ({ index, text: `${verseText}${index}` }));
  const fullRows = rows.map((row) => ({ service: 'Liturgy', label: 'Psalm', ...row }));
  return buildReadings(resolveRows(fullRows, BOOKS), new Map([['19_1', verses]]), language);
}

test('a reading has one numbered verse a line and the full name of its book', () => {
  expect(buildDay([{ reference: 'Ps 1:1-2' }]).readings).toEqual([
    { service: 'Liturgy', label: 'Psalm', ref: 'Psalms 1:1-2', text: '1 verse1\n2 verse2' },
  ]);
});

test('an Arabic reading has Arabic names and digits', () => {
  expect(buildDay([{ reference: 'Ps 1:2,1' }], { language: 'ar' }).readings).toEqual([
    { service: 'القداس', label: 'المزمور', ref: 'مزامير ١: ٢، ١', text: '٢ verse2\n١ verse1' },
  ]);
});

test('a verse that the translation omits is skipped', () => {
  expect(buildDay([{ reference: 'Ps 1:2-4' }]).readings[0].text).toBe('2 verse2\n4 verse4');
});

test.each([
  ['a book that the Bible lacks', 'Tobit 1:1-5', 'Tobit 1:1-5'],
  ['a book that is not listed', 'Sus 1:1-64', 'Susanna 1:1-64'],
  ['verses of another numbering', 'Ps 1:4-20', 'Psalms 1:4-20'],
])('a passage from %s keeps only its reference', (_description, reference, ref) => {
  expect(buildDay([{ reference }]).readings).toMatchObject([{ ref, text: '' }]);
});

test('the missing part of a reading becomes a reading of its own', () => {
  expect(buildDay([{ reference: 'Ps 1:1; Ps 151:1-7' }]).readings).toMatchObject([
    { ref: 'Psalms 1:1', text: '1 verse1' },
    { ref: 'Psalms 151:1-7', text: '' },
  ]);
});

test('the verse of the day is the psalm of the Liturgy', () => {
  const day = buildDay([{ service: 'Matins', reference: 'Ps 1:4' }, { reference: 'Ps 1:1-2' }]);

  expect(day).toMatchObject({ verseRef: 'Psalms 1:1-2', verseText: 'verse1 verse2' });
});

test('a day without a Liturgy takes its first psalm as the verse', () => {
  expect(buildDay([{ service: 'First Hour', reference: 'Ps 1:4' }]).verseText).toBe('verse4');
});

test('the hours of the eve follow the services of the day', () => {
  const services = ['First Hour', 'Eve First Hour', 'Liturgy'];

  const { readings } = buildDay(services.map((service) => ({ service, reference: 'Ps 1:1' })));

  expect(readings.map(({ service }) => service)).toEqual([
    'First Hour',
    'Liturgy',
    'Eve First Hour',
  ]);
});

test('readings beyond the size of one document keep only their references', () => {
  const rows = Array(10).fill({ reference: 'Ps 1:1' });

  const { readings } = buildDay(rows, { verseText: 'ب'.repeat(70_000) });

  expect(readings.map(({ text }) => text !== '')).toEqual([
    ...Array(4).fill(true),
    ...Array(6).fill(false),
  ]);
});
