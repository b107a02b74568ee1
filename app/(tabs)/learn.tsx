import { TabScreen } from '@/components/navigation';
import { useLocale } from '@/hooks/useLocale';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/navigation';

export default function LearnScreen() {
  const { t } = useLocale();
  return <TabScreen title={t('navigation.tabs.learn')} />;
}
