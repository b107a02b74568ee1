import { rejectReport } from '@/functions/src/reports/reviewReport';
import { createMember, saveContent } from '@/test/support/backend';
import { buildNewsItem } from '@/test/support/fixtures/news';
import {
  createPublishedReport,
  createSubmittedReport,
  fetchAsGuest,
} from '@/test/support/fixtures/reports';
import { serverContext } from '@/test/support/server';

let member;
beforeEach(async () => {
  member = await createMember({ displayName: 'Mariam' });
});

function fetchPage(reportId) {
  return fetchAsGuest(`${serverContext.publicBaseUrl}/reports/${reportId}`);
}

async function publishPage(overrides) {
  const report = await createPublishedReport(member, overrides);
  return { report, markup: await (await fetchPage(report.id)).text() };
}

test('the page has the Open Graph tags that Facebook reads', async () => {
  const { report, markup } = await publishPage();

  const tags = [...markup.matchAll(/property="og:(\w+)" content="([^"]*)"/g)];
  expect(Object.fromEntries(tags.map(([, name, content]) => [name, content]))).toMatchObject({
    type: 'article',
    url: `${serverContext.publicBaseUrl}/reports/${report.id}`,
    title: 'A new bell for our church',
    description: 'The parish gathered to hear it ring.',
    image: report.mediaUrl,
  });
});

test.each([
  ['A new bell', '<html lang="en" dir="ltr">'],
  ['جرس جديد لكنيستنا', '<html lang="ar" dir="rtl">'],
])('the page of "%s" starts with %s', async (title, expectedTag) => {
  const { markup } = await publishPage({ title });

  expect(markup).toContain(expectedTag);
});

test.each(['video', 'audio'])('the page of a %s report has a player', async (mediaType) => {
  const { report, markup } = await publishPage({ mediaType });

  expect(markup).toContain(`<${mediaType} src="${report.mediaUrl}" controls`);
});

test('the page links into the app', async () => {
  const { report, markup } = await publishPage();

  expect(markup).toContain(`href="naqous://reports/${report.id}"`);
});

test('every text of the reporter is escaped', async () => {
  const text = '"><b>bold</b>';
  member = await createMember({ displayName: text });

  const { markup } = await publishPage({ title: text, body: text, place: text, isNameShown: true });

  expect(markup).not.toContain('<b>');
  expect(markup).toContain('&quot;&gt;&lt;b&gt;bold&lt;/b&gt;');
});

test('the page of an anonymous report holds neither name nor uid', async () => {
  const { markup } = await publishPage();

  expect(markup).toContain('From a member of Naqous');
  expect(markup).not.toMatch(new RegExp(`Mariam|${member.id}`));
});

test('a submitted report gives 404', async () => {
  const report = await createSubmittedReport(member);

  expect((await fetchPage(report.id)).status).toBe(404);
});

test('a rejected report gives 404', async () => {
  const report = await createSubmittedReport(member);
  await rejectReport(serverContext, { reportId: report.id, reason: 'Out of focus' });

  expect((await fetchPage(report.id)).status).toBe(404);
});

test("an editor's news item gives 404", async () => {
  await saveContent('newsItems', [buildNewsItem({ id: 'article' })]);

  expect((await fetchPage('article')).status).toBe(404);
});

test('an id with a slash gives 404', async () => {
  expect((await fetchPage('a%2Fb')).status).toBe(404);
});
