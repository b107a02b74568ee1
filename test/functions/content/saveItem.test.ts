import { deleteItemContract, saveItemContract } from '@/domain/content/contract';
import { importRowsContract } from '@/domain/imports/contract';
import { deleteItem } from '@/functions/src/content/deleteItem';
import { saveItem } from '@/functions/src/content/saveItem';
import {
  admin,
  createEditor,
  createMember,
  readDocument,
  saveContent,
} from '@/test/support/backend';
import { listItems } from '@/test/support/fixtures/content';
import { attachIdToken, callAs, serverContext } from '@/test/support/server';

const TOPIC = { id: 'prayer', name: 'Prayer' };
const SPEAKER = { id: 'markos', name: 'Markos', rank: 'priest' };
const SERMON = {
  id: 'hope',
  title: 'Hope',
  lang: 'en',
  speakerId: 'markos',
  topic: 'prayer',
  audioUrl: 'https://example.org/1.mp3',
  durationSec: 60,
  publishedAt: '2020-01-01',
};
const STATION = { id: 'hymns', name: 'Hymns', streamUrl: 'https://example.org/live' };
const SLOT = {
  id: 'vigil',
  stationId: 'hymns',
  weekday: 6,
  start: '23:00',
  end: '04:00',
  title: 'Vigil',
};
const NEWS_ITEM = {
  id: 'bell',
  title: 'A new bell',
  section: 'world',
  lang: 'en',
  summary: '',
  publishedAt: '2027-01-01T00:00:00.000Z',
};

const requestSave = (contentType, item, baseItem = null) =>
  saveItem(serverContext, { contentType, item, baseItem });
const requestDeletion = (contentType, id) => deleteItem(serverContext, { contentType, id });

async function saveSermon() {
  await saveContent('speakers', [SPEAKER]);
  await saveContent('topics', [TOPIC]);
  await saveContent('sermons', [SERMON]);
}

