import type { SeedHymn } from './seedHymn';

export const ANNUAL_HYMNS: SeedHymn[] = [
  {
    id: 'tenouosht',
    seasonId: 'annual',
    titleEn: 'Tenouosht',
    titleAr: 'تين أوؤشت',
    mapFileName: 'map-tenouosht.png',
    verses: [
      ['Ⲧⲉⲛⲟⲩⲱϣⲧ ⲙ̀Ⲫ̀ⲓⲱⲧ ⲛⲉⲙ Ⲡ̀ϣⲏⲣⲓ', 'We worship the Father and the Son', 'نسجد للآب والابن'],
      ['ⲛⲉⲙ Ⲡⲓⲡ̀ⲛⲉⲩⲙⲁ ⲉⲑⲟⲩⲁⲃ', 'and the Holy Spirit.', 'والروح القدس.'],
      ['Ⲭⲉⲣⲉ ϯⲉⲕⲕⲗⲏⲥⲓⲁ', 'Hail to the Church,', 'السلام للكنيسة'],
      ['ⲡ̀ⲏⲓ ⲛ̀ⲧⲉ ⲛⲓⲁⲅⲅⲉⲗⲟⲥ', 'the house of the angels.', 'بيت الملائكة.'],
    ],
  },
  {
    id: 'tai-shouri',
    seasonId: 'annual',
    titleEn: 'Tai Shouri (The Golden Censer)',
    titleAr: 'طاي شوري (المجمرة الذهب)',
    verses: [
      [
        'Ⲧⲁⲓϣⲟⲩⲣⲏ ⲛ̀ⲛⲟⲩⲃ ⲛ̀ⲕⲁⲑⲁⲣⲟⲥ: ⲉⲧϥⲁⲓ ϧⲁ ⲡⲓⲁ̀ⲣⲱⲙⲁⲧⲁ',
        'This is the censer of pure gold, bearing the aroma,',
        'هذه المجمرة الذهب النقي الحاملة العنبر،',
      ],
      [
        'ⲉⲧϧⲉⲛ ⲛⲉⲛϫⲓϫ ⲛ̀Ⲁ̀ⲁ̀ⲣⲱⲛ ⲡⲓⲟⲩⲏⲃ',
        'in the hands of Aaron the priest,',
        'التي في يدي هرون الكاهن،',
      ],
      [
        'ⲉϥⲧⲁⲗⲉ ⲟⲩⲥ̀ⲑⲟⲓⲛⲟⲩϥⲓ ⲉ̀ⲡ̀ϣⲱⲓ ⲉ̀ϫⲉⲛ ⲡⲓⲙⲁⲛ̀ⲉⲣϣⲱⲟⲩϣⲓ.',
        'offering up incense upon the altar.',
        'يرفع بخورًا على المذبح.',
      ],
    ],
  },
  {
    id: 'hiteni',
    seasonId: 'annual',
    titleEn:
      'Hiten Ni-epresvia: the Hymn of the Intercessions of the Mother of God and the Archangels',
    titleAr: 'الهيتينيات: لحن شفاعات والدة الإله القديسة مريم ورؤساء الملائكة والطغمات السمائية',
    verses: [
      [
        'Ϩⲓⲧⲉⲛ ⲛⲓⲡ̀ⲣⲉⲥⲃⲓⲁ ⲛ̀ⲧⲉ Ϯⲑⲉⲟ̀ⲧⲟⲕⲟⲥ ⲉ̅ⲑ̅ⲩ̅ Ⲙⲁⲣⲓⲁ: Ⲡ̀ϭⲟⲓⲥ ⲁ̀ⲣⲓϩ̀ⲙⲟⲧ ⲛⲁⲛ ⲙ̀ⲡⲓⲭⲱ ⲉ̀ⲃⲟⲗ ⲛ̀ⲧⲉ ⲛⲉⲛⲛⲟⲃⲓ.',
        'Through the intercessions of the Mother of God, Saint Mary, O Lord, grant us the forgiveness of our sins.',
        'بشفاعات والدة الإله القديسة مريم، يا رب أنعم لنا بمغفرة خطايانا.',
      ],
      [
        '+ Ϩⲓⲧⲉⲛ ⲛⲓⲡ̀ⲣⲉⲥⲃⲓⲁ ⲛ̀ⲧⲉ ⲡⲓϣⲁϣϥ ⲛ̀ⲁⲣⲭⲏⲁⲅⲅⲉⲗⲟⲥ ⲛⲉⲙ ⲛⲓⲧⲁⲅⲙⲁ ⲛ̀ⲉ̀ⲡⲟⲩⲣⲁⲛⲓⲟⲛ: Ⲡ̀ϭⲟⲓⲥ ⲁ̀ⲣⲓϩ̀ⲙⲟⲧ ⲛⲁⲛ ⲙ̀ⲡⲓⲭⲱ ⲉ̀ⲃⲟⲗ ⲛ̀ⲧⲉ ⲛⲉⲛⲛⲟⲃⲓ.',
        'Through the intercessions of the seven archangels and the heavenly orders, O Lord, grant us the forgiveness of our sins.',
        'بشفاعات السبعة رؤساء الملائكة والطغمات السمائية، يا رب أنعم لنا بمغفرة خطايانا.',
      ],
      [
        'Ⲧⲉⲛⲟⲩⲱϣⲧ ⲙ̀ⲙⲟⲕ ⲱ̀ Ⲡⲭ̅ⲥ̅: ⲛⲉⲙ Ⲡⲉⲕⲓⲱⲧ ⲛ̀ⲁ̀ⲅⲁⲑⲟⲥ: ⲛⲉⲙ Ⲡⲓⲡ̅ⲛ̅ⲁ̅ ⲉ̅ⲑ̅ⲩ̅: ϫⲉ ⲁⲕⲓ̀ ⲁⲕⲥⲱϯ ⲙ̀ⲙⲟⲛ.',
        'We worship You, O Christ, with Your good Father and the Holy Spirit, for You have come and saved us.',
        'نسجد لك أيها المسيح مع أبيك الصالح والروح القدس، لأنك أتيت وخلصتنا.',
      ],
    ],
  },
  {
    id: 'agios',
    seasonId: 'annual',
    titleEn: 'Agios (The Trisagion)',
    titleAr: 'آجيوس (الثلاثة تقديسات)',
    verses: [
      [
        'Ⲁⲅⲓⲟⲥ ⲟ̀ Ⲑⲉⲟⲥ: ⲁⲅⲓⲟⲥ ⲓⲥⲭⲩⲣⲟⲥ: ⲁⲅⲓⲟⲥ ⲁ̀ⲑⲁⲛⲁⲧⲟⲥ',
        'Holy God, Holy Mighty, Holy Immortal,',
        'قدوس الله، قدوس القوي، قدوس الحي الذي لا يموت،',
      ],
      [
        'ⲟ̀ ⲉⲕ ⲡⲁⲣⲑⲉⲛⲟⲩ ⲅⲉⲛⲛⲉⲑⲏⲥ: ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ ⲏ̀ⲙⲁⲥ.',
        'who was born of the Virgin, have mercy on us.',
        'الذي وُلد من العذراء، ارحمنا.',
      ],
      [
        'Ⲇⲟⲝⲁ Ⲡⲁⲧⲣⲓ ⲕⲉ Ⲩ̀ⲓⲱ ⲕⲉ Ⲁ̀ⲅⲓⲱ Ⲡ̀ⲛⲉⲩⲙⲁⲧⲓ',
        'Glory to the Father and to the Son and to the Holy Spirit.',
        'المجد للآب والابن والروح القدس.',
      ],
    ],
  },
  {
    id: 'epouro',
    seasonId: 'annual',
    titleEn: 'Epouro (O King of Peace)',
    titleAr: 'إبؤرو (يا ملك السلام)',
    verses: [
      [
        'Ⲡ̀ⲟⲩⲣⲟ ⲛ̀ⲧⲉ ϯϩⲓⲣⲏⲛⲏ: ⲙⲟⲓ ⲛⲁⲛ ⲛ̀ⲧⲉⲕϩⲓⲣⲏⲛⲏ: ⲥⲉⲙⲛⲓ ⲛⲁⲛ ⲛ̀ⲧⲉⲕϩⲓⲣⲏⲛⲏ: ⲭⲁ ⲛⲉⲛⲛⲟⲃⲓ ⲛⲁⲛ ⲉ̀ⲃⲟⲗ.',
        'O King of peace, grant us Your peace, establish for us Your peace, and forgive us our sins.',
        'يا ملك السلام، أعطنا سلامك، قرر لنا سلامك، واغفر لنا خطايانا.',
      ],
      [
        '+ Ϫⲱⲣ ⲉ̀ⲃⲟⲗ ⲛ̀ⲛⲓϫⲁϫⲓ: ⲛ̀ⲧⲉ ϯⲉⲕⲕⲗⲏⲥⲓⲁ: ⲁ̀ⲣⲓⲥⲟⲃⲧ ⲉ̀ⲣⲟⲥ: ⲛ̀ⲛⲉⲥⲕⲓⲙ ϣⲁ ⲉ̀ⲛⲉϩ.',
        'Disperse the enemies of the Church, and fortify her that she may not be shaken for ever.',
        'فرّق أعداء الكنيسة، وحصّنها فلا تتزعزع إلى الأبد.',
      ],
    ],
  },
  {
    id: 'khen-efran',
    seasonId: 'annual',
    titleEn: 'Khen Efran (In the Name)',
    titleAr: 'خين إفران (باسم الآب)',
    inCourse: false,
    verses: [
      [
        'Ϧⲉⲛ ⲫ̀ⲣⲁⲛ ⲙ̀Ⲫ̀ⲓⲱⲧ ⲛⲉⲙ Ⲡ̀ϣⲏⲣⲓ ⲛⲉⲙ Ⲡⲓⲡ̀ⲛⲉⲩⲙⲁ ⲉⲑⲟⲩⲁⲃ',
        'In the name of the Father and the Son and the Holy Spirit,',
        'باسم الآب والابن والروح القدس،',
      ],
      [
        'Ϯⲧ̀ⲣⲓⲁⲥ ⲉⲑⲟⲩⲁⲃ ⲛ̀ⲟ̀ⲙⲟⲟⲩⲥⲓⲟⲥ.',
        'the holy and co-essential Trinity.',
        'الثالوث القدوس المساوي.',
      ],
    ],
  },
];
