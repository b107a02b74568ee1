import { SeriesQueue } from '../seriesQueue';

function buildPart(index, seriesId = 'john') {
  return { kind: 'sermon', id: `${seriesId}-${index}`, series: { id: seriesId, index } };
}

function createQueue(downloadedItems = []) {
  const fetchFollowingItems = jest.fn(async ({ series }, count) =>
    Array.from({ length: count }, (_, index) => buildPart(series.index + index + 1, series.id)),
  );
  const queue = new SeriesQueue({ fetchFollowingItems, getDownloadedItems: () => downloadedItems });

  async function playItem(item) {
    queue.setCurrentItem(item);
    await queue.loadItems();
  }
  const getQueuedIds = () => queue.store.getState().items.map((item) => item.id);
  return { playItem, getQueuedIds, fetchFollowingItems };
}

test('a sermon outside a series costs no request', async () => {
  const { playItem, fetchFollowingItems } = createQueue();

  await playItem({ kind: 'sermon', id: 'single' });

  expect(fetchFollowingItems).not.toHaveBeenCalled();
});

test('moving to the next part reuses the queue', async () => {
  const { playItem, getQueuedIds, fetchFollowingItems } = createQueue();
  await playItem(buildPart(1));

  await playItem(buildPart(2));

  expect(getQueuedIds()[0]).toBe('john-3');
  expect(fetchFollowingItems).toHaveBeenCalledTimes(1);
});

test('the queue is refilled before it runs out', async () => {
  const { playItem, getQueuedIds } = createQueue();
  await playItem(buildPart(1));

  await playItem(buildPart(10));

  expect(getQueuedIds().at(-1)).toBe('john-20');
});

test('offline, the queue holds the downloaded parts up to the first gap', async () => {
  const downloadedItems = [buildPart(5), buildPart(3), buildPart(2, 'acts'), buildPart(2)];
  const { playItem, getQueuedIds, fetchFollowingItems } = createQueue(downloadedItems);
  fetchFollowingItems.mockRejectedValue(new Error('offline'));

  await playItem(buildPart(1));

  expect(getQueuedIds()).toEqual(['john-2', 'john-3']);
});

test('a late response for the previous item is discarded', async () => {
  const { playItem, getQueuedIds } = createQueue();

  await Promise.all([playItem(buildPart(1)), playItem({ kind: 'station', id: 'hymns' })]);

  expect(getQueuedIds()).toEqual([]);
});