describe.each([
  { contract: saveItemContract, input: { contentType: 'topics', item: TOPIC, baseItem: null } },
  { contract: deleteItemContract, input: { contentType: 'topics', id: 'prayer' } },
  { contract: importRowsContract, input: { contentType: 'topics', rows: [], isDryRun: false } },
])('$contract.name', ({ contract, input }) => {
  test('accepts an editor', async () => {
    await expect(callAs(await createEditor(), contract, input)).resolves.toBeDefined();
  });

  test('refuses a guest', async () => {
    await expect(callAs(null, contract, input)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test('refuses an account with the editor role but without the claim', async () => {
    const member = await createMember();
    await admin.firestore.doc(`users/${member.id}`).update({ role: 'editor' });

    await expect(callAs(member, contract, input)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  test('refuses a demoted editor whose token still has the claim', async () => {
    const editor = await attachIdToken(await createEditor());
    await admin.firestore.doc(`users/${editor.id}`).update({ role: 'member' });

    await expect(callAs(editor, contract, input)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });
});

test('of two editors saving the same item at once, one gets a conflict', async () => {
  await saveContent('topics', [TOPIC]);

  const results = await Promise.all(
    ['Fasting', 'Mercy'].map((name) => requestSave('topics', { ...TOPIC, name }, TOPIC)),
  );

  expect(results.map(({ status }) => status).sort()).toEqual(['conflict', 'saved']);
});

test('saving an item that another editor deleted is a conflict', async () => {
  expect(await requestSave('topics', { ...TOPIC, name: 'Mercy' }, TOPIC)).toEqual({
    status: 'conflict',
    storedItem: null,
  });
});

test('repeating a save whose response was lost succeeds', async () => {
  await requestSave('topics', TOPIC);

  expect(await requestSave('topics', TOPIC)).toEqual({ status: 'saved' });
});

test('http media is refused', async () => {
  const { refusal } = await requestSave('stations', {
    ...STATION,
    streamUrl: 'http://example.org/live',
  });

  expect(refusal).toMatchObject({ reason: 'insecureMedia', field: 'streamUrl' });
});

test('a slot that overlaps another across midnight is refused with its title', async () => {
  await saveContent('stations', [STATION]);
  await saveContent('scheduleSlots', [SLOT]);

  const { refusal } = await requestSave('scheduleSlots', {
    ...SLOT,
    id: 'dawn',
    title: 'Dawn',
    weekday: 0,
    start: '03:00',
    end: '05:00',
  });

  expect(refusal).toMatchObject({ reason: 'overlappingSlot', value: 'Vigil' });
});

test('a sermon of a speaker that does not exist is refused', async () => {
  expect((await requestSave('sermons', SERMON)).refusal).toMatchObject({
    reason: 'unknownReference',
    field: 'speakerId',
  });
});

test('renaming a speaker updates the search tokens of their sermons', async () => {
  await saveSermon();

  await requestSave('speakers', { ...SPEAKER, name: 'Youssef' }, SPEAKER);

  const [{ tokens }] = await listItems('sermonSearchEntries');
  expect([tokens.youssef, tokens.markos]).toEqual([true, undefined]);
});

test('changing the date of a sermon leaves it one search entry', async () => {
  await saveSermon();

  await requestSave('sermons', { ...SERMON, publishedAt: '2021-01-01' }, SERMON);

  expect(await listItems('sermonSearchEntries')).toHaveLength(1);
});

test("renaming an item leaves it one entry in the editors' list", async () => {
  await saveContent('topics', [TOPIC]);

  await requestSave('topics', { ...TOPIC, name: 'Mercy' }, TOPIC);

  expect(await listItems('editorSearchEntries')).toMatchObject([{ title: 'Mercy' }]);
});

test("an edited daily entry becomes the editor's", async () => {
  await saveContent('dailyEntries', [
    { id: '2027-01-09_en', date: '2027-01-09', lang: 'en', source: 'lectionary' },
  ]);
  const entry = await readDocument('dailyEntries/2027-01-09_en');

  await requestSave('dailyEntries', { ...entry, contemplation: 'Be still.' }, entry);

  expect(await readDocument('dailyEntries/2027-01-09_en')).toMatchObject({ source: 'editor' });
});

test("a daily entry over Firestore's document limit is refused", async () => {
  const reading = { label: 'Gospel', ref: 'John 1', text: 'ع'.repeat(200_000) };
  const entry = { id: 'new', date: '2027-01-09', lang: 'ar', readings: Array(3).fill(reading) };

  const { refusal } = await requestSave('dailyEntries', entry);

  expect(refusal).toMatchObject({ reason: 'tooLong', field: 'readings' });
});

test('an editor cannot pass a news item off as a report', async () => {
  const { refusal } = await requestSave('newsItems', { ...NEWS_ITEM, source: 'report' });

  expect(refusal.reason).toBe('publishedReport');
});

test('a published report cannot be edited as a news item', async () => {
  await saveContent('newsItems', [{ ...NEWS_ITEM, source: 'report' }]);

  const { refusal } = await requestSave('newsItems', { ...NEWS_ITEM, title: 'Changed' }, NEWS_ITEM);

  expect(refusal.reason).toBe('publishedReport');
});

test('deleting a speaker in use keeps the speaker and says what uses them', async () => {
  await saveSermon();

  const { usages } = await requestDeletion('speakers', 'markos');

  expect(usages).toEqual([{ source: 'sermons', count: 1, exampleTitle: 'Hope' }]);
  expect(await readDocument('speakers/markos')).toBeDefined();
});

test('deleting a station deletes its schedule', async () => {
  await saveContent('stations', [STATION]);
  await saveContent('scheduleSlots', [SLOT]);

  await requestDeletion('stations', 'hymns');

  expect(await listItems('scheduleSlots')).toEqual([]);
});
