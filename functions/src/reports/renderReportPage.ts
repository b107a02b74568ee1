import type { Language } from '@/domain/fields';
import type { PublishedReport } from '@/domain/reports/schemas';

import { html } from '../pages/html';
import { renderPage } from '../pages/renderPage';

const TEXTS = {
  ar: {
    dateLocale: 'ar-EG',
    description: 'خبر أرسله أحد أعضاء ناقوس.',
    anonymousByline: 'من أحد أعضاء ناقوس',
    bylinePrefix: 'تقرير:',
    openApp: 'افتح في تطبيق ناقوس',
    openAppHint: 'اقرأ التعليقات وأضف تعليقك في التطبيق.',
  },
  en: {
    dateLocale: 'en-GB',
    description: 'A report from a member of Naqous.',
    anonymousByline: 'From a member of Naqous',
    bylinePrefix: 'Reported by',
    openApp: 'Open in the Naqous app',
    openAppHint: 'Read the comments and add your own in the app.',
  },
};

function renderMedia({ mediaType, mediaUrl, title }: PublishedReport) {
  switch (mediaType) {
    case 'photo':
      return html`<img src="${mediaUrl}" alt="${title}" />`;
    case 'video':
      return html`<video src="${mediaUrl}" controls playsinline preload="metadata"></video>`;
    case 'audio':
      return html`<audio src="${mediaUrl}" controls preload="metadata"></audio>`;
  }
}

export function renderReportPage(
  publicBaseUrl: string,
  report: PublishedReport,
  language: Language,
): string {
  const texts = TEXTS[language];
  const date = report.publishedAt.toLocaleDateString(texts.dateLocale, {
    dateStyle: 'long',
    timeZone: 'Africa/Cairo',
  });
  const byline = report.reporterName
    ? html`${texts.bylinePrefix} <bdi>${report.reporterName}</bdi>`
    : texts.anonymousByline;

  return renderPage(publicBaseUrl, {
    language,
    path: `/reports/${report.id}`,
    type: 'article',
    title: report.title,
    description: report.summary || texts.description,
    imageUrl: report.imageUrl,
    body: html`
      ${renderMedia(report)}
      <p class="meta">
        ${report.place && html`<strong><bdi>${report.place}</bdi></strong> –`} ${date}<br />
        ${byline}
      </p>
      ${report.body && html`<p class="text" dir="auto" lang="${report.lang}">${report.body}</p>`}
      <p class="meta">${texts.openAppHint}</p>
      <a class="button" href="naqous://reports/${report.id}">${texts.openApp}</a>
    `,
  });
}
