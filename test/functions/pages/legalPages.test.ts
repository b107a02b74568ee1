import { PUBLISHER_EMAIL } from '@/dev/backend/address';
import { LANGUAGES } from '@/domain/fields';
import { LEGAL_DOCUMENT_IDS } from '@/domain/legal/legalDocument';
import { LEGAL_DOCUMENTS } from '@/domain/legal/legalDocuments';
import { serverContext } from '@/test/support/server';

async function fetchPage(path, headers = {}) {
  const response = await fetch(serverContext.publicBaseUrl + path, {
    headers: { Connection: 'close', ...headers },
  });
  return { status: response.status, headers: response.headers, markup: await response.text() };
}

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(LEGAL_DOCUMENT_IDS)(
    'the %s page holds the whole text that the app shows',
    async (id) => {
      const texts = LEGAL_DOCUMENTS[id][language].sections.flatMap(
        ({ heading, paragraphs = [], listItems = [] }) => [heading, ...paragraphs, ...listItems],
      );

      const { markup } = await fetchPage(`/legal/${id}?lang=${language}`);

      expect(texts.filter((text) => !markup.includes(text))).toEqual([]);
    },
  );
});

test.each([
  ['en-US,en;q=0.9', 'lang="en" dir="ltr"'],
  ['ar-EG,en;q=0.5', 'lang="ar" dir="rtl"'],
  ['fr', 'lang="ar" dir="rtl"'],
])('a browser that accepts %s gets %s', async (acceptedLanguages, attributes) => {
  const { markup } = await fetchPage('/legal/terms', { 'Accept-Language': acceptedLanguages });

  expect(markup).toContain(`<html ${attributes}>`);
});

test("the deletion page links to the publisher's address", async () => {
  const { markup } = await fetchPage('/legal/deletion');

  expect(markup).toContain(`href="mailto:${PUBLISHER_EMAIL}"`);
});

test('a page allows no script', async () => {
  const { headers } = await fetchPage('/legal/privacy');

  expect(headers.get('Content-Security-Policy')).toMatch(/^default-src 'none';(?!.*script-src)/);
});

test('an unknown path gives the not-found page', async () => {
  expect(await fetchPage('/legal/cookies?lang=en')).toMatchObject({
    status: 404,
    markup: expect.stringContaining('Page not found'),
  });
});
