/** The English title and the Arabic one. */
export type Titles = [titleEn: string, titleAr: string];

export interface SeedStation {
  id: string;
  names: Titles;
  callNumbers: { country: string; number: string }[];
  /** The slots of every day. A slot with several titles takes them in turn through the week. */
  dailySlots: [start: string, end: string, ...titles: Titles[]][];
  episodeTitles: Titles[];
}

const GOSPEL_OF_JOHN: Titles = ['The Gospel of John', 'تفسير إنجيل يوحنا'];
const BOOK_OF_ACTS: Titles = ['The Book of Acts', 'تفسير سفر الأعمال'];

function listChapterTitles([titleEn, titleAr]: Titles, chapterCount: number): Titles[] {
  return Array.from({ length: chapterCount }, (_, index) => {
    const chapter = chapterCount - index;
    return [
      `${titleEn}, chapter ${chapter}`,
      `${titleAr}: الأصحاح ${chapter.toLocaleString('ar-EG')}`,
    ];
  });
}

// The numbers are from the ranges that each country reserves for fiction.
export const STATIONS: SeedStation[] = [
  {
    id: 'hymns',
    names: ['Hymns station', 'إذاعة الألحان'],
    callNumbers: [
      { country: 'US', number: '+1 201 555 0123' },
      { country: 'CA', number: '+1 416 555 0147' },
      { country: 'GB', number: '+44 20 7946 0123' },
    ],
    dailySlots: [
      ['04:00', '07:00', ['Psalms of the Agpeya', 'مزامير الأجبية']],
      ['07:00', '10:00', ['Morning Praises', 'تسبحة باكر']],
      [
        '10:00',
        '13:00',
        ['Liturgy of Saint Basil', 'القداس الباسيلي'],
        ['Liturgy of Saint Gregory', 'القداس الغريغوري'],
        ['Liturgy of Saint Cyril', 'القداس الكيرلسي'],
      ],
      ['13:00', '17:00', ['Hymns of the Season', 'ألحان المناسبات']],
      ['17:00', '20:00', ['Vespers Praises', 'تسبحة عشية']],
      [
        '20:00',
        '23:00',
        ['An Evening with the Cantor', 'سهرة مع المعلم'],
        ['Venerations of the Saints', 'تماجيد القديسين'],
      ],
      ['23:00', '04:00', ['Midnight Praises', 'تسبحة نصف الليل']],
    ],
    episodeTitles: [
      ['The story behind Golgotha', 'قصة لحن غولغوثا'],
      ['Why Kiahk has its own tune', 'لماذا لكيهك نغمة خاصة؟'],
      ['The four Canticles', 'الهوسات الأربعة'],
      ['Cymbals and triangle: keeping time', 'الناقوس والتريانتو وضبط الإيقاع'],
      ['The Sunday Theotokia', 'ثيؤطوكية الأحد'],
      ['How the hymns were handed down', 'كيف تسلّمنا الألحان؟'],
    ],
  },
  {
    id: 'teaching',
    names: ['Teaching station', 'إذاعة التعليم'],
    callNumbers: [{ country: 'US', number: '+1 201 555 0124' }],
    dailySlots: [
      ['06:00', '08:30', ["Today's Readings", 'قراءات اليوم']],
      ['08:30', '10:30', GOSPEL_OF_JOHN, BOOK_OF_ACTS],
      ['10:30', '14:00', ['The Desert Fathers', 'من بستان الرهبان']],
      ['14:00', '18:00', ['Church History', 'تاريخ الكنيسة'], ['The Creed', 'شرح قانون الإيمان']],
      ['18:00', '22:00', ['The Evening Sermon', 'عظة المساء']],
      ['22:00', '06:00', ['The Bible Read Aloud', 'الكتاب المقدس مسموعًا']],
    ],
    episodeTitles: [
      ...listChapterTitles(GOSPEL_OF_JOHN, 21),
      ...listChapterTitles(BOOK_OF_ACTS, 28),
    ],
  },
  {
    id: 'youth',
    names: ['Youth station', 'إذاعة الشباب'],
    callNumbers: [],
    dailySlots: [
      ['07:00', '09:45', ['Questions of Faith', 'أسئلة في الإيمان']],
      ['09:45', '14:00', ['Songs for the Road', 'ترانيم على الطريق']],
      ['16:00', '19:00', ['Coptic from Zero', 'القبطية من البداية']],
      [
        '19:00',
        '21:30',
        [
          'Between Two Homes: Growing Up Coptic in Europe, North America and Australia',
          'بين وطنين: حكايات شباب أقباط نشأوا في أوروبا وأمريكا الشمالية وأستراليا',
        ],
      ],
      ['21:30', '00:00', ['A Word Before Sleep', 'كلمة قبل النوم']],
      ['00:00', '07:00', ['Quiet Songs', 'ترانيم هادئة']],
    ],
    episodeTitles: [
      ['How do I pray when I am busy?', 'كيف أصلّي وسط الانشغال؟'],
      ['Why do we fast?', 'لماذا نصوم؟'],
      [
        'Your first year away from home: finding a church, a father of confession and friends',
        'سنتك الأولى بعيدًا عن البيت: كيف تجد كنيسة وأب اعتراف وأصدقاء في الغربة؟',
      ],
      ['Faith during exams', 'الإيمان في أيام الامتحانات'],
    ],
  },
];
