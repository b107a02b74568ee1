import type { Scene } from '../scene';

const ENCYCLOPEDIA_PATH = '/listen?segment=hymns';

function createSearchScene(name: string, searchTexts: { ar: string; en: string }): Scene {
  return {
    name,
    path: ENCYCLOPEDIA_PATH,
    prepare: async ({ t, language, typeText, page }) => {
      await typeText(t('hymns.search.label'), searchTexts[language]);
      await page.getByText(t('hymns.thisSeason')).waitFor({ state: 'hidden' });
    },
  };
}

export const scenes: Scene[] = [
  { name: 'hymns-seasons', path: ENCYCLOPEDIA_PATH },
  { name: 'hymns-seasons-empty', path: ENCYCLOPEDIA_PATH, hasEmptyBackend: true },
  { name: 'hymns-seasons-loading', path: ENCYCLOPEDIA_PATH, network: 'stalled' },
  { name: 'hymns-seasons-error', path: ENCYCLOPEDIA_PATH, network: 'failing' },
  createSearchScene('hymns-search', { ar: 'السلام', en: 'shere' }),
  createSearchScene('hymns-search-empty', { ar: 'قيثارة', en: 'harp' }),
  { name: 'hymns-season', path: '/seasons/annual' },
  { name: 'hymns-season-empty', path: '/seasons/unknown' },
  {
    name: 'hymns-season-offline',
    path: '/seasons/annual',
    prepare: ({ goOffline }) => goOffline(),
  },
  { name: 'hymns-detail', path: '/hymns/pijinmisi' },
  { name: 'hymns-detail-long-title', path: '/hymns/hiteni' },
  {
    name: 'hymns-detail-playing',
    path: '/hymns/hiteni',
    prepare: ({ pressControl }) => pressControl(/Saint Mary, O Lord/),
  },
  { name: 'hymns-detail-loading', path: '/hymns/pijinmisi', network: 'stalled' },
  { name: 'hymns-detail-offline', path: '/hymns/pijinmisi', network: 'offline' },
  { name: 'hymns-detail-not-found', path: '/hymns/unknown' },
];
