import type { ContentInput } from '@/domain/content/contentTypes';

import { TEST_LOGINS, type Login } from '../accounts';

export const FORUM_MEMBERS = {
  bishoy: { id: 'seed-bishoy', email: 'bishoy@naqous.example', displayName: 'Bishoy' },
  demiana: { id: 'seed-demiana', email: 'demiana@naqous.example', displayName: 'دميانة' },
  girgis: { id: 'seed-girgis', email: 'girgis@naqous.example', displayName: 'جرجس من المنيا' },
  advertiser: {
    id: 'seed-advertiser',
    email: 'advertiser@naqous.example',
    displayName: 'Best Travel Deals and Monastery Tours Co',
  },
} satisfies Record<string, Login>;

const { bishoy, demiana, girgis, advertiser } = FORUM_MEMBERS;
const { member: mariam, otherMember: mina, editor: verena } = TEST_LOGINS;

export const FORUMS: ContentInput<'forums'>[] = [
  {
    id: 'hymns',
    title: 'Hymns and rites',
    titleAr: 'الألحان والطقوس',
    descriptionEn: 'Learning the hymns, and how each season is prayed.',
    descriptionAr: 'تعلّم الألحان، وطقس الصلاة في كل مناسبة.',
    sortOrder: 1,
  },
  {
    id: 'faith',
    title: 'Faith and the Bible',
    titleAr: 'الإيمان والكتاب المقدس',
    descriptionEn: 'Questions on Scripture and the Fathers.',
    descriptionAr: 'أسئلة في الكتاب المقدس وأقوال الآباء.',
    sortOrder: 2,
  },
  {
    id: 'family',
    title: 'Family and service',
    titleAr: 'الأسرة والخدمة',
    descriptionEn: 'Sunday school, fasting meals and life abroad.',
    descriptionAr: 'مدارس الأحد، وطعام الصوم، والحياة في المهجر.',
    sortOrder: 3,
  },
  {
    id: 'prayer',
    title: 'Prayer requests',
    titleAr: 'طلبات الصلاة',
    descriptionEn: 'Ask others to pray with you.',
    descriptionAr: 'اطلب من إخوتك أن يصلّوا معك.',
    sortOrder: 4,
  },
];

interface SeedPost {
  author: Login;
  text: string;
  flaggers?: Login[];
}

export interface SeedThread {
  id: string;
  forumId: string;
  title: string;
  hidden?: boolean;
  /** The opening post comes first. */
  posts: [SeedPost, ...SeedPost[]];
}

/** Ordered by latest activity. */
export const THREADS: SeedThread[] = [
  {
    id: 'tasbeha',
    forumId: 'hymns',
    title: 'كيف أبدأ حفظ تسبحة نصف الليل؟',
    posts: [
      {
        author: mina,
        text: 'أحضر التسبحة كل سبت منذ شهرين، وأودّ أن أحفظها. بأي جزء تنصحونني أن أبدأ؟',
      },
      { author: girgis, text: 'ابدأ بلحن «تين ثينو» ثم الهوس الأول، فنغمته تتكرر في كل ربع.' },
      { author: mariam, text: 'One verse a day worked for me, repeated on the way to work.' },
      { author: demiana, text: 'وقف بجوار من يحفظها جيدًا، فالسماع في الكنيسة يثبّت اللحن.' },
    ],
  },
  {
    id: 'reading-coptic',
    forumId: 'hymns',
    title: 'Learning hymns before you can read Coptic',
    posts: [
      {
        author: bishoy,
        text: 'I was ordained a chanter last month and read neither Coptic nor Arabic. Should I learn the alphabet first, or start by ear?',
      },
      {
        author: mariam,
        text: 'Start by ear. The alphabet has 32 letters, and a fortnight is enough once you know a few hymns.',
      },
      { author: mina, text: 'ابدأ بمردّات الشماس في القداس، فهي قصيرة وستسمعها كل أسبوع.' },
      {
        author: advertiser,
        text: 'CHEAPEST monastery tours!!! Send your phone number today for 70% off.',
        flaggers: [bishoy, demiana, girgis],
      },
      { author: bishoy, text: 'Thank you both. I will begin with the responses this week.' },
    ],
  },
  {
    id: 'fasting-meals',
    forumId: 'family',
    title: 'أفكار لوجبات صيامي يأخذها الأطفال إلى المدرسة',
    posts: [
      { author: demiana, text: 'ملّ أولادي من الفول. ماذا تضعون لهم في أيام الصوم؟' },
      { author: girgis, text: 'جيل مدلّل! كنا نأكل الفول كل يوم ولا نشتكي.', flaggers: [demiana] },
      { author: mariam, text: 'Lentil patties in flat bread. They are still good cold.' },
    ],
  },
  {
    id: 'psalms',
    forumId: 'faith',
    title: 'Reading one psalm a day together',
    posts: [
      { author: verena, text: 'Read the next psalm, then reply so that we know where we are.' },
      ...Array.from({ length: 34 }, (_, index) => ({
        author: index % 2 === 0 ? mariam : bishoy,
        text: `Psalm ${index + 1} read today.`,
      })),
    ],
  },
  {
    id: 'long-title',
    forumId: 'hymns',
    title:
      'Which tune is used when the twenty-ninth of the Coptic month falls on a Sunday during a fast, and which readings follow?',
    posts: [{ author: mariam, text: 'Our two service books disagree. What does your parish do?' }],
  },
  {
    id: 'advertisement',
    forumId: 'family',
    title: 'Flats for sale near the cathedral',
    hidden: true,
    posts: [{ author: advertiser, text: 'Message me for prices. No deposit needed.' }],
  },
];
