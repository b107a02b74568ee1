import type { ContentType } from '../content/contentTypes';
import type { CsvColumn } from '../csv/findHeader';
import {
  booleanCell,
  callNumbersCell,
  clockTimeCell,
  createChoiceCell,
  dateCell,
  dateTimeCell,
  durationCell,
  numberCell,
  readingsCell,
  segmentsCell,
  textCell,
  urlListCell,
  type CellType,
} from './cellTypes';
import {
  categoryCell,
  churchSeasonCell,
  languageCell,
  rankCell,
  sectionCell,
  weekdayCell,
} from './choiceCells';

export interface ImportColumn extends CsvColumn {
  /** The item's field, which is also accepted as the header. */
  field: string;
  cellType: CellType;
  /** The cell in the template's sample row. */
  example: string;
}

interface ImportFormat {
  columns: ImportColumn[];
  /** The fields that identify an item when the file has no id for it. */
  keyFields: string[];
}

const HEADER_ALIASES: Record<string, string[]> = {
  title: ['العنوان'],
  name: ['الاسم'],
  speaker: ['المتكلم'],
  topic: ['الموضوع'],
  series: ['السلسلة'],
  audio_url: ['audio', 'رابط الصوت'],
  duration: ['المدة'],
  date: ['التاريخ'],
  language: ['اللغة'],
};

function defineOptional(
  name: string,
  field: string,
  example = '',
  cellType = textCell,
): ImportColumn {
  return { name, field, example, cellType, aliases: [field, ...(HEADER_ALIASES[name] ?? [])] };
}

function defineRequired(...args: Parameters<typeof defineOptional>): ImportColumn {
  return { ...defineOptional(...args), isRequired: true };
}

function defineTranslations(field: string, english = '', arabic = ''): ImportColumn[] {
  return [
    defineOptional(`${field}_ar`, `${field}Ar`, arabic),
    defineOptional(`${field}_en`, `${field}En`, english),
  ];
}

function defineTranslated(field: string, english: string, arabic: string): ImportColumn[] {
  return [defineRequired(field, field, english), ...defineTranslations(field, english, arabic)];
}

function defineFormat(keyFields: string[], columns: ImportColumn[]): ImportFormat {
  return { keyFields, columns: [...columns, defineOptional('id', 'id')] };
}

const audioColumn = defineRequired('audio_url', 'audioUrl', 'https://example.org/audio.mp3');
const durationColumn = defineRequired('duration', 'durationSec', '0:45:10', durationCell);
const stationColumn = defineRequired('station', 'stationId', 'Hymns station');
const orderColumn = defineOptional('order', 'sortOrder', '1', numberCell);
const timeZoneColumn = defineOptional('time_zone', 'timeZone', 'Africa/Cairo');
const languageColumn = defineOptional('language', 'lang', 'en', languageCell);

