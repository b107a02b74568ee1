import { WEEKDAYS } from '@/domain/calendar/isoDate';

import type { SeedContext } from '../../seed/seedContext';
import type { Scene, SceneControls } from '../scene';

const LIVE_STREAM_PATTERN = '**/live/*';

function getListeningStores({ mediaOrigin }: SeedContext) {
  return {
    recentAudioItems: [
      {
        kind: 'episode',
        id: 'youth-episode-1',
        url: `${mediaOrigin}/audio/1440.mp3`,
        title: { ar: 'كيف أصلّي وسط الانشغال؟', en: 'How do I pray when I am busy?' },
        subtitle: { ar: 'إذاعة الشباب', en: 'Youth station' },
        durationSec: 1440,
      },
    ],
    playbackPositions: [
      { itemId: 'youth-episode-1', positionSec: 540, isFinished: false },
      { itemId: 'youth-episode-2', positionSec: 1440, isFinished: true },
    ].map((position) => ({ ...position, itemType: 'episode', durationSec: 1440 })),
  };
}

function pressHymnsStation({ pressControl }: SceneControls) {
  return pressControl(/^(Hymns station|إذاعة الألحان)$/);
}

function openEpisodes({ pressControl, t }: SceneControls) {
  return pressControl(t('radio.episodes.title'));
}

/** Opens `path` at `utcTime` of today. Cairo is two or three hours ahead. */
async function openRouteAt({ page, openRoute }: SceneControls, path: string, utcTime: string) {
  await page.clock.setSystemTime(`${new Date().toISOString().slice(0, 10)}T${utcTime}Z`);
  await openRoute(path);
}

export const scenes: Scene[] = [
  { name: 'radio-list', path: '/listen' },
  {
    name: 'radio-list-playing',
    path: '/listen',
    getStores: getListeningStores,
    prepare: async (controls) => {
      await pressHymnsStation(controls);
      await controls.page.waitForTimeout(1500);
      await controls.pressControl(controls.t('common.back'));
    },
  },
  {
    name: 'radio-list-schedule-gap',
    path: '/watch',
    prepare: (controls) => openRouteAt(controls, '/listen', '12:30'),
  },
  {
    name: 'radio-list-long-title',
    path: '/watch',
    prepare: (controls) => openRouteAt(controls, '/listen', '17:30'),
  },
  { name: 'radio-list-loading', path: '/listen', network: 'stalled' },
  { name: 'radio-list-error', path: '/listen', network: 'failing' },
  { name: 'radio-list-empty', path: '/listen', hasEmptyBackend: true },
  { name: 'radio-list-not-saved', path: '/listen', network: 'offline' },
  { name: 'radio-station', path: '/listen', prepare: pressHymnsStation },
  {
    name: 'radio-station-long-title',
    path: '/watch',
    prepare: (controls) => openRouteAt(controls, '/stations/youth', '17:30'),
  },
  {
    name: 'radio-station-call-number',
    path: '/listen',
    getStores: () => ({
      reminders: { slotIds: Object.values(WEEKDAYS).map((weekday) => `hymns-${weekday}-0400`) },
    }),
    prepare: async ({ page, language, openRoute, t }) => {
      await page.evaluate(
        `void Object.defineProperty(navigator, 'languages', { value: ['${language}-US'] })`,
      );
      await openRoute('/stations/hymns');
      await page.getByText(t('reminders.scheduleFailed')).waitFor({ state: 'hidden' });
    },
  },
  { name: 'radio-station-loading', path: '/stations/hymns', network: 'stalled' },
  { name: 'radio-station-not-found', path: '/stations/removed' },
  {
    name: 'radio-station-offline',
    path: '/listen',
    prepare: async (controls) => {
      await controls.goOffline();
      await pressHymnsStation(controls);
    },
  },
  {
    name: 'radio-station-connecting',
    path: '/listen',
    prepare: async (controls) => {
      await controls.page.route(LIVE_STREAM_PATTERN, () => {});
      await pressHymnsStation(controls);
    },
  },
  {
    name: 'radio-station-unavailable',
    path: '/listen',
    prepare: async (controls) => {
      await controls.page.route(LIVE_STREAM_PATTERN, (route) => route.abort());
      await pressHymnsStation(controls);
      await controls.page.getByRole('alert').first().waitFor();
    },
  },
  {
    name: 'radio-episodes',
    path: '/stations/youth',
    getStores: getListeningStores,
    prepare: openEpisodes,
  },
  {
    name: 'radio-episodes-not-saved',
    path: '/stations/teaching',
    prepare: async (controls) => {
      await controls.goOffline();
      await openEpisodes(controls);
    },
  },
];
