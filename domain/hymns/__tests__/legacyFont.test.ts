import { convertLegacyCoptic, isLegacyCoptic } from '../legacyFont';

describe('convertLegacyCoptic', () => {
  test.each([
    ['the small letters', "abgdezy;iklmnxoprctuv,'wsfqhj[]", 'ⲁⲃⲅⲇⲉⲍⲏⲑⲓⲕⲗⲙⲛⲝⲟⲡⲣⲥⲧⲩⲫⲭⲯⲱϣϥϧϩϫϭϯ'],
    ['the capitals', 'ABGDEZY:IKLMNXOPRCTUV<"WSFQHJ{}', 'ⲀⲂⲄⲆⲈⲌⲎⲐⲒⲔⲖⲘⲚⲜⲞⲠⲢⲤⲦⲨⲪⲬⲮⲰϢϤϦϨϪϬϮ'],
    ['a jinkim, which moves after its letter', '`nte ~Viwt', 'ⲛ̀ⲧⲉ Ⲫ̀ⲓⲱⲧ'],
    ['overlines, which move after their letters', 'P=,=c', 'Ⲡⲭ̅ⲥ̅'],
    ['the at sign, which is a colon', 'nai nan@', 'ⲛⲁⲓ ⲛⲁⲛ:'],
  ])('converts %s', (_, legacyText, expected) => {
    expect(convertLegacyCoptic(legacyText)).toBe(expected);
  });

  test('keeps verse breaks, digits and choir signs', () => {
    expect(convertLegacyCoptic('Amyn (3).\n\n+ Amyn')).toBe('Ⲁⲙⲏⲛ (3).\n\n+ Ⲁⲙⲏⲛ');
  });

  test('leaves a line of Unicode Coptic as it is', () => {
    expect(convertLegacyCoptic('Ⲁⲙⲏⲛ: ⲛⲁⲓ,\nnan')).toBe('Ⲁⲙⲏⲛ: ⲛⲁⲓ,\nⲛⲁⲛ');
  });
});

describe('isLegacyCoptic', () => {
  test.each(['Tenouwst `mViwt', '<ere ne Maria', 'Agioc ic,uroc', 'Ⲁⲙⲏⲛ\n\nnai nan@'])(
    'recognises %j',
    (text) => expect(isLegacyCoptic(text)).toBe(true),
  );

  test.each(['', 'Ⲁ̀ⲙⲏⲛ: ⲛⲁⲓ ⲛⲁⲛ', 'ارحمنا يا الله', "Hail, O Mary; the Lord's [own] mother:"])(
    'does not recognise %j',
    (text) => expect(isLegacyCoptic(text)).toBe(false),
  );
});
