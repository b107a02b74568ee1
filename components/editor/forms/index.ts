import type { ContentType } from '@/domain/content/contentTypes';

import type { ContentForm } from './contentForm';
import { dailyEntryForm } from './dailyEntryForm';
import { feedForm } from './feedForm';
import { forumForm } from './forumForm';
import { hymnForm, recordingForm, seasonForm } from './hymnForms';
import { newsItemForm } from './newsItemForm';
import { episodeForm, scheduleSlotForm, stationForm } from './radioForms';
import { seriesForm, sermonForm, speakerForm, topicForm } from './sermonForms';
import { channelForm, movieForm } from './watchForms';

export const CONTENT_FORMS: Record<ContentType, ContentForm> = {
  newsItems: newsItemForm,
  feeds: feedForm,
  dailyEntries: dailyEntryForm,
  sermons: sermonForm,
  speakers: speakerForm,
  topics: topicForm,
  series: seriesForm,
  hymns: hymnForm,
  seasons: seasonForm,
  recordings: recordingForm,
  stations: stationForm,
  scheduleSlots: scheduleSlotForm,
  episodes: episodeForm,
  channels: channelForm,
  movies: movieForm,
  forums: forumForm,
};

/** The rows of the editor home. Recordings, slots and episodes open from their hymn or station. */
export const CONTENT_GROUPS: [ContentType, ...ContentType[]][] = [
  ['newsItems', 'feeds'],
  ['dailyEntries'],
  ['sermons', 'speakers', 'topics', 'series'],
  ['hymns', 'seasons'],
  ['stations', 'channels', 'movies'],
  ['forums'],
];
