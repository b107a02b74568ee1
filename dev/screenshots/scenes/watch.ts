import type { Scene, SceneControls } from '../scene';

const MOVIES_PATH = '/watch?segment=movies';
const LESSONS_PATH = '/course/hymns/tenouosht?tab=lessons';

function getMoviePositions() {
  return {
    playbackPositions: [
      { itemId: 'abba-antony', positionSec: 3780, durationSec: 6300, isFinished: false },
      { itemId: 'saint-demiana', positionSec: 5880, durationSec: 5880, isFinished: true },
    ].map((position) => ({ ...position, itemType: 'movie' })),
  };
}

/** Opens a player and turns the viewport, as the orientation lock turns a phone. */
async function openPlayer({ page, pressControl }: SceneControls, controlName: string | RegExp) {
  await pressControl(controlName);
  const viewport = page.viewportSize();
  if (viewport) await page.setViewportSize({ width: viewport.height, height: viewport.width });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, left: 47, right: 47, bottom: 21 },
  });
}

function openCathedralChannel(controls: SceneControls) {
  return openPlayer(controls, /^(Cathedral Live|بث الكاتدرائية)$/);
}

function playFirstLesson({ page, t }: SceneControls) {
  return page
    .getByLabel(t('playback.playItem', { title: '' }))
    .filter({ visible: true })
    .first()
    .click();
}

export const scenes: Scene[] = [
  { name: 'watch-tv', path: '/watch' },
  { name: 'watch-tv-loading', path: '/watch', network: 'stalled' },
  { name: 'watch-tv-error', path: '/watch', network: 'failing' },
  { name: 'watch-tv-empty', path: '/watch', hasEmptyBackend: true },
  { name: 'watch-tv-offline', path: '/watch', prepare: ({ goOffline }) => goOffline() },
  { name: 'watch-tv-inactive-channel', path: '/channels/holy-week' },
  { name: 'watch-movies', path: MOVIES_PATH, getStores: getMoviePositions },
  {
    name: 'watch-movies-category',
    path: MOVIES_PATH,
    prepare: ({ pressControl, t }) => pressControl(t('watch.categories.newTestament')),
  },
  { name: 'watch-movies-loading', path: MOVIES_PATH, network: 'stalled' },
  { name: 'watch-movies-empty', path: MOVIES_PATH, hasEmptyBackend: true },
  { name: 'watch-movies-not-saved', path: MOVIES_PATH, network: 'offline' },
  { name: 'watch-movie', path: '/movies/abba-antony', getStores: getMoviePositions },
  { name: 'watch-movie-long-title', path: '/movies/holy-family' },
  { name: 'watch-movie-loading', path: '/movies/joseph', network: 'stalled' },
  { name: 'watch-movie-not-found', path: '/movies/removed' },
  {
    name: 'watch-video-channel',
    path: '/watch',
    prepare: async (controls) => {
      // Chromium plays HLS from another origin only in CORS mode.
      await controls.page.evaluate(`{
        const { load } = HTMLMediaElement.prototype;
        void (HTMLMediaElement.prototype.load = function () {
          this.crossOrigin = 'anonymous';
          load.call(this);
        });
      }`);
      await openCathedralChannel(controls);
      await controls.pressControl(controls.t('playback.pause'));
    },
  },
  {
    name: 'watch-video-movie',
    path: '/movies/holy-family',
    prepare: async (controls) => {
      await openPlayer(controls, controls.t('watch.play'));
      await controls.pressControl(controls.t('playback.pause'));
      await controls.pressControl(controls.t('playback.skipForward'));
    },
  },
  {
    name: 'watch-video-inline',
    path: LESSONS_PATH,
    prepare: async (controls) => {
      await playFirstLesson(controls);
      await controls.page.getByText(controls.t('playback.connecting')).waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'watch-video-inline-no-connection',
    path: LESSONS_PATH,
    prepare: async (controls) => {
      await controls.goOffline();
      await playFirstLesson(controls);
    },
  },
  {
    name: 'watch-video-connecting',
    path: '/watch',
    prepare: async (controls) => {
      await controls.page.route('**/*.m3u8', () => {});
      await openCathedralChannel(controls);
    },
  },
  {
    name: 'watch-video-no-connection',
    path: '/watch',
    prepare: async (controls) => {
      await controls.goOffline();
      await openCathedralChannel(controls);
    },
  },
  {
    name: 'watch-video-unavailable',
    path: '/watch',
    prepare: (controls) => openPlayer(controls, /^(Voice of Upper Egypt|صوت الصعيد)$/),
  },
];