/** The CSV columns of each content type. A column that refers to another item holds its name. */
export const IMPORT_FORMATS: Record<ContentType, ImportFormat> = {
  sermons: defineFormat(
    ['title', 'speakerId', 'publishedAt'],
    [
      ...defineTranslated('title', 'The Life of Thanksgiving', 'حياة الشكر'),
      defineRequired('speaker', 'speakerId', 'Speaker name'),
      defineRequired('topic', 'topic', 'Prayer'),
      defineOptional('series', 'seriesId', 'Spiritual life'),
      defineOptional('series_index', 'seriesIndex', '1', numberCell),
      audioColumn,
      durationColumn,
      defineRequired('date', 'publishedAt', '2026-12-31', dateCell),
      languageColumn,
    ],
  ),
  speakers: defineFormat(
    ['name'],
    [
      ...defineTranslated('name', 'Speaker name', 'اسم المتكلم'),
      defineOptional('rank', 'rank', 'priest', rankCell),
    ],
  ),
  topics: defineFormat(['name'], defineTranslated('name', 'Prayer', 'الصلاة')),
  series: defineFormat(
    ['name'],
    [
      ...defineTranslated('name', 'Spiritual life', 'الحياة الروحية'),
      defineOptional('bible_teaching', 'isBibleTeaching', 'no', booleanCell),
    ],
  ),
  seasons: defineFormat(
    ['nameEn'],
    [
      defineRequired('name_ar', 'nameAr', 'كيهك'),
      defineRequired('name_en', 'nameEn', 'Kiahk'),
      { ...orderColumn, isRequired: true },
      defineOptional('church_season', 'churchSeason', 'kiahk', churchSeasonCell),
    ],
  ),
  hymns: defineFormat(
    ['seasonId', 'titleEn', 'titleAr'],
    [
      defineRequired('season', 'seasonId', 'Kiahk'),
      ...defineTranslations('title', 'Tenouosht', 'تين أوأوشت'),
      defineOptional('text_coptic', 'textCoptic', 'Ⲧⲉⲛⲟⲩⲱϣⲧ ⲙ̀Ⲫⲓⲱⲧ'),
      ...defineTranslations('text', 'We worship the Father', 'نسجد للآب'),
      defineOptional('map_url', 'mapUrl', 'https://example.org/map.png'),
      defineOptional(
        'map_type',
        'mapType',
        'image',
        createChoiceCell([['image', 'صورة'], ['pdf']]),
      ),
      defineOptional(
        'lesson_video_urls',
        'lessonVideoUrls',
        'https://example.org/1.mp4',
        urlListCell,
      ),
      defineOptional('in_course', 'inCourse', 'yes', booleanCell),
      orderColumn,
    ],
  ),
  recordings: defineFormat(
    ['hymnId', 'cantor'],
    [
      defineRequired('hymn', 'hymnId', 'Tenouosht'),
      ...defineTranslated('cantor', 'Cantor name', 'اسم المعلم'),
      audioColumn,
      defineOptional('parts', 'segments', '0:00-0:24 (1); 0:24-1:05 (2-3)', segmentsCell),
    ],
  ),
  stations: defineFormat(
    ['name'],
    [
      ...defineTranslated('name', 'Hymns station', 'إذاعة الألحان'),
      defineRequired('stream_url', 'streamUrl', 'https://example.org/live.mp3'),
      defineOptional('call_numbers', 'callNumbers', 'US +1 201 555 0123', callNumbersCell),
      timeZoneColumn,
      orderColumn,
    ],
  ),
  scheduleSlots: defineFormat(
    ['stationId', 'weekday', 'start'],
    [
      stationColumn,
      defineRequired('weekday', 'weekday', 'Sunday', weekdayCell),
      defineRequired('start', 'start', '06:00', clockTimeCell),
      defineRequired('end', 'end', '10:00', clockTimeCell),
      ...defineTranslated('title', 'Morning Praises', 'تسابيح الصباح'),
    ],
  ),
  episodes: defineFormat(
    ['stationId', 'title', 'airedAt'],
    [
      stationColumn,
      ...defineTranslated('title', 'Morning Praises', 'تسابيح الصباح'),
      audioColumn,
      durationColumn,
      defineRequired('date', 'airedAt', '2026-12-31 20:00', dateTimeCell),
    ],
  ),
  channels: defineFormat(
    ['name'],
    [
      ...defineTranslated('name', 'Channel name', 'اسم القناة'),
      defineRequired('stream_url', 'hlsUrl', 'https://example.org/live.m3u8'),
      defineOptional('logo_url', 'logoUrl'),
      defineOptional('active', 'active', 'yes', booleanCell),
    ],
  ),
  movies: defineFormat(
    ['title'],
    [
      ...defineTranslated('title', 'Saint Antony', 'الأنبا أنطونيوس'),
      defineRequired('category', 'category', 'saints', categoryCell),
      defineRequired('video_url', 'videoUrl', 'https://example.org/movie.mp4'),
      durationColumn,
      defineOptional('poster_url', 'posterUrl'),
      ...defineTranslations('description'),
    ],
  ),
  newsItems: defineFormat(
    ['title', 'publishedAt'],
    [
      defineRequired('title', 'title', 'Headline'),
      defineRequired('section', 'section', 'Egypt Church', sectionCell),
      defineRequired('date', 'publishedAt', '2026-12-31 20:00', dateTimeCell),
      defineOptional('summary', 'summary'),
      defineOptional('body', 'body'),
      defineOptional('link', 'link'),
      defineOptional('image_url', 'imageUrl'),
      defineOptional('source_name', 'sourceName'),
      languageColumn,
    ],
  ),
  feeds: defineFormat(
    ['url'],
    [
      defineRequired('name', 'name', 'Publication name'),
      defineRequired('url', 'url', 'https://example.org/feed.xml'),
      languageColumn,
      timeZoneColumn,
      defineOptional(
        'target',
        'target',
        'news',
        createChoiceCell([['news'], ['sermons'], ['episodes']]),
      ),
      defineOptional('section', 'section', 'Egypt Church', sectionCell),
      defineOptional('speaker', 'speakerId'),
      defineOptional('topic', 'topic'),
      defineOptional('series', 'seriesId'),
      defineOptional('station', 'stationId'),
    ],
  ),
  dailyEntries: defineFormat(
    ['date', 'lang'],
    [
      defineRequired('date', 'date', '2026-12-31', dateCell),
      { ...languageColumn, isRequired: true },
      defineOptional('verse_ref', 'verseRef', 'John 1:14'),
      defineOptional('verse_text', 'verseText', 'The Word became flesh and lived among us.'),
      defineOptional('contemplation', 'contemplation'),
      defineOptional(
        'readings',
        'readings',
        '# Liturgy | Gospel | John 1:14\nThe Word became flesh.',
        readingsCell,
      ),
      defineOptional('synaxarium', 'synaxarium'),
    ],
  ),
  forums: defineFormat(
    ['title'],
    [
      ...defineTranslated('title', 'Questions of faith', 'أسئلة الإيمان'),
      ...defineTranslations('description'),
      orderColumn,
    ],
  ),
};
