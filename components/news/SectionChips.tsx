import { router } from 'expo-router';

import { Chip, ChipRow } from '@/components/ui';
import { NEWS_SECTIONS, type NewsSection } from '@/domain/news/schemas';
import { useLocale } from '@/hooks/useLocale';

/** Sets the route's `section` parameter. The first chip clears it. */
export function SectionChips({ selectedSection }: { selectedSection: NewsSection | undefined }) {
  const { t } = useLocale();
  return (
    <ChipRow>
      {[undefined, ...NEWS_SECTIONS].map((section) => (
        <Chip
          key={section ?? 'latest'}
          label={section ? t(`news.sections.${section}`) : t('news.latest')}
          isSelected={section === selectedSection}
          onPress={() => router.setParams({ section })}
        />
      ))}
    </ChipRow>
  );
}
