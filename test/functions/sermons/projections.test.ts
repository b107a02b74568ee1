import { FieldPath } from 'firebase-admin/firestore';

import { parseSearchQuery } from '@/domain/search/searchTokens';
import { deleteContent } from '@/functions/src/content/writeContent';
import { admin, readDocument, saveContent } from '@/test/support/backend';
import { buildSermon, saveSermons } from '@/test/support/fixtures/sermons';

async function searchSermonIds(text = '') {
  const query = parseSearchQuery(text).reduce(
    (source, token) => source.where(new FieldPath('tokens', token), '==', true),
    admin.firestore.collection('sermonSearchEntries'),
  );
  return (await query.get()).docs.map((snapshot) => snapshot.get('sermonId'));
}

test('entries are listed newest first without an orderBy', async () => {
  await saveSermons([
    { id: 'a', publishedAt: '2025-12-31' },
    { id: 'b', publishedAt: '2026-01-01' },
  ]);

  expect(await searchSermonIds()).toEqual(['b', 'a']);
});

test('a translated title finds its sermon', async () => {
  await saveSermons([{ id: 'a', titleAr: 'حياة الشكر' }, { id: 'b' }]);

  expect(await searchSermonIds('شكر')).toEqual(['a']);
});

test("a speaker's name in either language finds their sermons", async () => {
  await saveSermons([{ id: 'a', speakerId: 'bishop-titus' }, { id: 'b' }]);

  expect(await searchSermonIds('titus الانبا')).toEqual(['a']);
});

test('a renamed speaker is found by the new name only', async () => {
  await saveSermons([{ id: 'a' }]);

  await saveContent('speakers', [{ id: 'father-luke', name: 'Bishop Silas', rank: 'bishop' }]);

  expect(await searchSermonIds('silas')).toEqual(['a']);
  expect(await searchSermonIds('luke')).toEqual([]);
});

test('a rename reaches more sermons than one commit holds', async () => {
  await saveSermons(Array.from({ length: 101 }, (_, index) => ({ id: `sermon-${index}` })));

  await saveContent('speakers', [{ id: 'father-luke', name: 'Silas' }]);

  expect(await searchSermonIds('silas')).toHaveLength(101);
});

test('a speaker who is saved after their sermons finds them', async () => {
  await saveContent('sermons', [buildSermon({ id: 'a', speakerId: 'silas' })]);

  await saveContent('speakers', [{ id: 'silas', name: 'Silas' }]);

  expect(await searchSermonIds('silas')).toEqual(['a']);
});

test('a changed date moves the entry and leaves no duplicate', async () => {
  await saveSermons([
    { id: 'a', publishedAt: '2025-01-01' },
    { id: 'b', publishedAt: '2025-06-01' },
  ]);

  await saveContent('sermons', [buildSermon({ id: 'a', publishedAt: '2026-01-01' })]);

  expect(await searchSermonIds()).toEqual(['a', 'b']);
});

test('a deleted sermon is no longer found', async () => {
  await saveSermons([{ id: 'a' }, { id: 'b' }]);

  await deleteContent(admin.firestore, 'sermons', ['a']);

  expect(await searchSermonIds()).toEqual(['b']);
});

test('a deleted topic leaves the filter entries', async () => {
  await saveSermons([]);

  await deleteContent(admin.firestore, 'topics', ['fasting']);

  expect(await readDocument('sermonFilterEntries/topic_fasting')).toBeUndefined();
  expect(await readDocument('sermonFilterEntries/topic_prayer')).toBeDefined();
});
