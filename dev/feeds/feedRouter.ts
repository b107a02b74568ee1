import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { Router } from 'express';

import { LANGUAGES, type Language } from '@/domain/fields';

import { drawPicture } from './drawPicture';
import { FEED_ARTICLES, FEED_NAMES, PODCAST_TITLES } from './feedContent';

function renderRss(title: string, items: string[]): string {
  return `<?xml version="1.0" encoding="utf-8"?>
    <rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd">
      <channel><title>${title}</title>${items.join('')}</channel>
    </rss>`;
}

function renderNewsFeed(mediaOrigin: string, language: Language): string {
  const items = FEED_ARTICLES.map(
    ({ [language]: [title, summary] }, index) => `<item>
      <title>${title}</title>
      <link>${mediaOrigin}/feeds/articles/${language}/${index}</link>
      <description><![CDATA[<p>${summary}</p>]]></description>
      <pubDate>${subHours(new Date(), 7 + index * 20).toUTCString()}</pubDate>
      <enclosure url="${mediaOrigin}/feeds/pictures/${index + 1}.svg" type="image/svg+xml"/>
    </item>`,
  );
  return renderRss(FEED_NAMES[language], items);
}

function renderPodcast(mediaOrigin: string): string {
  const items = PODCAST_TITLES.map((title, index) => {
    const durationSec = 600 + index * 75;
    return `<item>
      <title>${title}</title>
      <guid isPermaLink="false">${PODCAST_TITLES.length - index}</guid>
      <pubDate>${subDays(new Date(), 30 + index * 7).toUTCString()}</pubDate>
      <enclosure url="${mediaOrigin}/audio/${durationSec}.mp3" type="audio/mpeg"/>
      <itunes:duration>${durationSec}</itunes:duration>
    </item>`;
  });
  return renderRss('A Word from the Desert', items);
}

/** Serves `/news-LANGUAGE.xml`, `/podcast.xml`, and the pages and pictures that they link to. */
export function createFeedRouter(mediaOrigin: string): Router {
  const router = Router()
    .get('/podcast.xml', (_request, response) =>
      response.type('xml').send(renderPodcast(mediaOrigin)),
    )
    .get('/pictures/:variant.svg', (request, response) =>
      response.type('svg').send(drawPicture(Number(request.params.variant))),
    );

  for (const language of LANGUAGES) {
    router.get(`/news-${language}.xml`, (_request, response) =>
      response.type('xml').send(renderNewsFeed(mediaOrigin, language)),
    );
    FEED_ARTICLES.forEach(({ [language]: [title, summary] }, index) => {
      const page = `<meta name="viewport" content="width=device-width"><title>${title}</title>
        <body dir="auto"><h1>${title}</h1><p>${summary}</p></body>`;
      router.get(`/articles/${language}/${index}`, (_request, response) => response.send(page));
    });
  }
  return router;
}
