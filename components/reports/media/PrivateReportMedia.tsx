import { QueryContent, Skeleton } from '@/components/ui';
import { radius } from '@/constants/layout';
import type { Report } from '@/domain/reports/schemas';
import { useSignedMediaUrl } from '@/hooks/reports/useSignedMediaUrl';

import { MediaLoadError } from './MediaLoadError';
import { ReportMedia } from './ReportMedia';

const SKELETON_HEIGHTS = { photo: 268, video: 200, audio: 70 };

/** The media of a report that may be unpublished, for its author or an editor. */
export function PrivateReportMedia({ report }: { report: Report }) {
  const query = useSignedMediaUrl(report.mediaUrl);
  return (
    <QueryContent
      query={query}
      skeleton={<Skeleton height={SKELETON_HEIGHTS[report.mediaType]} borderRadius={radius.md} />}
      unavailable={<MediaLoadError onRetry={query.refetch} />}
    >
      {({ downloadUrl }) => <ReportMedia uri={downloadUrl} media={report} />}
    </QueryContent>
  );
}
