import type { Report, ReportFields, ReportState } from '@/domain/reports/schemas';

import type { TEST_LOGINS } from '../accounts';

type Author = keyof typeof TEST_LOGINS;

export const SAMPLE_LEVELS = Array.from(
  { length: 32 },
  (_, index) => 0.2 + ((index * 7) % 11) / 14,
);

/** By file name in dev/media/files. */
export const SAMPLE_MEDIA = {
  'report-bell-tower.jpg': { mediaType: 'photo' },
  'report-candles.jpg': { mediaType: 'photo' },
  'video.mp4': { mediaType: 'video', durationSec: 120 },
  'report-voice.m4a': { mediaType: 'audio', durationSec: 42, levels: SAMPLE_LEVELS },
} satisfies Record<string, Partial<Report>>;

export interface SampleReport extends ReportFields {
  id: string;
  author: Author;
  fileName: keyof typeof SAMPLE_MEDIA;
  state: Exclude<ReportState, 'unpublished'>;
  /** At least 24 for a report that no longer counts towards its author's daily limit. */
  ageHours: number;
  rejectReason?: string;
  comments?: { author: Author; text: string }[];
}

export const SAMPLE_REPORTS: SampleReport[] = [
  {
    id: 'report-new-bell',
    author: 'member',
    state: 'published',
    ageHours: 5,
    fileName: 'report-bell-tower.jpg',
    title: 'A new bell for our church',
    body: 'The whole parish gathered after the liturgy to hear it ring for the first time. The old bell cracked three winters ago, and the families of the village saved for this one together.',
    place: 'Minya',
    isNameShown: false,
    comments: [
      { author: 'otherMember', text: 'ألف مبروك. سمعناه من القرية المجاورة.' },
      { author: 'editor', text: 'Thank you to whoever sent this. May it ring for many years.' },
    ],
  },
  {
    id: 'report-evening-praises',
    author: 'otherMember',
    state: 'published',
    ageHours: 9,
    fileName: 'report-candles.jpg',
    title: 'سهرة تسبحة حتى الفجر في كنيستنا',
    body: 'امتلأت الكنيسة من بعد رفع بخور عشية حتى القداس. قاد الشمامسة الصغار الهوس الأول للمرة الأولى، وأعدّت الأمهات مائدة الأغابي للجميع.',
    place: 'أسيوط',
    isNameShown: true,
    comments: [{ author: 'member', text: 'ربنا يبارك خدمتكم.' }],
  },
  {
    id: 'report-cantor-interview',
    author: 'otherMember',
    state: 'published',
    ageHours: 52,
    fileName: 'report-voice.m4a',
    title: 'حوار مع معلم الكنيسة بعد خمسين عامًا من الخدمة',
    body: 'يحكي كيف تسلّم الألحان صغيرًا، وبماذا ينصح من يبدأ اليوم.',
    place: 'سوهاج',
    isNameShown: false,
  },
  {
    id: 'report-first-liturgy',
    author: 'member',
    state: 'published',
    ageHours: 120,
    fileName: 'video.mp4',
    title: 'The first liturgy in our own building',
    body: 'After eleven years in a rented school hall, the congregation walked to the new church singing.',
    place: 'Hamilton, Ontario',
    isNameShown: true,
  },
  {
    id: 'report-food-boxes',
    author: 'member',
    state: 'submitted',
    ageHours: 27,
    fileName: 'report-candles.jpg',
    title: 'Our youth packed 300 boxes for families in need',
    body: 'They began with a prayer by candlelight and worked until midnight. The boxes go to six villages this week.',
    place: 'Samalut',
    isNameShown: false,
  },
  {
    id: 'report-choir',
    author: 'otherMember',
    state: 'submitted',
    ageHours: 3,
    fileName: 'video.mp4',
    title:
      'كورال أطفال مدارس الأحد يزور دار المسنين ويقدّم باقة من الترانيم والألحان القبطية بحضور أسرهم وخدام الكنيسة',
    body: 'تدرّب الأطفال شهرين كاملين، ووزّعوا بعد الحفل بطاقات رسموها بأنفسهم.',
    place: 'كنيسة السيدة العذراء والشهيد مار جرجس، شبرا الخيمة، محافظة القليوبية',
    isNameShown: true,
  },
  {
    id: 'report-literacy-class',
    author: 'otherMember',
    state: 'submitted',
    ageHours: 1,
    fileName: 'report-voice.m4a',
    title: 'تخرّج أول دفعة من فصل محو الأمية',
    body: '',
    place: '',
    isNameShown: false,
  },
  {
    id: 'report-sunday-school',
    author: 'member',
    state: 'rejected',
    ageHours: 74,
    fileName: 'report-voice.m4a',
    title: 'Sunday school trip to the monastery',
    body: 'The children tell what they liked most about the day.',
    place: 'Minya',
    isNameShown: false,
    rejectReason: 'The children say their full names. Please record it again without them.',
  },
  {
    id: 'report-roof-repairs',
    author: 'member',
    state: 'withdrawn',
    ageHours: 290,
    fileName: 'report-bell-tower.jpg',
    title: 'Repairs begin on the church roof',
    body: 'The scaffolding went up on Monday.',
    place: 'Minya',
    isNameShown: false,
  },
];
