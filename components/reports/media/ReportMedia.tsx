import { InlineVideo } from '@/components/video/InlineVideo';
import type { MediaType } from '@/domain/reports/mediaLimits';
import { useLocale } from '@/hooks/useLocale';

import { AudioClip } from './AudioClip';
import { ReportPhoto } from './ReportPhoto';

interface ReportMediaProps {
  uri: string;
  media: { mediaType: MediaType; durationSec?: number; levels?: number[] };
}

export function ReportMedia({ uri, media }: ReportMediaProps) {
  const { t } = useLocale();
  switch (media.mediaType) {
    case 'photo':
      return <ReportPhoto key={uri} uri={uri} />;
    case 'video':
      return <InlineVideo key={uri} uri={uri} title={t('reports.media.videoTitle')} />;
    case 'audio':
      return <AudioClip uri={uri} durationSec={media.durationSec} levels={media.levels} />;
  }
}
