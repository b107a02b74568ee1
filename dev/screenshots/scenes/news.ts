import { FEED_ARTICLES } from '../../feeds/feedContent';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'news-latest', path: '/news' },
  { name: 'news-section', path: '/news?section=egyptChurch' },
  {
    name: 'news-section-in-one-language',
    path: '/news',
    prepare: ({ t, pressControl }) => pressControl(t('news.sections.egyptPolitics')),
  },
  {
    name: 'news-reports',
    path: '/news',
    prepare: ({ t, pressControl }) => pressControl(t('news.sections.reports')),
  },
  { name: 'news-empty', path: '/news', hasEmptyBackend: true },
  { name: 'news-loading', path: '/news', network: 'stalled' },
  { name: 'news-error', path: '/news', network: 'failing' },
  { name: 'news-offline', path: '/news', prepare: ({ goOffline }) => goOffline() },
  {
    name: 'news-article',
    path: '/news',
    prepare: ({ language, openRoute }) => openRoute(`/news/hymn-school-${language}`),
  },
  {
    name: 'news-article-from-feed',
    path: '/news?section=world',
    prepare: ({ language, pressControl }) => pressControl(FEED_ARTICLES[0][language][0]),
  },
  { name: 'news-article-long-arabic-title', path: '/news/icon-restoration-ar' },
  { name: 'news-article-missing', path: '/news/deleted' },
  { name: 'news-article-loading', path: '/news/hymn-school-en', network: 'stalled' },
  { name: 'news-article-offline', path: '/news/hymn-school-en', network: 'offline' },
];
