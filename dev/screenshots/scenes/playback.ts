import type { AudioItem } from '@/lib/playback/audioItem';
import type { SeedContext } from '../../seed/seedContext';
import type { Scene, SceneControls } from '../scene';

const SAVED_PATH = '/listen?segment=saved';
const SPEAKER = { ar: 'الأنبا أوسابيوس', en: 'Bishop Eusebius' };

/** Each `url` is relative to the media server. */
const ITEMS = {
  sermon: {
    kind: 'sermon',
    id: 'spiritual-life-3',
    url: '/audio/2860.mp3',
    title: { ar: 'حياة الشكر', en: 'The Life of Thanksgiving' },
    subtitle: SPEAKER,
    caption: { ar: 'الحياة الروحية، الجزء ٣ من ١٢', en: 'Spiritual life · part 3 of 12' },
    durationSec: 2860,
    gradient: 'holyFifty',
    series: { id: 'spiritual-life', index: 3 },
  },
  longTitle: {
    kind: 'sermon',
    id: 'long-title',
    url: '/audio/7400.mp3',
    title: {
      ar: 'تأملات في صلاة الأجبية وكيف نصلي المزامير بفهم وسط مشغوليات الحياة اليومية مع أسئلة الشباب وإجاباتها',
      en: 'Contemplations on the Agpeya and How to Pray the Psalms with Understanding in a Busy Life, with Questions from the Youth',
    },
    subtitle: SPEAKER,
    durationSec: 7400,
  },
  episode: {
    kind: 'episode',
    id: 'why-we-fast',
    url: '/audio/1680.mp3',
    title: { ar: 'لماذا نصوم؟', en: 'Why Do We Fast?' },
    subtitle: { ar: 'إذاعة الشباب', en: 'Youth station' },
    durationSec: 1680,
    route: '/listen',
  },
  recording: {
    kind: 'recording',
    id: 'tenouosht',
    url: '/audio/190.mp3',
    title: { ar: 'تين أوؤشت', en: 'Tenouosht' },
    subtitle: { ar: 'خورس الشمامسة', en: 'The deacons’ choir' },
    gradient: 'kiahk',
    route: '/listen',
  },
  station: {
    kind: 'station',
    id: 'scene-station',
    url: '/live/hymns.mp3',
    title: { ar: 'تسبحة باكر', en: 'Morning Praises' },
    subtitle: { ar: 'إذاعة الألحان', en: 'Hymns station' },
    gradient: 'feast',
    route: '/listen',
  },
  unavailable: {
    kind: 'sermon',
    id: 'unavailable',
    url: '/files/missing.mp3',
    title: { ar: 'فرح التوبة', en: 'The Joy of Repentance' },
    subtitle: SPEAKER,
    durationSec: 1740,
  },
} satisfies Record<string, AudioItem>;

type ItemName = keyof typeof ITEMS;

function buildItem(name: ItemName, { mediaOrigin }: SeedContext): AudioItem {
  return { ...ITEMS[name], url: mediaOrigin + ITEMS[name].url };
}

function buildPosition({ kind, id, durationSec }: AudioItem, positionSec: number) {
  return { itemType: kind, itemId: id, positionSec, durationSec, isFinished: false };
}

function buildDownloadStores(server: SeedContext) {
  const completed = { status: 'completed', fileName: 'scene.mp3' };
  return {
    downloads: [
      { ...completed, item: buildItem('longTitle', server), byteCount: 59_200_000 },
      { ...completed, item: buildItem('recording', server), byteCount: 3_040_000 },
      { item: buildItem('unavailable', server), status: 'failed', failure: 'refused' },
      { item: buildItem('episode', server), status: 'queued' },
    ],
  };
}

function buildLibraryStores(server: SeedContext) {
  return {
    ...buildDownloadStores(server),
    recentAudioItems: [buildItem('sermon', server), buildItem('episode', server)],
    playbackPositions: [buildPosition(ITEMS.sermon, 750), buildPosition(ITEMS.episode, 1265)],
    favourites: [buildItem('recording', server), buildItem('sermon', server)],
  };
}

