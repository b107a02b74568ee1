import { useLocalSearchParams } from 'expo-router';

import { MissingHymn } from '@/components/hymns/MissingHymn';
import { StackScreen } from '@/components/navigation';
import { HymnPractice } from '@/components/practice/HymnPractice';
import { useHymnDetail } from '@/hooks/hymns/useHymnDetail';
import { useLocale } from '@/hooks/useLocale';

export default function PracticeScreen() {
  const { t } = useLocale();
  const { hymnId, tab } = useLocalSearchParams<{ hymnId: string; tab?: string }>();
  const query = useHymnDetail(hymnId);

  if (query.data) return <HymnPractice key={hymnId} detail={query.data} initialTab={tab} />;
  return (
    <StackScreen title={t('practice.course')}>
      <MissingHymn query={query} />
    </StackScreen>
  );
}
