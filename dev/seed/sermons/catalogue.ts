import type { ContentInput } from '@/domain/content/contentTypes';

export const SPEAKERS = [
  { id: 'bishop-eusebius', name: 'Bishop Eusebius', nameAr: 'الأنبا أوسابيوس', rank: 'bishop' },
  { id: 'bishop-archippus', name: 'Bishop Archippus', nameAr: 'الأنبا أرخبس', rank: 'bishop' },
  { id: 'father-nathanael', name: 'Fr. Nathanael', nameAr: 'القمص نثنائيل', rank: 'priest' },
  { id: 'father-tychicus', name: 'Fr. Tychicus', nameAr: 'القس تيخيكس', rank: 'priest' },
  { id: 'father-epaphras', name: 'Fr. Epaphras', nameAr: 'القس أبفراس', rank: 'priest' },
  { id: 'tasoni-tabitha', name: 'Tasoni Tabitha', nameAr: 'تاسوني طابيثا', rank: 'other' },
] as const satisfies ContentInput<'speakers'>[];

export const TOPICS = [
  { id: 'bible-study', name: 'Bible study', nameAr: 'درس الكتاب' },
  { id: 'prayer', name: 'Prayer', nameAr: 'الصلاة' },
  { id: 'repentance', name: 'Repentance', nameAr: 'التوبة' },
  { id: 'virtues', name: 'Virtues', nameAr: 'الفضائل' },
  { id: 'feasts', name: 'Feasts and fasts', nameAr: 'الأعياد والأصوام' },
  { id: 'family', name: 'Family and youth', nameAr: 'الأسرة والشباب' },
  { id: 'rites', name: 'Rites', nameAr: 'الطقس' },
] as const satisfies ContentInput<'topics'>[];

/** Sermons with the ids `ID-1`, `ID-2` and so on. With `series`, they are its parts in order. */
export interface SermonGroup {
  id: string;
  series?: Omit<ContentInput<'series'>, 'id'>;
  topic: (typeof TOPICS)[number]['id'];
  /** Without it, the speakers take turns. */
  speakerId?: (typeof SPEAKERS)[number]['id'];
  titles: [english: string, arabic: string, durationSec?: number][];
}

