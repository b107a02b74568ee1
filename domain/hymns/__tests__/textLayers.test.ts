import { listVisibleLayers, listVisibleVerses } from '../textLayers';

test('the pronunciation can be shown without the Coptic letters', () => {
  const texts = { textCoptic: 'ⲁ', textEn: 'a', textAr: '' };

  expect(listVisibleLayers(texts, ['coptic'])).toEqual(['pronunciation', 'en']);
});

test('a hymn whose only text is hidden shows that text', () => {
  expect(listVisibleLayers({ textCoptic: '', textEn: '', textAr: 'أ' }, ['ar'])).toEqual(['ar']);
});

test('hiding an unaligned translation leaves no empty verses', () => {
  const texts = { textCoptic: 'ⲁ', textEn: 'a\n\nb', textAr: '' };

  expect(listVisibleVerses(texts, ['en'])).toMatchObject([{ textCoptic: 'ⲁ' }]);
});
