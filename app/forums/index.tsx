import { ForumDirectory } from '@/components/forums/ForumDirectory';
import { StackScreen } from '@/components/navigation';
import { useLocale } from '@/hooks/useLocale';

export default function ForumsRoute() {
  const { t } = useLocale();
  return (
    <StackScreen title={t('forums.title')}>
      <ForumDirectory />
    </StackScreen>
  );
}
