import { addDays, toLocalIsoDate } from '@/domain/calendar/isoDate';
import { getDailyEntryId } from '@/domain/daily/schemas';
import { translateTerm } from '@/domain/daily/terms';
import { writeContent } from '@/functions/src/content/writeContent';

import { MISSING_PASSAGE_OFFSET } from '../../seed/daily';
import { STORIES } from '../../seed/daily/texts';
import type { Scene, SceneControls } from '../scene';

const GOOD_FRIDAY = '2026-04-10';

const missingPassageDate = addDays(toLocalIsoDate(new Date()), MISSING_PASSAGE_OFFSET);

async function scrollDown({ page }: SceneControls, distance: number) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

/** Writes a day without a verse, with many services and a very long title. */
async function openLongDay({ server, language, openRoute }: SceneControls) {
  const hours = [
    'First Hour',
    'Sixth Hour',
    'Eve Eleventh Hour',
    'Liturgy of Blessing of the Water',
  ];
  const readings = hours.flatMap((hour) =>
    ['Prophecy', 'Psalm', 'Gospel'].map((label) => ({
      service: translateTerm(hour, language),
      label: translateTerm(label, language),
      ref: label,
    })),
  );
  const title = STORIES[language].map((story) => `${story.title} `.repeat(2)).join('');
  await writeContent(server.firestore, 'dailyEntries', [
    {
      id: getDailyEntryId(GOOD_FRIDAY, language),
      date: GOOD_FRIDAY,
      lang: language,
      readings,
      synaxarium: `# ${title}`,
    },
  ]);
  await openRoute(`/?date=${GOOD_FRIDAY}`);
}

export const scenes: Scene[] = [
  { name: 'daily-today', path: '/' },
  { name: 'daily-scrolled', path: '/', prepare: (controls) => scrollDown(controls, 680) },
  {
    name: 'daily-contemplation',
    path: '/',
    prepare: ({ t, pressControl }) => pressControl(t('daily.readMore')),
  },
  { name: 'daily-holy-week', path: '/', prepare: openLongDay },
  { name: 'daily-lent-without-readings', path: '/?date=2026-03-25' },
  { name: 'daily-empty', path: '/', hasEmptyBackend: true },
  { name: 'daily-loading', path: '/?date=2026-05-05', network: 'stalled' },
  { name: 'daily-offline', path: '/?date=2025-12-16', network: 'offline' },
  { name: 'daily-readings', path: '/daily/readings?index=2' },
  {
    name: 'daily-readings-gospel',
    path: '/daily/readings?index=2',
    prepare: ({ page, language }) =>
      page.getByRole('button', { name: translateTerm('Gospel', language), exact: true }).click(),
  },
  {
    name: 'daily-readings-missing-passage',
    path: `/daily/readings?date=${missingPassageDate}&index=1`,
  },
  { name: 'daily-readings-loading', path: '/daily/readings?date=2026-05-05', network: 'stalled' },
  { name: 'daily-readings-error', path: '/daily/readings?date=2026-05-05', network: 'failing' },
  { name: 'daily-synaxarium', path: '/daily/synaxarium' },
  {
    name: 'daily-synaxarium-text-size',
    path: '/daily/synaxarium',
    prepare: ({ t, pressControl }) => pressControl(t('settings.readingSize')),
  },
  { name: 'daily-synaxarium-empty', path: '/daily/synaxarium?date=2026-05-05' },
  { name: 'daily-feasts', path: '/daily/feasts' },
];
