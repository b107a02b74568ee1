import { parseFeedItems } from '@/functions/src/feeds/parseFeedItems';
import { buildArticleXml, buildRss } from '@/test/support/fixtures/feeds';

const OPTIONS = { feedUrl: 'https://news.example/feeds/all.xml', timeZone: 'Africa/Cairo' };
const WINDOWS_1256_TITLE = '<title>\xE3\xD5\xD1</title>';

function parseXml(xml) {
  return parseFeedItems(Buffer.from(xml), OPTIONS);
}

function parseItem(content) {
  return parseXml(buildRss(content))[0];
}

function parseDescription(html) {
  return parseItem(buildArticleXml('Title', `<description><![CDATA[${html}]]></description>`));
}

test('items keep the order of the feed', () => {
  const items = parseXml(buildRss(buildArticleXml('B'), buildArticleXml('A')));

  expect(items.map((item) => item.title)).toEqual(['B', 'A']);
});

test('an Atom entry gives its alternate link, text and date', () => {
  const [item] = parseXml(`<feed xmlns="http://www.w3.org/2005/Atom"><title>Feed</title><entry>
    <title>The &lt;b&gt; element</title><updated>2026-11-18T10:00:00Z</updated>
    <link rel="edit" href="/edit/1"/><link href="/1"/>
    <summary type="html">&lt;b&gt;Bold&lt;/b&gt; text</summary></entry></feed>`);

  expect(item).toMatchObject({
    title: 'The <b> element',
    link: 'https://news.example/1',
    summary: 'Bold text',
    publishedAt: new Date('2026-11-18T10:00:00Z'),
  });
});

test('an RDF item gives its Dublin Core date', () => {
  const [item] = parseXml(`<rdf:RDF xmlns="http://purl.org/rss/1.0/"
    xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns:dc="http://purl.org/dc/elements/1.1/">
    <channel><title>Feed</title></channel>
    <item>${buildArticleXml('A', '<dc:date>2026-11-18T10:00:00Z</dc:date>')}</item></rdf:RDF>`);

  expect(item).toMatchObject({ title: 'A', publishedAt: new Date('2026-11-18T10:00:00Z') });
});

test('the encoding that the feed declares is decoded', () => {
  const xml = `<?xml version="1.0" encoding="windows-1256"?>${buildRss(WINDOWS_1256_TITLE)}`;

  expect(parseFeedItems(Buffer.from(xml, 'latin1'), OPTIONS)[0].title).toBe('مصر');
});

test('charset decodes a feed that declares no encoding', () => {
  const bytes = Buffer.from(buildRss(WINDOWS_1256_TITLE), 'latin1');

  expect(parseFeedItems(bytes, { ...OPTIONS, charset: 'windows-1256' })[0].title).toBe('مصر');
});

test('a wrong charset does not corrupt UTF-8', () => {
  const bytes = Buffer.from(buildRss('<title>مصر</title>'));

  expect(parseFeedItems(bytes, { ...OPTIONS, charset: 'iso-8859-1' })[0].title).toBe('مصر');
});

test('HTML becomes plain paragraphs', () => {
  const { summary } = parseDescription(
    '<h2>Feast</h2><p>Bread&nbsp;&amp; <a href="/wine">wine</a>\nat noon</p><script>run()</script><ul><li>One</li></ul>',
  );

  expect(summary).toBe('Feast\n\nBread & wine at noon\n\n• One');
});

test('the lines of a description without tags become paragraphs', () => {
  expect(parseDescription('First\nSecond').summary).toBe('First\n\nSecond');
});

test('deeply nested HTML does not fail the feed', () => {
  expect(parseDescription(`Start${'<div>'.repeat(10_000)}`).summary).toMatch(/^Start/);
});

test('a long description is shortened in the summary and complete in the body', () => {
  const text = 'word '.repeat(400).trim();

  const { summary, body } = parseDescription(text);

  expect(summary).toHaveLength(1000);
  expect(body).toBe(text);
});

test('content:encoded becomes the body', () => {
  const item = parseItem(
    buildArticleXml('A', '<content:encoded><![CDATA[<p>One</p><p>Two</p>]]></content:encoded>'),
  );

  expect(item).toMatchObject({ summary: 'One', body: 'One\n\nTwo' });
});

test('an item without a title takes the first paragraph of its description', () => {
  expect(parseItem('<description>Vespers at six</description>').title).toBe('Vespers at six');
});

test('an item without any text is left out', () => {
  expect(parseXml(buildRss('<link>https://news.example/1</link>'))).toEqual([]);
});

test.each(['javascript:run()', 'data:text/html,x', 'tel:123', 'https://'])(
  'the link %s is dropped',
  (link) => {
    expect(parseItem(`<title>A</title><link>${link}</link>`)).toMatchObject({
      title: 'A',
      link: undefined,
    });
  },
);

test('a permalink guid is the link of an item that has none', () => {
  expect(parseItem('<title>A</title><guid>https://news.example/1</guid>').link).toBe(
    'https://news.example/1',
  );
});

test.each([
  '<media:thumbnail url="https://news.example/a.jpg"/>',
  '<media:content url="https://news.example/a.jpg" medium="image"/>',
  '<media:group><media:thumbnail url="https://news.example/a.jpg"/></media:group>',
  '<enclosure url="/a.jpg" type="image/jpeg"/>',
  '<itunes:image href="https://news.example/a.jpg"/>',
])('%s gives the picture', (element) => {
  expect(parseItem(buildArticleXml('A', element)).imageUrl).toBe('https://news.example/a.jpg');
});

test('the first picture of the HTML that is not a tracking pixel is the picture', () => {
  const { imageUrl } = parseDescription(
    '<img src="/pixel.gif" width="1"><img src="/a.jpg?w=1&amp;h=2"><img src="/b.jpg">',
  );

  expect(imageUrl).toBe('https://news.example/a.jpg?w=1&h=2');
});

test('a podcast item gives its audio and duration', () => {
  const item = parseItem(`<title>A</title><itunes:duration>1:02:03</itunes:duration>
    <enclosure url="https://audio.example/a.mp3" type="application/octet-stream"/>`);

  expect(item).toMatchObject({ audioUrl: 'https://audio.example/a.mp3', durationSec: 3723 });
});

test.each([
  ['an empty file', ''],
  ['a web page', '<html><body>Not found</body></html>'],
  ['a feed that is cut off', buildRss(buildArticleXml('A')).slice(0, -30)],
])('%s is malformed', (_name, xml) => {
  expect(() => parseXml(xml)).toThrow(expect.objectContaining({ reason: 'malformed' }));
});
