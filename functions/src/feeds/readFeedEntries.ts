import { parseFeed, type AnyFeed, type AtomFeed, type RssFeed } from 'feedsmith';

import { escapeHtml } from '../html/escapeHtml';
import { FeedError } from './feedError';

/** An item of any feed format in the shape of an RSS item. Its text is HTML. */
export type FeedEntry = RssFeed.Item<string>;

function convertAtomText({ value, type = 'text' }: AtomFeed.Content = {}): string | undefined {
  return value === undefined || type.includes('html') ? value : escapeHtml(value);
}

function convertAtomEntry({ links = [], ...entry }: AtomFeed.Entry<string>): FeedEntry {
  return {
    guid: { value: entry.id, isPermaLink: false },
    title: convertAtomText(entry.title),
    link: links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    description: convertAtomText(entry.summary),
    content: { encoded: convertAtomText(entry.content) },
    pubDate: entry.published ?? entry.updated,
    enclosures: links
      .filter((link) => link.rel === 'enclosure')
      .map(({ href, type }) => ({ url: href, type })),
    itunes: entry.itunes,
    media: entry.media,
  };
}

function parseAnyFeed(xml: string): AnyFeed {
  try {
    return parseFeed(xml);
  } catch (error) {
    throw new FeedError('malformed', `xml is not a well-formed feed: ${error}`);
  }
}

/** Throws a `FeedError` unless `xml` is RSS, Atom or RDF. */
export function readFeedEntries(xml: string): FeedEntry[] {
  const { format, feed } = parseAnyFeed(xml);
  switch (format) {
    case 'rss':
      return feed.items ?? [];
    case 'rdf':
      return (feed.items ?? []).map((item) => ({ ...item, guid: { value: item.rdf?.about } }));
    case 'atom':
      return (feed.entries ?? []).map(convertAtomEntry);
    default:
      throw new FeedError('malformed', `format must be rss, atom or rdf, received ${format}`);
  }
}
