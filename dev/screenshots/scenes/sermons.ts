import type { Scene, SceneControls } from '../scene';

const path = '/listen?segment=sermons';

function getStores() {
  const position = { itemType: 'sermon', durationSec: 2100, positionSec: 1380, isFinished: false };
  return {
    playbackPositions: [
      { ...position, itemId: 'repentance-5' },
      { ...position, itemId: 'gospel-of-john-2' },
      { ...position, itemId: 'gospel-of-john-1', isFinished: true },
    ],
  };
}

async function searchRepentance({ t, language, typeText, page }: SceneControls) {
  await typeText(t('sermons.search'), language === 'ar' ? 'التوبه' : 'repent');
  await page.getByText(t('sermons.count', { count: 7 })).waitFor();
}

export const scenes: Scene[] = [
  { name: 'sermons-list', path },
  { name: 'sermons-search', path, getStores, prepare: searchRepentance },
  {
    name: 'sermons-no-matches',
    path,
    async prepare({ t, typeText, page }) {
      await typeText(t('sermons.search'), 'Melchizedek');
      await page.getByText(t('sermons.noMatches.title')).waitFor();
    },
  },
  {
    name: 'sermons-speaker-sheet',
    path,
    prepare: ({ t, pressControl }) => pressControl(t('sermons.facets.speakerId.label')),
  },
  {
    name: 'sermons-series-filter',
    path,
    async prepare({ t, pressControl }) {
      await pressControl(t('sermons.facets.seriesId.label'));
      await pressControl(/^(Spiritual life|الحياة الروحية)$/);
    },
  },
  {
    name: 'sermons-long-title',
    path,
    async prepare({ t, pressControl }) {
      await pressControl(t('sermons.facets.topic.label'));
      await pressControl(/^(Family and youth|الأسرة والشباب)$/);
    },
  },
  { name: 'sermons-empty', path, hasEmptyBackend: true },
  { name: 'sermons-loading', path, network: 'stalled' },
  { name: 'sermons-error', path, network: 'failing' },
  { name: 'sermons-offline', path, prepare: ({ goOffline }) => goOffline() },
  { name: 'sermons-bible-teaching', path: '/series', getStores },
  { name: 'sermons-bible-teaching-empty', path: '/series', hasEmptyBackend: true },
  { name: 'sermons-series', path: '/series/spiritual-life' },
  { name: 'sermons-series-missing', path: '/series/deleted' },
  { name: 'sermons-series-loading', path: '/series/spiritual-life', network: 'stalled' },
  { name: 'sermons-series-offline', path: '/series/spiritual-life', network: 'offline' },
];
