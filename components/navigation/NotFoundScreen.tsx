import { router } from 'expo-router';

import { EmptyState } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

import { ScreenScrollView } from './ScreenScrollView';
import { StackScreen } from './StackScreen';

export function NotFoundScreen() {
  const { t } = useLocale();
  return (
    <StackScreen title={t('common.appName')}>
      <ScreenScrollView>
        <EmptyState
          icon="compass-outline"
          title={t('navigation.notFound.title')}
          message={t('navigation.notFound.message')}
          action={{ label: t('navigation.notFound.action'), onPress: () => router.dismissTo('/') }}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
