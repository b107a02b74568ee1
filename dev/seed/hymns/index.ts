import { subDays } from 'date-fns/subDays';

import type { ContentInput } from '@/domain/content/contentTypes';
import { writeContent } from '@/functions/src/content/writeContent';

import { TEST_LOGINS } from '../accounts';
import type { SeedContext } from '../seedContext';
import { ANNUAL_HYMNS } from './annualHymns';
import { SEASONAL_HYMNS } from './seasonalHymns';
import type { SeedHymn } from './seedHymn';

const HYMNS = [...ANNUAL_HYMNS, ...SEASONAL_HYMNS];

const SEASONS = [
  { id: 'annual', churchSeason: 'annual', nameEn: 'Annual', nameAr: 'السنوي' },
  { id: 'kiahk', churchSeason: 'kiahk', nameEn: 'Kiahk', nameAr: 'كيهك' },
  { id: 'nativity', churchSeason: 'nativity', nameEn: 'Nativity', nameAr: 'الميلاد' },
  { id: 'theophany', churchSeason: 'theophany', nameEn: 'Theophany', nameAr: 'الغطاس' },
  { id: 'great-lent', churchSeason: 'greatLent', nameEn: 'Great Lent', nameAr: 'الصوم الكبير' },
  { id: 'palm-sunday', churchSeason: 'palmSunday', nameEn: 'Palm Sunday', nameAr: 'أحد الشعانين' },
  { id: 'holy-week', churchSeason: 'holyWeek', nameEn: 'Holy Week', nameAr: 'أسبوع الآلام' },
  { id: 'resurrection', churchSeason: 'holyFifty', nameEn: 'Resurrection', nameAr: 'القيامة' },
] as const;

const VERSE_DURATIONS_SEC = [24, 15, 32, 19];

/** The test member's progress. The first two hymns are due for review. */
const MEMORISED_HYMNS = [
  { hymnId: 'epouro', seasonId: 'annual', reviewCount: 2, ageDays: 9 },
  { hymnId: 'shere-ne-maria', seasonId: 'kiahk', reviewCount: 0, ageDays: 2 },
  { hymnId: 'agios', seasonId: 'annual', reviewCount: 4, ageDays: 3 },
  { hymnId: 'shere-bethlehem', seasonId: 'nativity', reviewCount: 1, ageDays: 1 },
  { hymnId: 'thok-te-tigom', seasonId: 'holy-week', reviewCount: 5, ageDays: 20 },
];

function buildHymn(
  { verses, mapFileName, inCourse = true, ...hymn }: SeedHymn,
  sortOrder: number,
  mediaOrigin: string,
): ContentInput<'hymns'> {
  const joinVerses = (columnIndex: number) =>
    verses.map((verse) => verse[columnIndex]).join('\n\n');
  return {
    ...hymn,
    sortOrder,
    inCourse,
    textCoptic: joinVerses(0),
    textEn: joinVerses(1),
    textAr: joinVerses(2),
    mapUrl: mapFileName && `${mediaOrigin}/files/${mapFileName}`,
    mapType: mapFileName?.endsWith('.pdf') ? 'pdf' : 'image',
    lessonVideoUrls: mapFileName
      ? [1, 2].map((lessonNumber) => `${mediaOrigin}/files/video.mp4?lesson=${lessonNumber}`)
      : [],
  };
}

/** One recording that is divided by verse, and one that is not. */
function buildRecordings(hymn: SeedHymn, mediaOrigin: string): ContentInput<'recordings'>[] {
  let durationSec = 0;
  const segments = VERSE_DURATIONS_SEC.slice(0, hymn.verses.length).map((verseSec, index) => {
    const startSec = durationSec;
    durationSec += verseSec;
    return { startSec, endSec: durationSec, firstVerse: index + 1, lastVerse: index + 1 };
  });
  return [
    {
      id: `${hymn.id}-armanios`,
      hymnId: hymn.id,
      cantor: 'Cantor Armanios Sedrak',
      cantorAr: 'المعلم أرمانيوس سدراك',
      audioUrl: `${mediaOrigin}/audio/${durationSec}.mp3?hymn=${hymn.id}`,
      segments,
    },
    {
      id: `${hymn.id}-youstos`,
      hymnId: hymn.id,
      cantor: 'Cantor Youstos Nakhla',
      cantorAr: 'المعلم يسطس نخلة',
      audioUrl: `${mediaOrigin}/audio/540.mp3?hymn=${hymn.id}`,
    },
  ];
}

export async function seedHymns({ firestore, mediaOrigin }: SeedContext): Promise<void> {
  const seasons = SEASONS.map((season, index) => ({ ...season, sortOrder: index + 1 }));
  const hymns = HYMNS.map((hymn, index) => buildHymn(hymn, index + 1, mediaOrigin));
  const recordings = HYMNS.flatMap((hymn) => buildRecordings(hymn, mediaOrigin));
  await writeContent(firestore, 'seasons', seasons);
  await writeContent(firestore, 'hymns', hymns);
  await writeContent(firestore, 'recordings', recordings);

  const userId = TEST_LOGINS.member.id;
  for (const { ageDays, ...mark } of MEMORISED_HYMNS) {
    const updatedAt = subDays(new Date(), ageDays);
    await firestore
      .doc(`users/${userId}/hymnProgress/${mark.hymnId}`)
      .set({ ...mark, userId, memorised: true, updatedAt, syncedAt: updatedAt });
  }
}
