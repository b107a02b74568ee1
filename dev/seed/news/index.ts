import { subHours } from 'date-fns/subHours';

import { LANGUAGES, type Language } from '@/domain/fields';
import { writeContent } from '@/functions/src/content/writeContent';
import { fetchFeed } from '@/functions/src/feeds/importFeeds';

import { FEED_NAMES } from '../../feeds/feedContent';
import type { SeedContext } from '../seedContext';
import { STORIES } from './stories';

function buildNewsItems(mediaOrigin: string, lang: Language) {
  return STORIES.flatMap(({ id, section, ageHours, hasPicture, [lang]: text }, index) => {
    if (!text) return [];
    const [title, summary, ...paragraphs] = text;
    return {
      id: `${id}-${lang}`,
      section,
      lang,
      title,
      summary,
      body: paragraphs.join('\n\n') || undefined,
      imageUrl: hasPicture ? `${mediaOrigin}/feeds/pictures/${index}.svg` : undefined,
      publishedAt: subHours(new Date(), ageHours),
    };
  });
}

export async function seedNews(context: SeedContext): Promise<void> {
  const { firestore, mediaOrigin } = context;
  const feeds = [
    ...LANGUAGES.map((lang) => ({ id: `news-${lang}`, name: FEED_NAMES[lang], lang })),
    // Nothing is served at this feed's address, so the editor area has a failing feed to show.
    { id: 'closed-bulletin', name: 'The Harbour Bulletin', lang: 'en' as const },
  ].map((feed) => ({
    ...feed,
    url: `${mediaOrigin}/feeds/${feed.id}.xml`,
    section: 'world' as const,
  }));

  await writeContent(
    firestore,
    'newsItems',
    LANGUAGES.flatMap((lang) => buildNewsItems(mediaOrigin, lang)),
  );
  await writeContent(firestore, 'feeds', feeds);
  for (const feed of feeds) await fetchFeed(context, { feedId: feed.id });
}
