import { isUtf8 } from 'node:buffer';

import { decodeBuffer } from 'encoding-sniffer';

import { MAX_CONTENT_TITLE_LENGTH, webUrlSchema } from '@/domain/fields';
import { MAX_NEWS_BODY_LENGTH, MAX_NEWS_SUMMARY_LENGTH } from '@/domain/news/schemas';

import { extractImageUrls, extractParagraphs } from '../html/extractFromHtml';
import { parseFeedDate } from './parseFeedDate';
import { readFeedEntries, type FeedEntry } from './readFeedEntries';

const FILE_EXTENSIONS = {
  audio: /\.(aac|m4a|mp3|oga|ogg|opus|wav)(\?|$)/i,
  image: /\.(gif|jpe?g|png|webp)(\?|$)/i,
};

/** Text is plain, with an empty line between paragraphs. Addresses are absolute http(s). */
export interface FeedItem {
  guid?: string;
  title: string;
  link?: string;
  summary: string;
  body?: string;
  publishedAt?: Date;
  imageUrl?: string;
  audioUrl?: string;
  durationSec?: number;
  seasonNumber?: number;
  episodeNumber?: number;
}

interface ParseOptions {
  /** The base of relative addresses. */
  feedUrl: string;
  /** The zone of dates that have no offset. */
  timeZone: string;
  /** The encoding of a feed that declares none and is not UTF-8. */
  charset?: string;
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // The cut must not leave the first half of a surrogate pair.
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** The first of `references` that resolves to an http(s) address. */
function findWebUrl(references: (string | undefined)[], baseUrl: string): string | undefined {
  for (const reference of references) {
    if (!reference || !URL.canParse(reference, baseUrl)) continue;
    const isAbsolute = /^https?:\/\/\S+$/.test(reference);
    const url = webUrlSchema.safeParse(isAbsolute ? reference : new URL(reference, baseUrl).href);
    if (url.success) return url.data;
  }
  return undefined;
}

/** The Media RSS elements of `entry`, which YouTube wraps in a group. */
function getMedia(entry: FeedEntry) {
  return { ...entry.media?.groups?.[0], ...entry.media };
}

function findAttachment(entry: FeedEntry, medium: 'audio' | 'image') {
  const { contents = [] } = getMedia(entry);
  const attachments: typeof contents = [...(entry.enclosures ?? []), ...contents];
  return attachments.find(
    (attachment) =>
      attachment.medium === medium ||
      attachment.type?.startsWith(`${medium}/`) ||
      FILE_EXTENSIONS[medium].test(attachment.url ?? ''),
  );
}

function findImageUrl(entry: FeedEntry, baseUrl: string): string | undefined {
  // A thumbnail comes first because it costs the reader the least data.
  const declaredUrls = [
    getMedia(entry).thumbnails?.[0]?.url,
    findAttachment(entry, 'image')?.url,
    entry.itunes?.image,
  ];
  return (
    findWebUrl(declaredUrls, baseUrl) ??
    findWebUrl([entry.description, entry.content?.encoded].flatMap(extractImageUrls), baseUrl)
  );
}

function readTexts(entry: FeedEntry) {
  const descriptionHtml = entry.description ?? getMedia(entry).description?.value;
  const description = extractParagraphs(descriptionHtml);
  const content = extractParagraphs(entry.content?.encoded);

  const title = extractParagraphs(entry.title).join(' ') || description[0] || '';
  const summary = truncateText(
    description.join('\n\n') || content[0] || '',
    MAX_NEWS_SUMMARY_LENGTH,
  );
  const body = [content, description]
    .map((paragraphs) => truncateText(paragraphs.join('\n\n'), MAX_NEWS_BODY_LENGTH))
    .find((text) => text.length > summary.length);
  return { title: truncateText(title, MAX_CONTENT_TITLE_LENGTH), summary, body };
}

function convertEntry(entry: FeedEntry, { feedUrl, timeZone }: ParseOptions): FeedItem {
  const permalink = entry.guid?.isPermaLink !== false ? entry.guid?.value : undefined;
  const link = findWebUrl([entry.link], feedUrl) ?? webUrlSchema.safeParse(permalink).data;
  const audio = findAttachment(entry, 'audio');
  return {
    ...readTexts(entry),
    guid: entry.guid?.value,
    link,
    publishedAt: parseFeedDate(entry.pubDate ?? entry.dc?.dates?.[0] ?? '', timeZone),
    imageUrl: findImageUrl(entry, link ?? feedUrl),
    audioUrl: findWebUrl([audio?.url], feedUrl),
    durationSec: entry.itunes?.duration ?? audio?.duration,
    seasonNumber: entry.itunes?.season,
    episodeNumber: entry.itunes?.episode,
  };
}

/** The items of an RSS, Atom or RDF feed that have any text, in feed order. Throws `FeedError`. */
export function parseFeedItems(bytes: Uint8Array, options: ParseOptions): FeedItem[] {
  const defaultEncoding = isUtf8(bytes) ? 'utf-8' : (options.charset ?? 'utf-8');
  return readFeedEntries(decodeBuffer(Buffer.from(bytes), { defaultEncoding }))
    .map((entry) => convertEntry(entry, options))
    .filter((item) => item.title !== '');
}
