import type { Language } from '@/domain/fields';
import { getReportPageUrl } from '@/domain/reports/schemas';
import type { Draft, DraftMedia } from '@/lib/reports/drafts';

import { TEST_LOGINS } from '../../seed/accounts';
import { SAMPLE_LEVELS } from '../../seed/reports/sampleReports';
import type { Scene, SceneControls } from '../scene';

const DRAFT_TEXTS = {
  en: {
    title: 'A library for the church hall',
    body: 'The parish gathered after the liturgy to carry in the first 400 books.',
    place: 'Minya',
  },
  ar: {
    title: 'مكتبة جديدة في قاعة الكنيسة',
    body: 'اجتمع الشعب بعد القداس لنقل أول أربعمائة كتاب إلى رفوفها.',
    place: 'المنيا',
  },
};

const PHOTO: DraftMedia = {
  type: 'photo',
  fileName: 'report-bell-tower.jpg',
  byteCount: 640_000,
  uploadId: 'photo',
};
const VIDEO: DraftMedia = {
  type: 'video',
  fileName: 'video.mp4',
  byteCount: 38_000_000,
  durationSec: 120,
  uploadId: 'video',
};
const AUDIO: DraftMedia = {
  type: 'audio',
  fileName: 'report-voice.m4a',
  byteCount: 340_000,
  durationSec: 42,
  levels: SAMPLE_LEVELS,
  uploadId: 'audio',
};

function storeDrafts(...drafts: Partial<Draft>[]) {
  return (_server: unknown, language: Language) => ({
    reportDrafts: drafts.map((draft, index) => ({
      id: `draft-${index}`,
      userId: TEST_LOGINS.member.id,
      ...DRAFT_TEXTS[language],
      ...draft,
    })),
  });
}

/** Gives the page a microphone that hears a pulsing tone. */
const FAKE_MICROPHONE_SCRIPT = `
  navigator.permissions.query = async () => ({ state: 'granted' });
  navigator.mediaDevices.getUserMedia = async () => {
    const context = new AudioContext();
    const destination = context.createMediaStreamDestination();
    for (const frequency of [300, 301.7]) {
      const oscillator = new OscillatorNode(context, { frequency });
      oscillator.connect(new GainNode(context, { gain: 0.2 })).connect(destination);
      oscillator.start();
    }
    return destination.stream;
  };
  undefined;
`;

async function startRecording({ page, pressControl, t }: SceneControls) {
  await page.evaluate(FAKE_MICROPHONE_SCRIPT);
  await pressControl(t('reports.mediaTypes.audio'));
  await page.waitForTimeout(2000);
}

async function startPausedUpload({ page, pressControl, t }: SceneControls) {
  await page.evaluate(() => (window.preview.services.mediaStore.mode = 'paused'));
  await pressControl(t('reports.composer.submit'));
}

function openPublicPage(reportIds: Record<Language, string>) {
  return ({ page, server, language }: SceneControls) =>
    page.goto(`${getReportPageUrl(server.publicBaseUrl, reportIds[language])}?lang=${language}`);
}

const COMPOSER = { path: '/reports/new', login: 'member' } as const;
const MINE = { path: '/reports/mine', login: 'member' } as const;
const QUEUE = { path: '/editor/reports', login: 'editor' } as const;
const REVIEW = { path: '/editor/reports/report-food-boxes', login: 'editor' } as const;

