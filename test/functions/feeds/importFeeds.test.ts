import { fetchFeedContract } from '@/domain/feeds/contracts';
import { deleteContent } from '@/functions/src/content/writeContent';
import { importFeeds } from '@/functions/src/feeds/importFeeds';
import { createHttpClient, HttpError } from '@/functions/src/http/httpClient';
import {
  admin,
  createEditor,
  createMember,
  readDocument,
  saveContent,
} from '@/test/support/backend';
import { buildArticleXml, buildRss } from '@/test/support/fixtures/feeds';
import { callAs, serverContext } from '@/test/support/server';

import { importBulletin, listSortedItems, listTitles, publishFeed } from './bulletinFeed';

describe('news', () => {
  test("an item is stored with the feed's section, language and name", async () => {
    await publishFeed(buildRss(buildArticleXml('A')));

    await importBulletin();

    expect(await listSortedItems('newsItems')).toMatchObject([
      { title: 'A', section: 'world', lang: 'en', source: 'feed', sourceName: 'The Bulletin' },
    ]);
  });

  test("a date without an offset is read in the feed's zone", async () => {
    const pubDate = '<pubDate>الأربعاء، 18 نوفمبر 2020 01:00 م</pubDate>';
    await publishFeed(buildRss(buildArticleXml('A', pubDate)), { timeZone: 'Asia/Dubai' });

    await importBulletin();

    const [item] = await listSortedItems('newsItems');
    expect(item.publishedAt.toDate()).toEqual(new Date('2020-11-18T09:00:00Z'));
  });

  test('importing twice adds nothing', async () => {
    await publishFeed(buildRss(buildArticleXml('A'), buildArticleXml('B')));
    await importBulletin();

    expect(await importBulletin()).toEqual({ addedCount: 0 });
    expect(await listTitles('newsHeadlines')).toEqual(['A', 'B']);
  });

  test('concurrent imports add each item once', async () => {
    await publishFeed(buildRss(buildArticleXml('A')));

    const results = await Promise.all([importBulletin(), importBulletin()]);

    expect(results.map((result) => result.addedCount).sort()).toEqual([0, 1]);
  });

  test('an item without a date keeps the time at which it was first seen', async () => {
    const feedResponse = await publishFeed(buildRss(buildArticleXml('A')));
    await importBulletin();
    const [{ publishedAt: expected }] = await listSortedItems('newsItems');

    feedResponse.body = buildRss(buildArticleXml('B'), buildArticleXml('A'));
    await importBulletin();

    expect((await listSortedItems('newsItems'))[0].publishedAt).toEqual(expected);
  });

  test('a date in the future becomes the time of the import', async () => {
    await publishFeed(buildRss(buildArticleXml('A', '<pubDate>2999-01-01</pubDate>')));

    await importBulletin();

    const [item] = await listSortedItems('newsItems');
    expect(item.publishedAt.toMillis()).toBeLessThanOrEqual(Date.now());
  });

  test('an item that an editor changed is not overwritten', async () => {
    const feedResponse = await publishFeed(buildRss(buildArticleXml('A')));
    await importBulletin();
    const [item] = await listSortedItems('newsItems');
    await saveContent('newsItems', [{ ...item, title: 'A, corrected' }]);

    feedResponse.body = buildRss(buildArticleXml('B'), buildArticleXml('A'));
    await importBulletin();

    expect(await listTitles('newsItems')).toEqual(['A, corrected', 'B']);
  });

  test('an item that an editor deleted does not come back', async () => {
    const feedResponse = await publishFeed(buildRss(buildArticleXml('A')));
    await importBulletin();
    const [item] = await listSortedItems('newsItems');
    await deleteContent(admin.firestore, 'newsItems', [item.id]);

    feedResponse.body = buildRss(buildArticleXml('B'), buildArticleXml('A'));
    await importBulletin();

    expect(await listTitles('newsHeadlines')).toEqual(['B']);
  });

  test('an item with an http:// picture is stored without it', async () => {
    const picture = '<media:thumbnail url="http://news.example/a.jpg"/>';
    await publishFeed(buildRss(buildArticleXml('A', picture)));

    await importBulletin();

    expect((await listSortedItems('newsItems'))[0]).not.toHaveProperty('imageUrl');
  });
});

describe('failures', () => {
  test.each([
    ['malformed', { body: '<html></html>' }],
    ['unreachable', { status: 503 }],
    ['tooLarge', { body: Buffer.alloc(20_000_001) }],
  ])('%s is recorded on the feed and does not stop the others', async (expected, failure) => {
    Object.assign(await publishFeed(buildRss(), { id: 'broken' }), failure);
    await publishFeed(buildRss(buildArticleXml('A')));

    await importFeeds(serverContext);

    expect((await readDocument('feeds/broken')).lastError).toBe(expected);
    expect(await listTitles('newsItems')).toEqual(['A']);
  });

  test('a feed that does not arrive within 15 seconds is a timeout', async () => {
    await publishFeed(buildRss());
    const fetchBody = jest.fn().mockRejectedValue(new HttpError('timeout', 'timeoutMs exceeded'));

    const { error } = await importBulletin({ httpClient: { fetchBody } });

    expect(error).toBe('timeout');
    expect(fetchBody.mock.calls[0][1].timeoutMs).toBe(15_000);
  });

  test('production refuses a feed on a private address', async () => {
    await publishFeed(buildRss(buildArticleXml('A')));
    const httpClient = createHttpClient({ allowedPrivateAddresses: [] });

    expect(await importBulletin({ httpClient })).toEqual({
      addedCount: 0,
      error: 'privateAddress',
    });
  });

  test('a news feed without a section has incompleteSettings', async () => {
    await publishFeed(buildRss(buildArticleXml('A')), { section: undefined });

    expect(await importBulletin()).toEqual({ addedCount: 0, error: 'incompleteSettings' });
  });

  test('a successful import clears lastError and changes no setting', async () => {
    await publishFeed(buildRss(), { lastError: 'timeout' });
    const feedBefore = await readDocument('feeds/bulletin');

    await importBulletin();

    expect(await readDocument('feeds/bulletin')).toEqual({
      ...feedBefore,
      lastError: undefined,
      lastFetchedAt: expect.anything(),
    });
  });
});

describe('the fetchFeed callable', () => {
  test('an editor imports one feed now', async () => {
    await publishFeed(buildRss(buildArticleXml('A')));

    const result = await callAs(await createEditor(), fetchFeedContract, { feedId: 'bulletin' });

    expect(result).toEqual({ addedCount: 1 });
  });

  test('a member is refused', async () => {
    await expect(
      callAs(await createMember(), fetchFeedContract, { feedId: 'bulletin' }),
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  test('an unknown feedId is not found', async () => {
    await expect(importBulletin()).rejects.toMatchObject({ code: 'not-found' });
  });
});
