import type { Language } from '@/domain/fields';
import type { Hymn, Recording } from '@/domain/hymns/schemas';
import { getLocalizedTitle, pickTranslation } from '@/domain/localization';

import type { DownloadItem } from '../downloads/downloadRecords';
import { i18n } from '../i18n';
import { buildLocalizedText, type AudioItem } from '../playback/audioItem';

export function getCantorName(recording: Recording, language: Language): string {
  const { cantor, cantorAr, cantorEn } = recording;
  return pickTranslation({ original: cantor, ar: cantorAr, en: cantorEn }, language);
}

export function buildRecordingItem(hymn: Hymn, recording: Recording): AudioItem {
  return {
    kind: 'recording',
    id: recording.id,
    url: recording.audioUrl,
    title: buildLocalizedText((language) => getLocalizedTitle(hymn, language)),
    subtitle: buildLocalizedText((language) => getCantorName(recording, language)),
    route: `/hymns/${hymn.id}`,
  };
}

export function buildMapItem(hymn: Hymn): DownloadItem {
  return {
    kind: 'hymnMap',
    id: hymn.id,
    url: hymn.mapUrl,
    title: buildLocalizedText((language) => getLocalizedTitle(hymn, language)),
    subtitle: buildLocalizedText((lng) => i18n.t('practice.map.label', { lng })),
    route: `/course/hymns/${hymn.id}?tab=map`,
  };
}
