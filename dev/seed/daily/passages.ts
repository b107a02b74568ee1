// The King James and Van Dyck translations, both in the public domain.

export const BOOKS = [
  { index: 19, nameEn: 'Psalms', nameAr: 'مزمور' },
  { index: 40, nameEn: 'Matthew', nameAr: 'متى' },
  { index: 43, nameEn: 'John', nameAr: 'يوحنا' },
  { index: 44, nameEn: 'Acts', nameAr: 'أعمال الرسل' },
  { index: 50, nameEn: 'Philippians', nameAr: 'فيلبي' },
  { index: 62, nameEn: '1 John', nameAr: 'يوحنا الأولى' },
  { index: 73, nameEn: 'Sirach', nameAr: 'يشوع بن سيراخ' },
];

type Verse = [verse: number, en: string, ar: string];

export const CHAPTERS: { bookId: number; chapter: number; verses: Verse[] }[] = [
  {
    bookId: 19,
    chapter: 23,
    verses: [[1, 'The Lord is my shepherd; I shall not want.', 'اَلرَّبُّ رَاعِيَّ فَلاَ يُعْوِزُنِي شَيْءٌ.']],
  },
  {
    bookId: 19,
    chapter: 34,
    verses: [
      [
        8,
        'O taste and see that the Lord is good: blessed is the man that trusteth in him.',
        'ذُوقُوا وَانْظُرُوا مَا أَطْيَبَ الرَّبَّ! طُوبَى لِلرَّجُلِ الْمُتَوَكِّلِ عَلَيْهِ.',
      ],
    ],
  },
  {
    bookId: 19,
    chapter: 51,
    verses: [
      [
        10,
        'Create in me a clean heart, O God; and renew a right spirit within me.',
        'قَلْبًا نَقِيًّا اخْلُقْ فِيَّ يَا اَللهُ، وَرُوحًا مُسْتَقِيمًا جَدِّدْ فِي دَاخِلِي.',
      ],
    ],
  },
  {
    bookId: 19,
    chapter: 118,
    verses: [
      [
        24,
        'This is the day which the Lord hath made; we will rejoice and be glad in it.',
        'هذَا هُوَ الْيَوْمُ الَّذِي صَنَعَهُ الرَّبُّ، نَبْتَهِجُ وَنَفْرَحُ فِيهِ.',
      ],
    ],
  },
  {
    bookId: 19,
    chapter: 119,
    verses: [
      [
        105,
        'Thy word is a lamp unto my feet, and a light unto my path.',
        'سِرَاجٌ لِرِجْلِي كَلاَمُكَ وَنُورٌ لِسَبِيلِي.',
      ],
    ],
  },
  {
    bookId: 40,
    chapter: 5,
    verses: [
      [
        3,
        'Blessed are the poor in spirit: for theirs is the kingdom of heaven.',
        'طُوبَى لِلْمَسَاكِينِ بِالرُّوحِ، لأَنَّ لَهُمْ مَلَكُوتَ السَّمَاوَاتِ.',
      ],
      [
        4,
        'Blessed are they that mourn: for they shall be comforted.',
        'طُوبَى لِلْحَزَانَى، لأَنَّهُمْ يَتَعَزَّوْنَ.',
      ],
      [
        5,
        'Blessed are the meek: for they shall inherit the earth.',
        'طُوبَى لِلْوُدَعَاءِ، لأَنَّهُمْ يَرِثُونَ الأَرْضَ.',
      ],
    ],
  },
  {
    bookId: 40,
    chapter: 11,
    verses: [
      [
        28,
        'Come unto me, all ye that labour and are heavy laden, and I will give you rest.',
        'تَعَالَوْا إِلَيَّ يَا جَمِيعَ الْمُتْعَبِينَ وَالثَّقِيلِي الأَحْمَالِ، وَأَنَا أُرِيحُكُمْ.',
      ],
      [
        29,
        'Take my yoke upon you, and learn of me; for I am meek and lowly in heart: and ye shall find rest unto your souls.',
        'اِحْمِلُوا نِيرِي عَلَيْكُمْ وَتَعَلَّمُوا مِنِّي، لأَنِّي وَدِيعٌ وَمُتَوَاضِعُ الْقَلْبِ، فَتَجِدُوا رَاحَةً لِنُفُوسِكُمْ.',
      ],
      [30, 'For my yoke is easy, and my burden is light.', 'لأَنَّ نِيرِي هَيِّنٌ وَحِمْلِي خَفِيفٌ.'],
    ],
  },
  {
    bookId: 43,
    chapter: 1,
    verses: [
      [
        1,
        'In the beginning was the Word, and the Word was with God, and the Word was God.',
        'فِي الْبَدْءِ كَانَ الْكَلِمَةُ، وَالْكَلِمَةُ كَانَ عِنْدَ اللهِ، وَكَانَ الْكَلِمَةُ اللهَ.',
      ],
      [2, 'The same was in the beginning with God.', 'هذَا كَانَ فِي الْبَدْءِ عِنْدَ اللهِ.'],
      [
        3,
        'All things were made by him; and without him was not any thing made that was made.',
        'كُلُّ شَيْءٍ بِهِ كَانَ، وَبِغَيْرِهِ لَمْ يَكُنْ شَيْءٌ مِمَّا كَانَ.',
      ],
      [
        4,
        'In him was life; and the life was the light of men.',
        'فِيهِ كَانَتِ الْحَيَاةُ، وَالْحَيَاةُ كَانَتْ نُورَ النَّاسِ،',
      ],
      [
        5,
        'And the light shineth in darkness; and the darkness comprehended it not.',
        'وَالنُّورُ يُضِيءُ فِي الظُّلْمَةِ، وَالظُّلْمَةُ لَمْ تُدْرِكْهُ.',
      ],
    ],
  },
  {
    bookId: 44,
    chapter: 2,
    verses: [
      [
        42,
        'And they continued stedfastly in the apostles’ doctrine and fellowship, and in breaking of bread, and in prayers.',
        'وَكَانُوا يُواظِبُونَ عَلَى تَعْلِيمِ الرُّسُلِ، وَالشَّرِكَةِ، وَكَسْرِ الْخُبْزِ، وَالصَّلَوَاتِ.',
      ],
    ],
  },
  {
    bookId: 50,
    chapter: 4,
    verses: [
      [
        4,
        'Rejoice in the Lord alway: and again I say, Rejoice.',
        'اِفْرَحُوا فِي الرَّبِّ كُلَّ حِينٍ، وَأَقُولُ أَيْضًا: افْرَحُوا.',
      ],
      [
        5,
        'Let your moderation be known unto all men. The Lord is at hand.',
        'لِيَكُنْ حِلْمُكُمْ مَعْرُوفًا عِنْدَ جَمِيعِ النَّاسِ. اَلرَّبُّ قَرِيبٌ.',
      ],
      [
        6,
        'Be careful for nothing; but in every thing by prayer and supplication with thanksgiving let your requests be made known unto God.',
        'لاَ تَهْتَمُّوا بِشَيْءٍ، بَلْ فِي كُلِّ شَيْءٍ بِالصَّلاَةِ وَالدُّعَاءِ مَعَ الشُّكْرِ، لِتُعْلَمْ طِلْبَاتُكُمْ لَدَى اللهِ.',
      ],
    ],
  },
  {
    bookId: 62,
    chapter: 4,
    verses: [
      [
        7,
        'Beloved, let us love one another: for love is of God; and every one that loveth is born of God, and knoweth God.',
        'أَيُّهَا الأَحِبَّاءُ، لِنُحِبَّ بَعْضُنَا بَعْضًا، لأَنَّ الْمَحَبَّةَ هِيَ مِنَ اللهِ، وَكُلُّ مَنْ يُحِبُّ فَقَدْ وُلِدَ مِنَ اللهِ وَيَعْرِفُ اللهَ.',
      ],
      [
        8,
        'He that loveth not knoweth not God; for God is love.',
        'وَمَنْ لاَ يُحِبُّ لَمْ يَعْرِفِ اللهَ، لأَنَّ اللهَ مَحَبَّةٌ.',
      ],
    ],
  },
];
