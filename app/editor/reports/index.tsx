import { StackScreen } from '@/components/navigation';
import { ReportQueue } from '@/components/reports/review/ReportQueue';
import { useLocale } from '@/hooks/useLocale';

export default function ReportQueueScreen() {
  const { t } = useLocale();
  return (
    <StackScreen title={t('reports.queue.title')}>
      <ReportQueue />
    </StackScreen>
  );
}
