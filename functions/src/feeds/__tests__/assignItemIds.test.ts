import { assignItemIds } from '../assignItemIds';

const FEED = { id: 'bulletin', target: 'news', lang: 'en' };

function getItemId(item, feed = FEED) {
  return assignItemIds(feed, [{ title: 'Title', ...item }])[0].id;
}

test('the id of a known item never changes', () => {
  expect(getItemId({ guid: 'https://news.example/1' })).toBe('feed-8f8e655055bd19249b2851b6');
});

test('an item keeps its id when its title and link are corrected', () => {
  expect(getItemId({ guid: '17', title: 'New', link: 'https://news.example/new' })).toBe(
    getItemId({ guid: '17', title: 'Old', link: 'https://news.example/old' }),
  );
});

test('a position appended to the guid does not change the id', () => {
  expect(getItemId({ guid: 'https://news.example/1#0' })).toBe(
    getItemId({ guid: 'https://news.example/1#4' }),
  );
});

test('two feeds that number their items do not share ids', () => {
  expect(getItemId({ guid: '17' })).not.toBe(getItemId({ guid: '17' }, { ...FEED, id: 'other' }));
});

test('an article that two feeds list has one id', () => {
  const item = { link: 'https://news.example/1' };

  expect(getItemId(item)).toBe(getItemId(item, { ...FEED, id: 'other' }));
});

test('items with one link and different titles are all kept', () => {
  const items = ['A', 'B'].map((title) => ({ title, link: 'https://parish.example/' }));

  expect(assignItemIds(FEED, items)).toHaveLength(2);
});

test('an item that is listed twice is kept once', () => {
  const item = { title: 'A', guid: '17' };

  expect(assignItemIds(FEED, [item, item])).toHaveLength(1);
});
