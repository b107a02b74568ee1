/** The items of the invented world news feeds, newest first. */
export const FEED_ARTICLES = [
  {
    en: [
      'Restorers uncover a sixth-century mosaic near Madaba',
      'The floor of a small chapel shows vines, doves and a Greek prayer for those who built it.',
    ],
    ar: [
      'مرممون يكشفون فسيفساء من القرن السادس قرب مادبا',
      'تُظهر أرضية كنيسة صغيرة كرومًا وحمامًا وصلاة باليونانية من أجل الذين بنوها.',
    ],
  },
  {
    en: [
      'Churches in East Africa open a shared mobile clinic',
      'Two vans will visit fourteen villages each month with a doctor, a nurse and a small pharmacy.',
    ],
    ar: [
      'كنائس شرق أفريقيا تفتتح عيادة متنقلة مشتركة',
      'تزور سيارتان أربع عشرة قرية كل شهر، ومعهما طبيب وممرضة وصيدلية صغيرة.',
    ],
  },
  {
    en: [
      'A university library puts 300 Coptic manuscripts online',
      'The scans are free to read, and volunteers are invited to help transcribe them.',
    ],
    ar: [
      'مكتبة جامعية تتيح ٣٠٠ مخطوطة قبطية على الإنترنت',
      'الاطلاع على الصور مجاني، والمكتبة تدعو المتطوعين إلى المشاركة في نسخ نصوصها.',
    ],
  },
] as const;

export const FEED_NAMES = { en: 'The Lantern Wire', ar: 'وكالة القنديل' };

/** The episodes of the invented podcast, newest first. */
export const PODCAST_TITLES = [
  'The Basket of Sand',
  'Stay in Your Cell',
  'The Tree of Obedience',
  'Give Me a Word, Father',
];
