import { useLocalSearchParams } from 'expo-router';

import { StackScreen } from '@/components/navigation';
import { HeadlineList } from '@/components/news/HeadlineList';
import { SectionChips } from '@/components/news/SectionChips';
import { newsSectionSchema } from '@/domain/news/schemas';
import { useLocale } from '@/hooks/useLocale';

export default function NewsScreen() {
  const { t } = useLocale();
  const section = newsSectionSchema.safeParse(useLocalSearchParams().section).data;
  return (
    <StackScreen title={t('news.title')} accessory={<SectionChips selectedSection={section} />}>
      <HeadlineList key={section} section={section} />
    </StackScreen>
  );
}
