import { readFileSync } from 'node:fs';

import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import {
  ALL_ACTORS,
  createGetRequest,
  createListRequest,
  findAllowedActors,
  isAllowed,
  seedDocuments,
} from './actors';

const PUBLIC_COLLECTIONS = [
  'channels',
  'dailyEntries',
  'episodes',
  'forums',
  'hymnIndexes',
  'hymnListEntries',
  'hymnSearchEntries',
  'hymns',
  'movies',
  'newsHeadlines',
  'newsItems',
  'recordings',
  'scheduleSlots',
  'seasons',
  'series',
  'sermonFilterEntries',
  'sermonSearchEntries',
  'sermons',
  'speakers',
  'stationSchedules',
  'stations',
  'topics',
];
const EDITOR_COLLECTIONS = [
  'contactMessages',
  'editorSearchEntries',
  'feeds',
  'lectionaryStatus',
  'streamChecks',
];
const SERVER_ONLY_COLLECTIONS = [
  'contentKeys',
  'dailyEntryHashes',
  'deletedContent',
  'feedStates',
  'lectionarySources',
  'mediaRecords',
  'reportQuotas',
  'unnamed',
];

// The collection, the actors who get one document, and the actors who list all of them.
const READ_ACCESS = [
  ...PUBLIC_COLLECTIONS.map((name) => [name, ALL_ACTORS, ALL_ACTORS]),
  ...EDITOR_COLLECTIONS.map((name) => [name, ['editor'], ['editor']]),
  ...SERVER_ONLY_COLLECTIONS.map((name) => [name, [], []]),
  ['hymns/existing/unnamed', [], []],
  ['users/owner/unnamed', [], []],
  ['publicProfiles', ALL_ACTORS, []],
  ['reports', ['editor', 'owner'], ['editor']],
];

describe.each(READ_ACCESS)('%s', (name, expectedGetters, expectedListers) => {
  const path = `${name}/existing`;

  beforeEach(() => seedDocuments({ [path]: { userId: 'owner' } }));

  test('is read only by the actors in its row', async () => {
    expect(await findAllowedActors(createGetRequest(path))).toEqual(expectedGetters);
    expect(await findAllowedActors(createListRequest(name))).toEqual(expectedListers);
  });

  test('is written by no client', async () => {
    const requests = [
      (firestore, uid) => setDoc(doc(firestore, name, uid), { userId: uid }),
      (firestore) => updateDoc(doc(firestore, path), { status: 'published' }),
      (firestore) => deleteDoc(doc(firestore, path)),
    ];

    for (const request of requests) expect(await findAllowedActors(request)).toEqual([]);
  });
});

test('the table has a row for every collection that the rules list for reading', () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  const lists = rules.match(/allow read: if collection in \[[^\]]+/g).join();
  const listedNames = [...lists.matchAll(/'(\w+)'/g)].map(([, name]) => name);

  expect(listedNames.sort()).toEqual([...PUBLIC_COLLECTIONS, ...EDITOR_COLLECTIONS].sort());
});

describe('editor access', () => {
  test.each([
    ['the role without the claim', 'otherMember', {}],
    ['an editor with deletionRequestedAt', 'editor', { deletionRequestedAt: new Date() }],
    ['an editor with bannedAt', 'editor', { bannedAt: new Date() }],
  ])('is denied to %s', async (_title, actor, fields) => {
    await seedDocuments({ [`users/${actor}`]: { role: 'editor', ...fields } });

    expect(await isAllowed(actor, createListRequest('reports'))).toBe(false);
  });
});
