import type { ReactNode } from 'react';

import { PagedList } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { useEpisodes } from '@/hooks/radio/useEpisodes';
import { useLocale } from '@/hooks/useLocale';
import type { ListedStation } from '@/lib/radio/stations';

import { EpisodeItem } from './EpisodeItem';

export function EpisodeList({ station, header }: { station: ListedStation; header: ReactNode }) {
  const { t } = useLocale();
  const query = useEpisodes(station.id);

  return (
    <PagedList
      query={query}
      items={query.data}
      header={header}
      renderItem={(episode) => <EpisodeItem episode={episode} station={station} />}
      empty={
        <EmptyState
          icon="albums-outline"
          title={t('radio.episodes.empty.title')}
          message={t('radio.episodes.empty.message')}
        />
      }
    />
  );
}