export const scenes: Scene[] = [
  { name: 'reports-composer-guest', path: '/reports/new' },
  { name: 'reports-composer-empty', ...COMPOSER },
  { name: 'reports-composer-offline', ...COMPOSER, network: 'offline' },
  {
    name: 'reports-composer-audio',
    ...COMPOSER,
    path: '/reports/new?draftId=draft-0',
    getStores: storeDrafts({ media: AUDIO }),
  },
  {
    name: 'reports-composer-photo',
    ...COMPOSER,
    path: '/reports/new?draftId=draft-0',
    getStores: storeDrafts({ media: PHOTO }),
  },
  { name: 'reports-composer-video', ...COMPOSER, getStores: storeDrafts({ media: VIDEO }) },
  {
    name: 'reports-composer-recording',
    ...COMPOSER,
    getStores: storeDrafts({}),
    prepare: startRecording,
  },
  {
    name: 'reports-composer-invalid',
    ...COMPOSER,
    prepare: ({ pressControl, t }) => pressControl(t('reports.composer.submit')),
  },
  {
    name: 'reports-composer-source',
    ...COMPOSER,
    prepare: ({ pressControl, t }) => pressControl(t('reports.mediaTypes.video')),
  },
  {
    name: 'reports-composer-denied',
    ...COMPOSER,
    prepare: ({ pressControl, t }) => pressControl(t('reports.mediaTypes.audio')),
  },
  {
    name: 'reports-composer-preview',
    ...COMPOSER,
    getStores: storeDrafts({ media: PHOTO }),
    prepare: ({ pressControl, t }) => pressControl(t('reports.composer.preview.photo')),
  },

  { name: 'reports-mine', ...MINE },
  { name: 'reports-mine-guest', path: '/reports/mine' },
  { name: 'reports-mine-empty', ...MINE, hasEmptyBackend: true },
  { name: 'reports-mine-loading', ...MINE, network: 'stalled' },
  { name: 'reports-mine-error', ...MINE, network: 'failing' },
  {
    name: 'reports-mine-drafts',
    ...MINE,
    getStores: storeDrafts(
      { media: VIDEO, failure: { reason: 'unexpected' } },
      { media: PHOTO, failure: { reason: 'dailyLimit', nextAvailableAt: new Date() } },
      { title: '' },
    ),
  },
  {
    name: 'reports-mine-uploading',
    ...COMPOSER,
    getStores: storeDrafts({ media: VIDEO }),
    prepare: startPausedUpload,
  },
  {
    name: 'reports-mine-offline',
    ...COMPOSER,
    network: 'offline',
    getStores: storeDrafts({ media: AUDIO }),
    prepare: ({ pressControl, t }) => pressControl(t('reports.composer.submit')),
  },

  { name: 'reports-detail-photo', path: '/reports/report-evening-praises' },
  { name: 'reports-detail-video', path: '/reports/report-first-liturgy', login: 'editor' },
  { name: 'reports-detail-audio', path: '/reports/report-cantor-interview', login: 'otherMember' },
  { name: 'reports-detail-submitted', path: '/reports/report-food-boxes', login: 'member' },
  { name: 'reports-detail-rejected', path: '/reports/report-sunday-school', login: 'member' },
  { name: 'reports-detail-withdrawn', path: '/reports/report-roof-repairs', login: 'member' },
  { name: 'reports-detail-missing', path: '/reports/report-roof-repairs' },
  { name: 'reports-detail-loading', path: '/reports/report-new-bell', network: 'stalled' },
  { name: 'reports-detail-offline', path: '/reports/report-new-bell', network: 'offline' },
  {
    name: 'reports-detail-withdraw',
    path: '/reports/report-food-boxes',
    login: 'member',
    prepare: ({ pressControl, t }) => pressControl(t('reports.withdraw.label')),
  },
  {
    name: 'reports-detail-comment-warning',
    path: '/reports/report-new-bell',
    login: 'member',
    async prepare({ page, typeText, pressControl, t, language }) {
      await typeText(t('forums.comments.placeholder'), language === 'ar' ? 'شكرًا' : 'Thank you');
      await pressControl(t('common.send'));
      await page.getByText(t('reports.commentWarning.title')).waitFor();
    },
  },

  { name: 'reports-queue', ...QUEUE },
  { name: 'reports-queue-empty', ...QUEUE, hasEmptyBackend: true },
  { name: 'reports-queue-offline', ...QUEUE, network: 'offline' },
  { name: 'reports-review', ...REVIEW },
  { name: 'reports-review-long-title', ...REVIEW, path: '/editor/reports/report-choir' },
  { name: 'reports-review-decided', ...REVIEW, path: '/editor/reports/report-sunday-school' },
  {
    name: 'reports-review-reject',
    ...REVIEW,
    async prepare({ pressControl, t }) {
      await pressControl(t('reports.reject.label'));
      await pressControl(t('reports.reject.confirm'));
    },
  },

  {
    name: 'reports-page-photo',
    path: '/settings',
    prepare: openPublicPage({ en: 'report-new-bell', ar: 'report-evening-praises' }),
  },
  {
    name: 'reports-page-player',
    path: '/settings',
    prepare: openPublicPage({ en: 'report-first-liturgy', ar: 'report-cantor-interview' }),
  },
];
