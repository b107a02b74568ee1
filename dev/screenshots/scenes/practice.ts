import type { Scene, SceneControls } from '../scene';

const WORDS_PATH = '/course/hymns/tenouosht?tab=words';

const SAVED_HYMN = {
  id: 'pijinmisi',
  seasonId: 'nativity',
  titleEn: 'Pijinmisi (The Virginal Birth)',
  titleAr: 'بي جين ميسي (الميلاد البتولي)',
  incipit: 'Ⲡⲓϫⲓⲛⲙⲓⲥⲓ ⲙ̀ⲡⲁⲣⲑⲉⲛⲓⲕⲟⲛ',
  inCourse: true,
};

function getStores() {
  const levels = Array.from({ length: 32 }, (_, index) => 0.55 + 0.4 * Math.sin(index * 1.3));
  return {
    practice: {
      repeatCount: 5,
      hasSilenceInterval: true,
      lastHymn: SAVED_HYMN,
      ownSegments: { 'tenouosht-armanios': [{ startSec: 40, endSec: 52 }] },
      chosenRecordingIds: { golgotha: 'golgotha-youstos' },
      practiceRecordings: {
        'tenouosht-armanios/0-24': { fileName: 'bells.mp3', durationSec: 23, levels },
      },
    },
  };
}

function playFirstPart({ t, pressControl }: SceneControls) {
  return pressControl(t('practice.part', { number: 1 }));
}

async function openRecordingSheet(controls: SceneControls) {
  await playFirstPart(controls);
  await controls.pressControl(controls.t('playback.pause'));
  await controls.pressControl(controls.t('practice.record.title'));
}

export const scenes: Scene[] = [
  { name: 'practice-learn', path: '/learn', login: 'member', getStores },
  { name: 'practice-learn-guest', path: '/learn' },
  { name: 'practice-learn-empty', path: '/learn', hasEmptyBackend: true },
  { name: 'practice-learn-loading', path: '/learn', network: 'stalled' },
  { name: 'practice-learn-error', path: '/learn', network: 'failing' },
  {
    name: 'practice-learn-offline',
    path: '/learn',
    network: 'offline',
    getStores: () => ({ savedHymns: [SAVED_HYMN] }),
  },
  { name: 'practice-season', path: '/course/seasons/annual', login: 'member' },
  { name: 'practice-words', path: WORDS_PATH, getStores, prepare: playFirstPart },
  { name: 'practice-words-long-title', path: '/course/hymns/hiteni' },
  {
    name: 'practice-words-offline',
    path: WORDS_PATH,
    prepare: async (controls) => {
      await controls.goOffline();
      await playFirstPart(controls);
    },
  },
  { name: 'practice-map', path: '/course/hymns/tenouosht' },
  {
    name: 'practice-map-zoomed',
    path: '/course/hymns/tenouosht',
    prepare: ({ page }) => page.mouse.dblclick(120, 260, { delay: 60 }),
  },
  { name: 'practice-map-pdf', path: '/course/hymns/golgotha', getStores },
  { name: 'practice-map-empty', path: '/course/hymns/agios?tab=map' },
  {
    name: 'practice-map-error',
    path: WORDS_PATH,
    prepare: async ({ page, t, pressControl }) => {
      await page.route('**/map-*.png', (route) => route.abort());
      await pressControl(t('practice.tabs.map'));
    },
  },
  { name: 'practice-lessons', path: '/course/hymns/tenouosht?tab=lessons' },
  { name: 'practice-lessons-empty', path: '/course/hymns/agios?tab=lessons' },
  {
    name: 'practice-loop',
    path: WORDS_PATH,
    getStores,
    prepare: async ({ t, pressControl }) => {
      await pressControl(t('practice.part', { number: 2 }));
      await pressControl(t('practice.loop.title'));
      await pressControl(t('practice.loop.start.mark'));
    },
  },
  {
    name: 'practice-cantors',
    path: WORDS_PATH,
    prepare: ({ t, pressControl }) => pressControl(t('practice.cantor')),
  },
  { name: 'practice-record', path: WORDS_PATH, prepare: openRecordingSheet },
  { name: 'practice-record-compare', path: WORDS_PATH, getStores, prepare: openRecordingSheet },
  { name: 'practice-review', path: '/course/review', login: 'member' },
  { name: 'practice-review-done', path: '/course/review' },
  {
    name: 'practice-saved',
    path: '/course/saved',
    getStores: () => ({ savedHymns: [SAVED_HYMN] }),
  },
  { name: 'practice-saved-empty', path: '/course/saved' },
];
