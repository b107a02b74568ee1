import { router } from 'expo-router';

import { MemberContent } from '@/components/account/MemberContent';
import { StackScreen } from '@/components/navigation';
import { MyReportList } from '@/components/reports/MyReportList';
import { IconButton } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

export default function MyReportsScreen() {
  const { t } = useLocale();
  return (
    <StackScreen
      title={t('reports.mine.title')}
      actions={
        <IconButton
          icon="add"
          label={t('reports.composer.title')}
          onPress={() => router.push('/reports/new')}
        />
      }
    >
      <MemberContent message={t('reports.mine.signIn')}>
        {({ userId }) => <MyReportList userId={userId} />}
      </MemberContent>
    </StackScreen>
  );
}
