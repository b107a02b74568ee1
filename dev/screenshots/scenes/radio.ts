import type { Scene, SceneControls } from '../scene';

const LIVE_STREAM_PATTERN = '**/live/*';

function pressHymnsStation({ pressControl }: SceneControls) {
  return pressControl(/^(Hymns station|إذاعة الألحان)$/);
}

function openEpisodes({ pressControl, t }: SceneControls) {
  return pressControl(t('radio.episodes.title'));
}

export const scenes: Scene[] = [
  { name: 'radio-list', path: '/listen' },
  {
    name: 'radio-list-playing',
    path: '/listen',
    prepare: async (controls) => {
      await pressHymnsStation(controls);
      await controls.page.waitForTimeout(1500);
      await controls.pressControl(controls.t('common.back'));
    },
  },
  { name: 'radio-list-loading', path: '/listen', network: 'stalled' },
  { name: 'radio-list-error', path: '/listen', network: 'failing' },
  { name: 'radio-list-empty', path: '/listen', hasEmptyBackend: true },
  { name: 'radio-list-not-saved', path: '/listen', network: 'offline' },
  { name: 'radio-station', path: '/listen', prepare: pressHymnsStation },
  { name: 'radio-station-long-titles', path: '/stations/youth' },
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
    getStores: () => ({
      playbackPositions: [
        { itemId: 'youth-episode-1', positionSec: 540, isFinished: false },
        { itemId: 'youth-episode-2', positionSec: 1440, isFinished: true },
      ].map((position) => ({ ...position, itemType: 'episode', durationSec: 1440 })),
    }),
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
