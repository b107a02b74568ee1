import { useLocalSearchParams } from 'expo-router';

import { MissingHymn } from '@/components/hymns/MissingHymn';
import { HymnReader } from '@/components/hymns/HymnReader';
import { StackScreen } from '@/components/navigation';
import { SaveOfflineButton } from '@/components/practice/SaveOfflineButton';
import { getLocalizedTitle } from '@/domain/localization';
import { useHymnDetail } from '@/hooks/hymns/useHymnDetail';
import { useLocale } from '@/hooks/useLocale';

export default function HymnScreen() {
  const { t, language } = useLocale();
  const { hymnId } = useLocalSearchParams<{ hymnId: string }>();
  const query = useHymnDetail(hymnId);

  if (!query.data) {
    return (
      <StackScreen title={t('hymns.encyclopedia')}>
        <MissingHymn query={query} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={getLocalizedTitle(query.data.hymn, language)}
      actions={<SaveOfflineButton detail={query.data} />}
    >
      <HymnReader detail={query.data} />
    </StackScreen>
  );
}
