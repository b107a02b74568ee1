import { writeContent } from '@/functions/src/content/writeContent';
import { checkStreams } from '@/functions/src/radio/checkStreams';

import type { SeedContext } from '../seedContext';
import { MOVIES } from './movies';

const CHANNELS = [
  { id: 'cathedral-live', nameEn: 'Cathedral Live', nameAr: 'بث الكاتدرائية' },
  { id: 'lampstand', nameEn: 'Lampstand TV', nameAr: 'قناة المنارة الذهبية', hasLogo: true },
  { id: 'little-flock', nameEn: 'Little Flock', nameAr: 'القطيع الصغير' },
  { id: 'monasteries', nameEn: 'Monastery Channel', nameAr: 'قناة الأديرة' },
  { id: 'psalmody', nameEn: 'Psalmody TV', nameAr: 'قناة التسبحة' },
  { id: 'upper-egypt', nameEn: 'Voice of Upper Egypt', nameAr: 'صوت الصعيد', isDead: true },
  { id: 'holy-week', nameEn: 'Holy Week Live', nameAr: 'بث أسبوع الآلام', active: false },
];

export async function seedWatch(context: SeedContext): Promise<void> {
  const { firestore, mediaOrigin } = context;
  const channels = CHANNELS.map(({ isDead, hasLogo, ...channel }) => ({
    ...channel,
    name: channel.nameEn,
    logoUrl: hasLogo ? `${mediaOrigin}/files/channel-logo.svg` : '',
    hlsUrl: `${mediaOrigin}/files/${isDead ? 'missing' : 'channel'}.m3u8`,
  }));
  // Every movie plays the same two-minute file, whatever length it states.
  const movies = MOVIES.map(({ durationMinutes, ...movie }) => ({
    ...movie,
    title: movie.titleEn,
    durationSec: durationMinutes * 60,
    videoUrl: `${mediaOrigin}/files/video.mp4`,
  }));

  await writeContent(firestore, 'channels', channels);
  await writeContent(firestore, 'movies', movies);
  await checkStreams(context);
}