type Step = (controls: SceneControls) => Promise<unknown>;

/** Opens the full player on one item, between the optional steps. */
function createPlayerScene(
  name: string,
  itemName: ItemName,
  { before, after, stores }: { before?: Step; after?: Step; stores?: object } = {},
): Scene {
  return {
    name,
    path: SAVED_PATH,
    getStores: (server) => ({
      favourites: [buildItem(itemName, server)],
      playbackPositions: [buildPosition(ITEMS.sermon, 750)],
      ...stores,
    }),
    async prepare(controls) {
      await before?.(controls);
      await controls.pressControl(ITEMS[itemName].title[controls.language]);
      await controls.page.getByLabel(controls.t('playback.closePlayer')).waitFor();
      await after?.(controls);
    },
  };
}

function createDownloadSheetScene(status: 'completed' | 'failed' | 'waitingForWifi'): Scene {
  return {
    name: `saved-download-${status}`,
    path: SAVED_PATH,
    getStores: buildDownloadStores,
    prepare: ({ pressControl, t }) =>
      pressControl(new RegExp(`^${t(`downloads.statuses.${status}`)}:`)),
  };
}

export const scenes: Scene[] = [
  createPlayerScene('player-sermon', 'sermon'),
  createPlayerScene('player-live', 'station'),
  createPlayerScene('player-hymn', 'recording'),
  createPlayerScene('player-long-title', 'longTitle'),
  createPlayerScene('player-unavailable', 'unavailable'),
  createPlayerScene('player-offline', 'sermon', { before: ({ goOffline }) => goOffline() }),
  createPlayerScene('player-loading', 'episode', {
    before: ({ page }) => page.route('**/audio/*', () => {}),
  }),
  createPlayerScene('player-wifi-only', 'sermon', {
    stores: { dataUsage: { isStreamingWifiOnly: true } },
  }),
  createPlayerScene('player-speed', 'sermon', {
    after: ({ pressControl, t }) => pressControl(t('playback.speed')),
  }),
  createPlayerScene('player-sleep-timer', 'sermon', {
    after: ({ pressControl, t }) => pressControl(t('playback.sleepTimer.title')),
  }),
  createPlayerScene('player-sleep-timer-running', 'sermon', {
    stores: { playbackRates: { speech: 1.25, hymn: 1 } },
    async after({ pressControl, t }) {
      await pressControl(t('playback.sleepTimer.title'));
      await pressControl(t('playback.sleepTimer.endOfItem'));
    },
  }),
  createPlayerScene('player-up-next', 'sermon', {
    after: ({ pressControl, t }) => pressControl(t('playback.upNext.title')),
  }),
  createPlayerScene('player-mini-unavailable', 'unavailable', {
    after: ({ pressControl, t }) => pressControl(t('playback.closePlayer')),
  }),
  { name: 'player-empty', path: '/player' },
  { name: 'saved-empty', path: SAVED_PATH },
  {
    name: 'saved-library',
    path: SAVED_PATH,
    getStores: buildLibraryStores,
    prepare: ({ pressControl, t, language }) =>
      pressControl(t('playback.playItem', { title: ITEMS.sermon.title[language] })),
  },
  {
    name: 'saved-editing-offline',
    path: SAVED_PATH,
    getStores: buildLibraryStores,
    async prepare({ goOffline, pressControl, t }) {
      await goOffline();
      await pressControl(t('common.edit'));
    },
  },
  { name: 'saved-downloads', path: SAVED_PATH, getStores: buildDownloadStores },
  createDownloadSheetScene('completed'),
  createDownloadSheetScene('failed'),
  createDownloadSheetScene('waitingForWifi'),
  {
    name: 'saved-settings',
    path: '/settings',
    getStores: buildDownloadStores,
    prepare: ({ page, t }) =>
      page.getByText(t('downloads.title'), { exact: true }).scrollIntoViewIfNeeded(),
  },
];
