import { toFormValues, toItemInput } from '../formValues';

test('an untranslated Arabic title opens in the Arabic input', () => {
  expect(toFormValues('sermons', { id: 'a', title: 'التوبة' }).titleAr).toBe('التوبة');
});

test('adding a translation keeps the original title', () => {
  const values = { id: 'a', title: 'التوبة', titleAr: 'التوبة', titleEn: 'Repentance' };

  expect(toItemInput('sermons', values).title).toBe('التوبة');
});

test('editing the title in its own language replaces the original', () => {
  expect(toItemInput('sermons', { id: 'a', title: 'Hope', titleEn: 'Faith' }).title).toBe('Faith');
});

test('clearing both inputs leaves the item without a title', () => {
  expect(toItemInput('sermons', { id: 'a', title: 'Hope', titleEn: ' ' }).title).toBeUndefined();
});
