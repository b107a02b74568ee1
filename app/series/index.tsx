import { StackScreen } from '@/components/navigation';
import { BibleTeaching } from '@/components/sermons/BibleTeaching';
import { useLocale } from '@/hooks/useLocale';

export default function BibleTeachingScreen() {
  const { t } = useLocale();
  return (
    <StackScreen title={t('sermons.bibleTeaching.title')}>
      <BibleTeaching />
    </StackScreen>
  );
}
