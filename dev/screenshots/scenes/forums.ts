import type { Scene, SceneControls } from '../scene';

const THREAD_PATH = '/threads/reading-coptic';

const REPLY_TEXTS = {
  ar: 'أشكركم على النصائح. سأبدأ بمردّات الشماس هذا الأسبوع.',
  en: 'Ask the cantor to record each response for you.',
};

function typeReply({ typeText, t, language }: SceneControls, repeatCount = 1) {
  return typeText(t('forums.posts.placeholder'), `${REPLY_TEXTS[language]} `.repeat(repeatCount));
}

export const scenes: Scene[] = [
  { name: 'forums-list', path: '/forums' },
  { name: 'forums-list-empty', path: '/forums', hasEmptyBackend: true },
  { name: 'forums-list-loading', path: '/forums', network: 'stalled' },
  { name: 'forums-list-error', path: '/forums', network: 'failing' },
  { name: 'forums-forum', path: '/forums/hymns' },
  { name: 'forums-forum-empty', path: '/forums/prayer' },
  { name: 'forums-forum-loading', path: '/forums/hymns', network: 'stalled' },
  { name: 'forums-forum-offline', path: '/forums/hymns', network: 'offline' },
  { name: 'forums-thread', path: THREAD_PATH },
  { name: 'forums-thread-arabic', path: '/threads/tasbeha', login: 'member' },
  { name: 'forums-thread-paged', path: '/threads/psalms' },
  {
    name: 'forums-thread-latest',
    path: '/threads/psalms',
    prepare: ({ pressControl, t }) => pressControl(t('forums.goToLatest')),
  },
  { name: 'forums-thread-long-title', path: '/threads/long-title' },
  { name: 'forums-thread-unavailable', path: '/threads/advertisement' },
  { name: 'forums-thread-loading', path: THREAD_PATH, network: 'stalled' },
  {
    name: 'forums-thread-sign-in',
    path: THREAD_PATH,
    prepare: ({ pressControl, t }) => pressControl(t('forums.posts.placeholder')),
  },
  { name: 'forums-reply', path: THREAD_PATH, login: 'member', prepare: typeReply },
  {
    name: 'forums-reply-too-long',
    path: THREAD_PATH,
    login: 'member',
    async prepare(controls) {
      await typeReply(controls, 45);
      await controls.pressControl(controls.t('common.send'));
    },
  },
  {
    name: 'forums-reply-offline',
    path: THREAD_PATH,
    login: 'member',
    async prepare(controls) {
      await typeReply(controls);
      await controls.goOffline();
      await controls.pressControl(controls.t('common.send'));
    },
  },
  {
    name: 'forums-thread-listener-failed',
    path: THREAD_PATH,
    async prepare({ page, goOffline, t }) {
      await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());
      await goOffline();
      await page.context().setOffline(false);
      await page.getByText(t('common.couldNotLoadRetry')).waitFor();
    },
  },
  { name: 'forums-new-thread', path: '/forums/hymns/new-thread', login: 'member' },
  {
    name: 'forums-new-thread-invalid',
    path: '/forums/hymns/new-thread',
    login: 'member',
    async prepare({ typeText, pressControl, t, language }) {
      await typeText(t('forums.newThread.textLabel'), REPLY_TEXTS[language]);
      await pressControl(t('forums.newThread.submit'));
    },
  },
];
