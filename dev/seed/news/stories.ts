import type { Language } from '@/domain/fields';
import type { NewsSection } from '@/domain/news/schemas';

type StoryText = [title: string, summary: string, ...paragraphs: string[]];

/** One news item with the id `ID-LANGUAGE` for each language that the story has. */
type Story = Partial<Record<Language, StoryText>> & {
  id: string;
  section: NewsSection;
  ageHours: number;
  hasPicture?: boolean;
};

export const STORIES: Story[] = [
  {
    id: 'hymn-school',
    section: 'egyptChurch',
    ageHours: 2,
    hasPicture: true,
    en: [
      'A new hymn school for children opens in Minya',
      'Eighty children from six villages came to the first lesson on Friday morning.',
      'The school meets in three rooms above the parish hall. The youngest class begins with the responses of the Liturgy, while the older children learn the Coptic alphabet and the cymbals.',
      'Lessons are free. A bus collects the children after Matins and brings them home before noon, and parents who wish to learn may sit at the back.',
      'The teachers hope that the first class will lead the Midnight Praises by next Kiahk.',
    ],
    ar: [
      'افتتاح مدرسة جديدة لتعليم الألحان للأطفال في المنيا',
      'حضر الدرس الأول صباح الجمعة ثمانون طفلًا من ست قرى.',
      'تشغل المدرسة ثلاث حجرات فوق قاعة الكنيسة. يبدأ الصغار بمردات القداس، بينما يتعلم الكبار الحروف القبطية والضرب على الناقوس.',
      'الدراسة مجانية، وتنقل حافلة الأطفال بعد صلاة باكر ثم تعيدهم قبل الظهر. ولمن يرغب من الآباء والأمهات أن يحضر مع أبنائه.',
      'ويأمل المعلمون أن يقود الفصل الأول تسبحة نصف الليل في شهر كيهك المقبل.',
    ],
  },
  {
    id: 'youth-conference',
    section: 'europeChurch',
    ageHours: 5,
    en: [
      'Registration opens for the European youth conference',
      'This year’s four days in the Austrian Alps take the theme “Abide in Me”.',
      'Talks will be given in English, German and Arabic. Students who need help with the fare can ask their parish.',
    ],
    ar: [
      'مؤتمر شباب أوروبا يفتح باب التسجيل',
      'يُعقد المؤتمر أربعة أيام في جبال النمسا تحت شعار «اثبتوا فيّ».',
      'تُلقى الكلمات بالإنجليزية والألمانية والعربية، ويمكن للطلاب طلب المساعدة في نفقات السفر من كنائسهم.',
    ],
  },
  {
    id: 'food-bank',
    section: 'naChurch',
    ageHours: 11,
    hasPicture: true,
    en: [
      'Ontario parishes pack 4,000 winter food boxes',
      'Volunteers from nine churches worked through Saturday in a borrowed warehouse.',
      'Each box feeds a family for a week. Drivers are still needed for next month’s deliveries.',
    ],
    ar: [
      'كنائس أونتاريو تجهّز أربعة آلاف صندوق طعام للشتاء',
      'عمل متطوعون من تسع كنائس طوال يوم السبت في مخزن مستعار.',
      'يكفي الصندوق أسرة أسبوعًا كاملًا، وما زالت الخدمة تحتاج إلى سائقين للشهر المقبل.',
    ],
  },
  {
    id: 'icon-restoration',
    section: 'egyptChurch',
    ageHours: 26,
    en: [
      'After three years of patient work, twelve eighteenth-century icons return from the restorers’ workshop to the village church in Sohag for which they were painted',
      'Smoke and varnish had hidden their colours for generations.',
      'The icons were carried into the church in procession after Vespers.',
    ],
    ar: [
      'بعد ثلاث سنوات من العمل الدؤوب، اثنتا عشرة أيقونة من القرن الثامن عشر تعود من ورشة الترميم إلى كنيسة القرية التي رُسمت من أجلها في سوهاج',
      'حجب الدخان والطلاء ألوانها أجيالًا متعاقبة.',
      'ودخلت الأيقونات الكنيسة في زفة بعد صلاة عشية.',
    ],
  },
  {
    id: 'heritage-bill',
    section: 'egyptPolitics',
    ageHours: 30,
    ar: [
      'لجنة برلمانية تناقش مشروعًا لصون المباني التراثية',
      'يقترح المشروع صندوقًا لترميم البيوت ودور العبادة التي تجاوز عمرها مئة عام.',
    ],
  },
  {
    id: 'first-liturgy',
    section: 'europeChurch',
    ageHours: 49,
    hasPicture: true,
    en: [
      'Forty families celebrate their first Liturgy in Porto',
      'Until now the nearest Coptic altar was three hours away by train.',
    ],
    ar: [
      'أربعون أسرة تصلي قداسها الأول في بورتو',
      'كان أقرب مذبح قبطي يبعد عنهم ثلاث ساعات بالقطار.',
    ],
  },
  {
    id: 'medical-convoy',
    section: 'egyptChurch',
    ageHours: 55,
    hasPicture: true,
    en: [
      'A medical convoy serves five villages near Qena',
      'Doctors examined 900 people and gave out reading glasses to all who needed them.',
    ],
    ar: [
      'قافلة طبية تخدم خمس قرى في قنا',
      'كشف الأطباء على تسعمئة من الأهالي، ووزعوا نظارات القراءة على المحتاجين إليها.',
    ],
  },
  {
    id: 'coptic-course',
    section: 'naChurch',
    ageHours: 72,
    en: [
      'An evening course in Coptic begins in New Jersey',
      'Twelve weekly lessons take beginners from the alphabet to the Lord’s Prayer.',
    ],
    ar: [
      'دورة مسائية في اللغة القبطية تبدأ في نيوجيرسي',
      'اثنا عشر درسًا أسبوعيًا تنتقل بالمبتدئين من الحروف إلى الصلاة الربانية.',
    ],
  },
  {
    id: 'upper-egypt-trains',
    section: 'egyptPolitics',
    ageHours: 80,
    ar: [
      'مقترح بزيادة قطارات الصعيد في مواسم الأعياد',
      'يطالب المقترح برحلات ليلية إضافية بين القاهرة وأسوان في الأسبوع السابق لكل عيد.',
    ],
  },
  {
    id: 'literacy-class',
    section: 'egyptChurch',
    ageHours: 100,
    en: [
      'Sixty grandmothers finish a literacy class in Assiut',
      'Each graduate read a psalm aloud and received a large-print Bible.',
    ],
    ar: [
      'ستون جدة يتخرجن في فصل محو الأمية بأسيوط',
      'قرأت كل خريجة مزمورًا أمام الحاضرين، وتسلمت كتابًا مقدسًا بخط كبير.',
    ],
  },
  {
    id: 'dutch-agpeya',
    section: 'europeChurch',
    ageHours: 125,
    en: [
      'Sunday school teachers record the Agpeya in Dutch',
      'The recordings are meant for children who pray on their way to school.',
    ],
    ar: [
      'خدام مدارس الأحد يسجلون الأجبية بالهولندية',
      'أُعدت التسجيلات للأطفال كي يصلوا بها في طريقهم إلى المدرسة.',
    ],
  },
  {
    id: 'retreat-house',
    section: 'naChurch',
    ageHours: 150,
    hasPicture: true,
    en: [
      'A retreat house opens its doors in Arizona',
      'The former ranch has twenty rooms, a chapel and no mobile signal.',
    ],
    ar: [
      'بيت خلوة يفتح أبوابه في أريزونا',
      'تضم المزرعة القديمة عشرين غرفة وكنيسة صغيرة، ولا تصلها شبكة الهاتف.',
    ],
  },
  {
    id: 'olive-harvest',
    section: 'egyptChurch',
    ageHours: 200,
    en: [
      'Students help a desert monastery with its olives',
      'The first pressing will fill the lamps of thirty village churches.',
    ],
    ar: [
      'طلاب يشاركون رهبان دير في البرية جمع الزيتون',
      'يُخصص زيت العصرة الأولى لقناديل ثلاثين كنيسة في القرى.',
    ],
  },
];
