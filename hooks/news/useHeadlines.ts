import { usePreferences } from '@/contexts/PreferencesContext';
import { getOtherLanguage } from '@/domain/localization';
import { headlineSchema, type NewsSection } from '@/domain/news/schemas';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { buildHeadlineQuery, type HeadlineFilter } from '@/lib/news/headlines';

const HEADLINES_PER_PAGE = 20;

function useHeadlinePages(filter: HeadlineFilter, enabled: boolean) {
  return usePagedQuery({
    queryKey: ['newsHeadlines', 'pages', filter],
    itemSchema: headlineSchema,
    buildQuery: (firestore) => buildHeadlineQuery(firestore, filter),
    order: { field: 'publishedAt', direction: 'desc' },
    pageSize: HEADLINES_PER_PAGE,
    isSaved: true,
    enabled,
  });
}

/**
 * The headlines of `section`, or of every section: those in the user's language, then from
 * `otherLanguageIndex` those in the other one. Reports are one list of both languages.
 */
export function useHeadlines(section: NewsSection | undefined) {
  const { language } = usePreferences();
  const sections = section && [section];
  const isBilingual = section === 'reports';

  const preferred = useHeadlinePages(
    { sections, language: isBilingual ? undefined : language },
    true,
  );
  const preferredHeadlines = preferred.data ?? [];
  const hasOtherPages = !isBilingual && preferred.data !== undefined && !preferred.hasNextPage;
  const other = useHeadlinePages({ sections, language: getOtherLanguage(language) }, hasOtherPages);
  if (!hasOtherPages) return { query: preferred, headlines: preferredHeadlines };

  function refetchBoth() {
    void other.refetch();
    return preferred.refetch();
  }

  return {
    query: { ...other, refetch: refetchBoth },
    headlines: [...preferredHeadlines, ...(other.data ?? [])],
    otherLanguageIndex: preferredHeadlines.length,
  };
}
