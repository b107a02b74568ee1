import type { ReactElement, ReactNode } from 'react';

import { goBack, PagedList } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import type { HymnEntry } from '@/domain/hymns/catalogue';
import { useSeasonHymns } from '@/hooks/hymns/useHymnLists';
import { useLocale } from '@/hooks/useLocale';

interface SeasonHymnListProps {
  seasonId: string;
  scope: 'encyclopedia' | 'course';
  header: ReactNode;
  renderItem(entry: HymnEntry): ReactElement;
}

export function SeasonHymnList({ seasonId, scope, ...listProps }: SeasonHymnListProps) {
  const { t } = useLocale();
  const query = useSeasonHymns(seasonId, scope);
  return (
    <PagedList
      {...listProps}
      query={query}
      items={query.data}
      empty={
        <EmptyState
          icon="musical-notes-outline"
          title={t('hymns.empty.title')}
          message={t('hymns.emptySeason.message')}
          action={{ label: t('hymns.emptySeason.action'), onPress: goBack }}
        />
      }
    />
  );
}
