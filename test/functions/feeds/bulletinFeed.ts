import { fetchFeed } from '@/functions/src/feeds/importFeeds';
import { admin, saveContent } from '@/test/support/backend';
import { startLoopbackServer } from '@/test/support/loopbackServer';
import { serverContext } from '@/test/support/server';

/** Saves a feed on a loopback server and returns its response, which a test may change. */
export async function publishFeed(body, settings = {}) {
  const feedResponse = { status: 200, body };
  const url = await startLoopbackServer((_request, response) =>
    response.writeHead(feedResponse.status).end(feedResponse.body),
  );
  await saveContent('feeds', [
    { id: 'bulletin', name: 'The Bulletin', url, lang: 'en', section: 'world', ...settings },
  ]);
  return feedResponse;
}

export function importBulletin(dependencies = {}) {
  return fetchFeed({ ...serverContext, ...dependencies }, { feedId: 'bulletin' });
}

export async function listSortedItems(collectionName, orderField = 'title') {
  const { docs } = await admin.firestore.collection(collectionName).orderBy(orderField).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function listTitles(collectionName) {
  return (await listSortedItems(collectionName)).map((item) => item.title);
}
