import { groupByService, splitVerseNumber } from '../readings';
import { formatSynaxarium, parseSynaxarium } from '../synaxarium';

test('readings of one service are grouped although others stand between them', () => {
  const readings = ['Matins', 'Liturgy', 'Matins'].map((service, index) => ({ service, index }));

  expect(groupByService(readings)).toEqual([
    { name: 'Matins', readings: [readings[0], readings[2]] },
    { name: 'Liturgy', readings: [readings[1]] },
  ]);
});

test.each([
  ['12 And he said', { verseNumber: '12', text: 'And he said' }],
  ['١٢ فقال', { verseNumber: '١٢', text: 'فقال' }],
  ['5000 men ate', { text: '5000 men ate' }],
])('the line "%s" is split into %j', (line, expectedParts) => {
  expect(splitVerseNumber(line)).toEqual(expectedParts);
});

test('a formatted Synaxarium is parsed back unchanged', () => {
  const commemorations = [
    { title: 'First', paragraphs: ['One.', 'Two.'] },
    { title: 'Second', paragraphs: ['Three.'] },
  ];

  expect(parseSynaxarium(formatSynaxarium(commemorations))).toEqual(commemorations);
});

test('a Synaxarium without a title is one commemoration', () => {
  expect(parseSynaxarium('One.\nTwo.')).toEqual([{ title: '', paragraphs: ['One.', 'Two.'] }]);
});
