import { subDays } from 'date-fns/subDays';

import { WEEKDAYS } from '@/domain/calendar/isoDate';
import { writeContent } from '@/functions/src/content/writeContent';

import type { SeedContext } from '../seedContext';
import { STATIONS, type SeedStation, type Titles } from './stations';

function toTitleFields([titleEn, titleAr]: Titles) {
  return { title: titleAr, titleAr, titleEn };
}

function buildSlots({ id: stationId, dailySlots }: SeedStation) {
  return dailySlots.flatMap(([start, end, ...shows]) =>
    shows.flatMap((titles, showIndex) =>
      Object.values(WEEKDAYS)
        .filter((weekday) => weekday % shows.length === showIndex)
        .map((weekday) => ({
          id: `${stationId}-${weekday}-${start.replace(':', '')}`,
          stationId,
          weekday,
          start,
          end,
          ...toTitleFields(titles),
        })),
    ),
  );
}

function buildEpisodes({ id: stationId, episodeTitles }: SeedStation, mediaOrigin: string) {
  return episodeTitles.map((titles, index) => {
    const durationSec = (24 + ((index * 7) % 30)) * 60;
    return {
      id: `${stationId}-episode-${index + 1}`,
      stationId,
      ...toTitleFields(titles),
      audioUrl: `${mediaOrigin}/audio/${durationSec}.mp3`,
      durationSec,
      airedAt: subDays(new Date(), 1 + index * 3),
    };
  });
}

export async function seedRadio({ firestore, mediaOrigin }: SeedContext): Promise<void> {
  const stations = STATIONS.map(({ id, names: [nameEn, nameAr], callNumbers }, sortOrder) => ({
    id,
    name: nameAr,
    nameAr,
    nameEn,
    streamUrl: `${mediaOrigin}/live/${id}.mp3`,
    callNumbers,
    sortOrder,
  }));
  const episodes = STATIONS.flatMap((station) => buildEpisodes(station, mediaOrigin));

  await writeContent(firestore, 'stations', stations);
  await writeContent(firestore, 'scheduleSlots', STATIONS.flatMap(buildSlots));
  await writeContent(firestore, 'episodes', episodes);
}
