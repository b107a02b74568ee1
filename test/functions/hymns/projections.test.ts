import { listSeasons, SEASON_INDEX_PATH, seasonIndexSchema } from '@/domain/hymns/catalogue';
import { deleteContent } from '@/functions/src/content/writeContent';
import { admin, readDocument, saveContent } from '@/test/support/backend';
import { buildHymn, saveHymns } from '@/test/support/fixtures/hymns';

async function readIndex() {
  return seasonIndexSchema.parse(await readDocument(SEASON_INDEX_PATH));
}

async function readCounts() {
  return listSeasons(await readIndex()).map(({ id, hymnCount, courseHymnCount }) => [
    id,
    hymnCount,
    courseHymnCount,
  ]);
}

beforeEach(() => saveHymns([buildHymn(), buildHymn({ id: 'agios', inCourse: false })]));

test('saving a hymn again does not count it twice', async () => {
  await saveContent('hymns', [buildHymn({ titleEn: 'Renamed' })]);

  expect(await readCounts()).toEqual([
    ['annual', 2, 1],
    ['kiahk', 0, 0],
  ]);
});

test('two overlapping writes of one new hymn count it once', async () => {
  const hymn = buildHymn({ id: 'epouro' });

  await Promise.all([saveContent('hymns', [hymn]), saveContent('hymns', [hymn])]);

  expect(await readCounts()).toContainEqual(['annual', 3, 2]);
});

test('a moved hymn is counted and recorded in its new season', async () => {
  await saveContent('hymns', [buildHymn({ seasonId: 'kiahk' })]);

  expect(await readCounts()).toEqual([
    ['annual', 1, 0],
    ['kiahk', 1, 1],
  ]);
  expect((await readIndex()).movedHymns).toEqual({ tenouosht: 'kiahk' });
});

test('a hymn that enters the course for the first time is not recorded as moved', async () => {
  await saveContent('hymns', [buildHymn({ id: 'agios' })]);

  expect((await readIndex()).movedHymns).toEqual({});
});

test('a deleted hymn that is created again is recorded in its present season', async () => {
  await deleteContent(admin.firestore, 'hymns', ['tenouosht']);

  await saveContent('hymns', [buildHymn({ seasonId: 'kiahk' })]);

  expect((await readIndex()).movedHymns).toEqual({ tenouosht: 'kiahk' });
});

test('deleting a hymn deletes its list and search entries', async () => {
  await deleteContent(admin.firestore, 'hymns', ['tenouosht']);

  expect(await readDocument('hymnListEntries/tenouosht')).toBeUndefined();
  expect(await readDocument('hymnSearchEntries/tenouosht')).toBeUndefined();
});

test('deleting a season removes it from the index', async () => {
  await deleteContent(admin.firestore, 'seasons', ['kiahk']);

  expect(await readCounts()).toEqual([['annual', 2, 1]]);
});

test('the list entry of a very long hymn stays small', async () => {
  await saveContent('hymns', [buildHymn({ textCoptic: 'ⲁⲗⲗⲏⲗⲟⲩⲓⲁ '.repeat(5000) })]);

  expect(JSON.stringify(await readDocument('hymnListEntries/tenouosht')).length).toBeLessThan(300);
});
