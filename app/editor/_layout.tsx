import { Stack } from 'expo-router';

import { SessionSkeleton } from '@/components/account/MemberContent';
import { NotFoundScreen, StackScreen } from '@/components/navigation';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLocale } from '@/hooks/useLocale';

/** To everyone but editors, a link into the editor area looks like any other unknown link. */
export default function EditorLayout() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { status, isEditor } = useSession();

  if (status === 'loading') {
    return (
      <StackScreen title={t('common.appName')}>
        <SessionSkeleton />
      </StackScreen>
    );
  }
  if (!isEditor) return <NotFoundScreen />;
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
