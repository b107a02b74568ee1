import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/navigation';
import { NewReportButton } from '@/components/reports/NewReportButton';
import { CardLabel, EmptyState, ListGroup } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { NewsSection } from '@/domain/news/schemas';
import { useHeadlines } from '@/hooks/news/useHeadlines';
import { useLocale } from '@/hooks/useLocale';

import { HeadlineRow, HeadlineSkeleton } from './HeadlineRow';

const SKELETON_ROW_COUNT = 6;

/** The headlines of `section`, or of every section. */
export function HeadlineList({ section }: { section: NewsSection | undefined }) {
  const { t } = useLocale();
  const { query, headlines, otherLanguageIndex } = useHeadlines(section);
  const emptyKey = section === 'reports' ? 'news.noReports' : 'news.empty';

  return (
    <PagedList
      query={query}
      items={headlines}
      renderItem={(headline, index) => (
        <>
          {index === otherLanguageIndex && (
            <View style={styles.languageLabel}>
              <CardLabel label={t('news.otherLanguage')} />
            </View>
          )}
          <HeadlineRow
            headline={headline}
            isFeatured={index === 0}
            detail={section ? 'source' : 'section'}
          />
        </>
      )}
      header={section === 'reports' && <NewReportButton />}
      skeleton={
        <ListGroup>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <HeadlineSkeleton key={index} isFeatured={index === 0} />
          ))}
        </ListGroup>
      }
      empty={
        <EmptyState
          icon="newspaper-outline"
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  languageLabel: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
