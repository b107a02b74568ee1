import { detectTextDirection } from '@/domain/localization';
import type { PublishedReport, Report } from '@/domain/reports/schemas';

const MAX_SUMMARY_LENGTH = 200;

function summarizeText(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length <= MAX_SUMMARY_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_SUMMARY_LENGTH).join('').replace(/ \S*$/, '')}…`;
}

/** Names each public field, so that a field added to `Report` stays private. */
export function buildPublicCopy(report: Report, displayName: string | undefined): PublishedReport {
  return {
    id: report.id,
    section: 'reports',
    source: 'report',
    // Taken from the text, because the language of the profile says something about its owner.
    lang: detectTextDirection(`${report.title} ${report.body}`) === 'ltr' ? 'en' : 'ar',
    title: report.title,
    summary: summarizeText(report.body),
    body: report.body || undefined,
    place: report.place,
    mediaType: report.mediaType,
    mediaUrl: report.mediaUrl,
    durationSec: report.durationSec,
    levels: report.levels,
    imageUrl: report.mediaType === 'photo' ? report.mediaUrl : undefined,
    reporterName: report.isNameShown ? displayName : undefined,
    publishedAt: new Date(),
  };
}
