import { listArticleParagraphs } from '../articleParagraphs';

test('the summary comes before the paragraphs of the body', () => {
  const paragraphs = listArticleParagraphs({ summary: 'Lead.', body: 'One.\r\n\r\nTwo.' });

  expect(paragraphs).toEqual(['Lead.', 'One.', 'Two.']);
});

test('an article without a body is its summary', () => {
  expect(listArticleParagraphs({ summary: 'Lead.' })).toEqual(['Lead.']);
});

test('a summary that is an excerpt of the body is not repeated', () => {
  const expected = ['The parish gathered.', 'The new bell rang for the first time on Sunday.'];
  const summary = 'The parish gathered. The new bell rang for the first […]';

  expect(listArticleParagraphs({ summary, body: expected.join('\n\n') })).toEqual(expected);
});