export const SERMON_GROUPS: SermonGroup[] = [
  {
    id: 'spiritual-life',
    series: { name: 'Spiritual life', nameAr: 'الحياة الروحية' },
    topic: 'virtues',
    speakerId: 'bishop-eusebius',
    titles: [
      ['Beginning with God', 'البداية مع الله'],
      ['The Life of Humility', 'حياة الاتضاع'],
      ['The Life of Thanksgiving', 'حياة الشكر', 2860],
      ['The Life of Surrender', 'حياة التسليم'],
      ['Stillness and Silence', 'الهدوء والصمت'],
      ['Guarding the Thoughts', 'حراسة الأفكار'],
      ['Meekness', 'الوداعة'],
      ['Faithful in Little', 'الأمانة في القليل'],
      ['Discernment', 'الإفراز والحكمة'],
      ['The Life of Hope', 'حياة الرجاء'],
      ['The Joy of Giving', 'فرح العطاء'],
      ['Love, the Bond of Perfection', 'المحبة رباط الكمال'],
    ],
  },
  {
    id: 'gospel-of-john',
    series: { name: 'The Gospel of John', nameAr: 'إنجيل يوحنا', isBibleTeaching: true },
    topic: 'bible-study',
    speakerId: 'father-nathanael',
    titles: [
      ['In the Beginning Was the Word', 'في البدء كان الكلمة'],
      ['The Wedding at Cana', 'عرس قانا الجليل'],
      ['Born of Water and the Spirit', 'الولادة من الماء والروح'],
      ['The Samaritan Woman', 'المرأة السامرية'],
      ['The Pool of Bethesda', 'بركة بيت حسدا'],
      ['The Bread of Life', 'خبز الحياة'],
      ['Rivers of Living Water', 'أنهار ماء حي'],
      ['The Light of the World', 'نور العالم'],
      ['The Man Born Blind', 'المولود أعمى'],
      ['The Good Shepherd', 'الراعي الصالح'],
      ['The Raising of Lazarus', 'إقامة لعازر'],
      ['The Grain of Wheat', 'حبة الحنطة'],
      ['The Washing of the Feet', 'غسل الأرجل'],
      ['The Way, the Truth and the Life', 'الطريق والحق والحياة'],
      ['The True Vine', 'الكرمة الحقيقية'],
    ],
  },
  {
    id: 'psalms',
    series: { name: 'The Psalms of the Agpeya', nameAr: 'مزامير الأجبية', isBibleTeaching: true },
    topic: 'bible-study',
    speakerId: 'father-epaphras',
    titles: [
      ['Psalm 1: The Two Ways', 'المزمور ١: الطريقان'],
      ['Psalm 22: The Lord Is My Shepherd', 'المزمور ٢٢: الرب يرعاني'],
      ['Psalm 26: My Light and My Salvation', 'المزمور ٢٦: الرب نوري وخلاصي'],
      ['Psalm 50: Have Mercy on Me', 'المزمور ٥٠: ارحمني يا الله'],
      ['Psalm 62: Early Will I Seek You', 'المزمور ٦٢: إليك أبكّر'],
      ['Psalm 90: The Shelter of the Most High', 'المزمور ٩٠: الساكن في عون العلي'],
      ['Psalm 120: I Lift Up My Eyes', 'المزمور ١٢٠: رفعت عينيّ إلى الجبال'],
      ['Psalm 129: Out of the Depths', 'المزمور ١٢٩: من الأعماق'],
    ],
  },
  {
    id: 'liturgy',
    series: { name: 'Understanding the Liturgy', nameAr: 'شرح القداس الإلهي' },
    topic: 'rites',
    speakerId: 'father-tychicus',
    titles: [
      ['The Raising of Incense', 'رفع بخور عشية وباكر'],
      ['The Offering of the Lamb', 'تقديم الحمل'],
      ['The Liturgy of the Word', 'قداس الكلمة'],
      ['The Prayer of Reconciliation', 'صلاة الصلح'],
      ['Lift Up Your Hearts', 'ارفعوا قلوبكم'],
      ['The Commemoration of the Saints', 'مجمع القديسين'],
      ['The Fraction and Communion', 'القسمة والتناول'],
    ],
  },
  {
    id: 'repentance',
    topic: 'repentance',
    titles: [
      ['The Tears of Repentance', 'دموع التوبة'],
      ['The Joy of Repentance', 'فرح التوبة'],
      ['What Holds Repentance Back', 'معوقات التوبة'],
      ['Repentance and Confession', 'التوبة والاعتراف'],
      ['The Repentance of Nineveh', 'توبة أهل نينوى'],
      ['Fruits Worthy of Repentance', 'ثمار تليق بالتوبة'],
      ['Repentance and a Pure Heart', 'التوبة ونقاوة القلب'],
      ['The Return of the Prodigal Son', 'عودة الابن الضال'],
      ['Zacchaeus, Come Down', 'يا زكا أسرع وانزل'],
      ['Forgiving Seventy Times Seven', 'الغفران سبعين مرة سبع مرات'],
    ],
  },
  {
    id: 'prayer',
    topic: 'prayer',
    titles: [
      ['Lord, Teach Us to Pray', 'يا رب علّمنا أن نصلي'],
      ['Why We Pray the Agpeya', 'لماذا نصلي بالأجبية'],
      ['The Jesus Prayer', 'صلاة يسوع'],
      ['When the Mind Wanders in Prayer', 'شرود الذهن في الصلاة'],
      ['The Midnight Praises', 'تسبحة نصف الليل'],
      ['Praying for Others', 'الصلاة من أجل الآخرين'],
      ['When God Seems Silent', 'حين يبدو الله صامتًا'],
      ['Enter Your Room', 'ادخل إلى مخدعك'],
      ['Prayer and Fasting Together', 'بالصلاة والصوم'],
    ],
  },
  {
    id: 'feasts',
    topic: 'feasts',
    titles: [
      ['Nayrouz and the Witness of the Martyrs', 'النيروز وشهادة الشهداء'],
      ['The Power of the Cross', 'قوة الصليب'],
      ['Waiting with the Virgin in Kiahk', 'مع العذراء في شهر كيهك'],
      ['The Manger of Bethlehem', 'مذود بيت لحم'],
      ['Theophany: The Heavens Opened', 'الغطاس: انفتحت السماوات'],
      ['The Journey of Great Lent', 'رحلة الصوم الكبير'],
      ['Walking Through Holy Week', 'في أسبوع الآلام'],
      ['The Joy of the Resurrection', 'أفراح القيامة'],
      ['The Gift of Pentecost', 'عطية يوم الخمسين'],
      ['The Holy Family in Egypt', 'العائلة المقدسة في مصر'],
    ],
  },
  {
    id: 'family',
    topic: 'family',
    titles: [
      ['The Church in Your House', 'الكنيسة التي في بيتك'],
      ['Raising Children in the Faith', 'تربية الأبناء في الإيمان'],
      ['Choosing Your Friends', 'اختيار الأصدقاء'],
      ['Honour Your Father and Mother', 'أكرم أباك وأمك'],
      ['Redeeming the Time', 'مفتدين الوقت'],
      ['Knowing the Will of God', 'كيف أعرف مشيئة الله'],
      [
        'Questions That Young People Ask About Keeping the Faith of Their Grandparents While Studying and Working Far from Home',
        'أسئلة يطرحها الشباب عن الثبات في إيمان الآباء والأجداد أثناء الدراسة والعمل بعيدًا عن الوطن والأسرة والكنيسة الأم',
      ],
      ['Peace at Home', 'سلام البيت'],
      ['Serving Together', 'نخدم معًا'],
    ],
  },
];
