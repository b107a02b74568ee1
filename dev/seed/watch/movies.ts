import type { Movie } from '@/domain/watch/schemas';

type SeedMovie = Required<
  Pick<Movie, 'id' | 'category' | 'titleEn' | 'titleAr' | 'descriptionEn' | 'descriptionAr'>
> & { durationMinutes: number };

export const MOVIES: SeedMovie[] = [
  {
    id: 'abba-antony',
    category: 'saints',
    durationMinutes: 105,
    titleEn: 'Saint Antony',
    titleAr: 'الأنبا أنطونيوس',
    descriptionEn:
      'A young landowner hears one verse of the Gospel, gives away all he has and walks into the Eastern Desert, where he becomes the father of all monks.',
    descriptionAr:
      'شاب غني يسمع آية واحدة من الإنجيل، فيوزّع كل ما له ويمضي إلى البرية الشرقية، حيث يصير أبًا لجميع الرهبان.',
  },
  {
    id: 'saint-demiana',
    category: 'martyrs',
    durationMinutes: 98,
    titleEn: 'Saint Demiana',
    titleAr: 'القديسة دميانة',
    descriptionEn:
      "A governor's daughter calls her father back to the faith, then faces Diocletian's soldiers with her forty companions.",
    descriptionAr: 'ابنة الوالي تردّ أباها إلى الإيمان، ثم تواجه جنود دقلديانوس مع الأربعين عذراء.',
  },
  {
    id: 'joseph',
    category: 'oldTestament',
    durationMinutes: 120,
    titleEn: 'Joseph',
    titleAr: 'يوسف الصديق',
    descriptionEn:
      'Sold by his brothers and forgotten in prison, Joseph rises to feed Egypt and to forgive.',
    descriptionAr: 'باعه إخوته ونُسي في السجن، ثم رفعه الله ليُطعم مصر ويغفر لمن أساؤوا إليه.',
  },
  {
    id: 'mark-the-evangelist',
    category: 'newTestament',
    durationMinutes: 110,
    titleEn: 'Saint Mark',
    titleAr: 'مار مرقس الرسول',
    descriptionEn:
      'A torn sandal leads the Evangelist to a cobbler in Alexandria, and the Church of Egypt begins in his house.',
    descriptionAr: 'حذاء ممزّق يقود الكاروز إلى إسكافي في الإسكندرية، فتبدأ كنيسة مصر من بيته.',
  },
  {
    id: 'holy-family',
    category: 'newTestament',
    durationMinutes: 74,
    titleEn: 'The Journey of the Holy Family through Egypt, from Pelusium to Mount Qusqam',
    titleAr: 'رحلة العائلة المقدسة في أرض مصر من الفرما إلى جبل قسقام والدير المحرق',
    descriptionEn: 'The wells, trees and churches that mark the road of the Holy Family.',
    descriptionAr: 'الآبار والأشجار والكنائس التي تشهد على طريق العائلة المقدسة.',
  },
  {
    id: 'prophet-jonah',
    category: 'oldTestament',
    durationMinutes: 52,
    titleEn: 'The Prophet Jonah',
    titleAr: 'يونان النبي',
    descriptionEn: 'A prophet runs from his calling, and a whole city repents.',
    descriptionAr: 'نبي يهرب من دعوته، ومدينة بأكملها تتوب.',
  },
  {
    id: 'mar-mina',
    category: 'martyrs',
    durationMinutes: 92,
    titleEn: 'Saint Mina',
    titleAr: 'مار مينا العجائبي',
    descriptionEn: 'An officer leaves the army for the desert, and returns to confess Christ.',
    descriptionAr: 'ضابط يترك الجيش إلى البرية، ثم يعود ليعترف بالمسيح.',
  },
  {
    id: 'icon-workshop',
    category: 'other',
    durationMinutes: 41,
    titleEn: 'Writing an Icon',
    titleAr: 'كيف تُكتب الأيقونة',
    descriptionEn: 'From bare wood to gold leaf: forty days in an icon workshop.',
    descriptionAr: 'من لوح الخشب إلى ورق الذهب: أربعون يومًا في مرسم الأيقونات.',
  },
];
