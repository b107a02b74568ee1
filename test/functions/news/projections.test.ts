import { deleteContent } from '@/functions/src/content/writeContent';
import { admin, readDocument } from '@/test/support/backend';
import { saveNewsItems } from '@/test/support/fixtures/news';

test('a headline holds no article text', async () => {
  await saveNewsItems([{ id: 'a', body: 'The whole article.' }]);

  const fieldNames = Object.keys(await readDocument('newsHeadlines/a')).sort();

  expect(fieldNames).toEqual(['id', 'lang', 'publishedAt', 'section', 'source', 'title']);
});

test('deleting a news item deletes its headline', async () => {
  await saveNewsItems([{ id: 'a' }]);

  await deleteContent(admin.firestore, 'newsItems', ['a']);

  expect(await readDocument('newsHeadlines/a')).toBeUndefined();
});
