import { TabScreen } from '@/components/navigation';
import { useLocale } from '@/hooks/useLocale';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/navigation';

export default function DailyScreen() {
  const { t } = useLocale();
  return <TabScreen title={t('navigation.tabs.daily')} />;
}
