import { Platform } from 'react-native';

import { DiscussionScreen } from '@/components/forums/DiscussionScreen';
import { Button, ListGroup } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { getReportPageUrl, type PublishedReport, type Report } from '@/domain/reports/schemas';
import { useCommentConfirmation } from '@/hooks/reports/useCommentConfirmation';
import { useLocale } from '@/hooks/useLocale';
import { shareContent } from '@/lib/share';
import { AuthorControls } from './AuthorControls';
import { ReportMedia } from './media/ReportMedia';
import { ReportArticle } from './ReportArticle';
import { RetractReportItem } from './RetractReportItem';

interface PublishedReportScreenProps {
  report: PublishedReport;
  /** The private record, when the user is the report's author. */
  ownReport?: Report | null;
}

export function PublishedReportScreen({ report, ownReport }: PublishedReportScreenProps) {
  const { t } = useLocale();
  const { publicBaseUrl } = useServices();
  const { isEditor } = useSession();
  const confirmComment = useCommentConfirmation(report.id);

  function shareReport() {
    const url = getReportPageUrl(publicBaseUrl, report.id);
    const message = Platform.OS === 'android' ? `${report.title}\n${url}` : report.title;
    shareContent({ message, url });
  }

  return (
    <DiscussionScreen
      discussion={{ collectionName: 'comments', parentId: report.id }}
      title={t('reports.detail.title')}
      confirmSend={confirmComment}
      header={
        <>
          <ReportArticle
            report={report}
            date={report.publishedAt}
            media={<ReportMedia uri={report.mediaUrl} media={report} />}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('common.share')}
            onPress={shareReport}
          />
          {ownReport && <AuthorControls report={ownReport} />}
          {isEditor && (
            <ListGroup>
              <RetractReportItem reportId={report.id} action="unpublish" />
            </ListGroup>
          )}
        </>
      }
    />
  );
}
