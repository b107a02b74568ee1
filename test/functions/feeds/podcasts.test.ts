import { deleteContent } from '@/functions/src/content/writeContent';
import { admin, mediaOrigin, saveContent } from '@/test/support/backend';
import { importCsv, SERMON_HEADER } from '@/test/support/fixtures/content';
import { buildArticleXml, buildEpisodeXml, buildRss } from '@/test/support/fixtures/feeds';

import { importBulletin, listSortedItems, publishFeed } from './bulletinFeed';

const SERMON_SETTINGS = { target: 'sermons', speakerId: 'luke', topic: 'prayer', seriesId: 'john' };

const FIRST_EPISODE = buildEpisodeXml('First', 'Sun, 01 Mar 2020 23:00:00 GMT');
const SECOND_EPISODE = buildEpisodeXml('Second', 'Sun, 08 Mar 2020 10:00:00 GMT');

test('a podcast becomes a sermon series with its oldest episode first', async () => {
  await publishFeed(buildRss(SECOND_EPISODE, FIRST_EPISODE), SERMON_SETTINGS);

  await importBulletin();

  expect(await listSortedItems('sermonSearchEntries', 'seriesSortKey')).toMatchObject([
    {
      title: 'First',
      seriesId: 'john',
      seriesIndex: 1,
      durationSec: 2710,
      publishedAt: '2020-03-02',
    },
    { title: 'Second', seriesIndex: 2 },
  ]);
});

test('a new episode continues the series after the feed has dropped older ones', async () => {
  const feedResponse = await publishFeed(buildRss(FIRST_EPISODE), SERMON_SETTINGS);
  await importBulletin();

  feedResponse.body = buildRss(SECOND_EPISODE);
  await importBulletin();

  expect(await listSortedItems('sermons')).toMatchObject([{ seriesIndex: 1 }, { seriesIndex: 2 }]);
});

test("a podcast becomes a station's episodes", async () => {
  await publishFeed(buildRss(FIRST_EPISODE), { target: 'episodes', stationId: 'youth' });

  await importBulletin();

  expect(await listSortedItems('episodes')).toMatchObject([
    { stationId: 'youth', audioUrl: 'https://audio.example/First.mp3', durationSec: 2710 },
  ]);
});

test('http:// audio is refused with insecureMedia and the other episodes are added', async () => {
  const insecureEpisode = buildEpisodeXml('Insecure', '2020-03-09', 'http://audio.example');
  await publishFeed(buildRss(insecureEpisode, FIRST_EPISODE), SERMON_SETTINGS);

  expect(await importBulletin()).toEqual({ addedCount: 1, error: 'insecureMedia' });
});

test('a refused episode is added once its audio moves to https://', async () => {
  const insecureEpisode = buildEpisodeXml('First', '2020-03-01', 'http://audio.example');
  const feedResponse = await publishFeed(buildRss(insecureEpisode), SERMON_SETTINGS);
  await importBulletin();

  feedResponse.body = buildRss(FIRST_EPISODE);

  expect(await importBulletin()).toEqual({ addedCount: 1 });
});

test('http:// audio from an accepted origin is added', async () => {
  await publishFeed(buildRss(buildEpisodeXml('A', '2020-03-01', mediaOrigin)), SERMON_SETTINGS);

  expect(await importBulletin()).toEqual({ addedCount: 1 });
});

test('a news feed entered as a podcast has noAudio', async () => {
  await publishFeed(buildRss(buildArticleXml('A')), SERMON_SETTINGS);

  expect(await importBulletin()).toEqual({ addedCount: 0, error: 'noAudio' });
});

describe('a sermon that is both in the podcast and in a CSV file', () => {
  const csv = `${SERMON_HEADER}\nFirst,Luke,Prayer,https://audio.example/First.mp3,45:10,2020-03-02`;

  beforeEach(async () => {
    await saveContent('speakers', [{ id: 'luke', name: 'Luke' }]);
    await publishFeed(buildRss(FIRST_EPISODE), SERMON_SETTINGS);
  });

  test('is stored once when the podcast comes first', async () => {
    await importBulletin();

    await importCsv('sermons', csv);

    expect(await listSortedItems('sermons')).toHaveLength(1);
  });

  test('does not come back from the podcast after an editor deletes it', async () => {
    await importCsv('sermons', csv);
    await importBulletin();
    const [{ id }] = await listSortedItems('sermons');
    await deleteContent(admin.firestore, 'sermons', [id]);
    await publishFeed(buildRss(SECOND_EPISODE, FIRST_EPISODE), SERMON_SETTINGS);

    await importBulletin();

    expect(await listSortedItems('sermons')).toMatchObject([{ title: 'Second' }]);
  });

  test('is stored once when the file comes first', async () => {
    await importCsv('sermons', csv);

    await importBulletin();

    expect(await listSortedItems('sermons')).toHaveLength(1);
  });
});
