import { addDays } from '@/domain/calendar/isoDate';
import { toWallClock } from '@/domain/timeZone';
import { writeContent } from '@/functions/src/content/writeContent';
import { fetchFeed } from '@/functions/src/feeds/importFeeds';

import type { SeedContext } from '../seedContext';
import { SERMON_GROUPS, SPEAKERS, TOPICS, type SermonGroup } from './catalogue';

const PODCAST_SERIES = {
  id: 'desert-fathers',
  name: 'A Word from the Desert',
  nameAr: 'كلمة من البرية',
};

/** Each group has one sermon a week, on its own weekday. */
function buildSermons(mediaOrigin: string, group: SermonGroup, groupIndex: number) {
  const today = toWallClock(new Date(), 'Africa/Cairo').isoDate;
  return group.titles.map(([titleEn, titleAr, statedDurationSec], index) => {
    const durationSec = statedDurationSec ?? 1500 + ((index * 7 + groupIndex * 3) % 30) * 61;
    const isEnglish = group.series ? group.topic === 'rites' : index % 3 === 0;
    const speaker = SPEAKERS[(index + groupIndex) % SPEAKERS.length] ?? SPEAKERS[0];
    return {
      id: `${group.id}-${index + 1}`,
      ...(isEnglish
        ? { lang: 'en' as const, title: titleEn, titleAr }
        : { lang: 'ar' as const, title: titleAr, titleEn }),
      ...(group.series && { seriesId: group.id, seriesIndex: index + 1 }),
      speakerId: group.speakerId ?? speaker.id,
      topic: group.topic,
      audioUrl: `${mediaOrigin}/audio/${durationSec}.mp3`,
      durationSec,
      publishedAt: addDays(today, -7 * (group.titles.length - 1 - index) - groupIndex),
    };
  });
}

export async function seedSermons(context: SeedContext): Promise<void> {
  const { firestore, mediaOrigin } = context;
  const series = SERMON_GROUPS.flatMap((group) =>
    group.series ? { id: group.id, ...group.series } : [],
  );
  const podcastFeed = {
    id: 'desert-podcast',
    name: PODCAST_SERIES.name,
    url: `${mediaOrigin}/feeds/podcast.xml`,
    lang: 'en',
    target: 'sermons',
    speakerId: 'father-tychicus',
    topic: 'virtues',
    seriesId: PODCAST_SERIES.id,
  } as const;

  await Promise.all([
    writeContent(firestore, 'speakers', SPEAKERS),
    writeContent(firestore, 'topics', TOPICS),
    writeContent(firestore, 'series', [...series, PODCAST_SERIES]),
  ]);
  const sermons = SERMON_GROUPS.flatMap((group, index) => buildSermons(mediaOrigin, group, index));
  await writeContent(firestore, 'sermons', sermons);
  await writeContent(firestore, 'feeds', [podcastFeed]);
  await fetchFeed(context, { feedId: podcastFeed.id });
}
