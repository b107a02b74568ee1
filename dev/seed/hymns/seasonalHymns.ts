import type { SeedHymn } from './seedHymn';

export const SEASONAL_HYMNS: SeedHymn[] = [
  {
    id: 'ten-oueh-ensok',
    seasonId: 'kiahk',
    titleEn: 'Ten Oueh Ensok (We Follow You)',
    titleAr: 'تين أويه إنسوك (نتبعك)',
    verses: [
      [
        'Ⲧⲉⲛⲟⲩⲉϩ ⲛ̀ⲥⲱⲕ ϧⲉⲛ ⲡⲉⲛϩⲏⲧ ⲧⲏⲣϥ: ⲧⲉⲛⲉⲣϩⲟϯ ϧⲁⲧⲉⲕϩⲏ',
        'We follow You with all our hearts, and we fear You,',
        'نتبعك بكل قلوبنا ونخافك،',
      ],
      [
        'ⲟⲩⲟϩ ⲧⲉⲛⲕⲱϯ ⲛ̀ⲥⲁ ⲡⲉⲕϩⲟ: Ⲫϯ ⲙ̀ⲡⲉⲣϯϣⲓⲡⲓ ⲛⲁⲛ.',
        'and we seek Your face. O God, do not put us to shame.',
        'ونطلب وجهك. يا الله لا تُخزنا.',
      ],
    ],
  },
  {
    id: 'shere-ne-maria',
    seasonId: 'kiahk',
    titleEn: 'Shere Ne Maria (Hail to You, Mary)',
    titleAr: 'شيري ني ماريا (السلام لك يا مريم)',
    verses: [
      [
        'Ⲭⲉⲣⲉ ⲛⲉ Ⲙⲁⲣⲓⲁ: ϯϭ̀ⲣⲟⲙⲡⲓ ⲉⲑⲛⲉⲥⲱⲥ',
        'Hail to you, O Mary, the beautiful dove,',
        'السلام لك يا مريم، الحمامة الحسنة،',
      ],
      [
        'ⲑⲏⲉ̀ⲧⲁⲥⲙⲓⲥⲓ ⲛⲁⲛ: ⲙ̀Ⲫϯ ⲡⲓⲖⲟⲅⲟⲥ.',
        'who has borne to us God the Word.',
        'التي ولدت لنا الله الكلمة.',
      ],
    ],
  },
  {
    id: 'pijinmisi',
    seasonId: 'nativity',
    titleEn: 'Pijinmisi (The Virginal Birth)',
    titleAr: 'بي جين ميسي (الميلاد البتولي)',
    mapFileName: 'map-pijinmisi.png',
    verses: [
      ['Ⲡⲓϫⲓⲛⲙⲓⲥⲓ ⲙ̀ⲡⲁⲣⲑⲉⲛⲓⲕⲟⲛ', 'The virginal birth', 'الميلاد البتولي'],
      ['ⲟⲩⲟϩ ⲛⲓⲛⲁⲕϩⲓ ⲙ̀ⲡ̀ⲛⲉⲩⲙⲁⲧⲓⲕⲟⲛ', 'and the spiritual travail', 'والطلقات الروحانية'],
      ['ⲟⲩϣ̀ⲫⲏⲣⲓ ⲙ̀ⲡⲁⲣⲁⲇⲟⲝⲟⲛ', 'are a marvellous wonder,', 'عجب عجيب'],
      ['ⲕⲁⲧⲁ ⲛⲓⲥ̀ⲙⲏ ⲙ̀ⲡ̀ⲣⲟⲫⲏⲧⲓⲕⲟⲛ.', 'according to the voices of the prophets.', 'كالأخبار النبوية.'],
    ],
  },
  {
    id: 'i-parthenos',
    seasonId: 'nativity',
    titleEn: 'I Parthenos (Today the Virgin)',
    titleAr: 'إي بارثينوس (اليوم البتول)',
    verses: [
      [
        'Ⲏ̀ ⲡⲁⲣⲑⲉⲛⲟⲥ ⲥⲏⲙⲉⲣⲟⲛ ⲧⲟⲛ ⲩ̀ⲡⲉⲣⲟⲩⲥⲓⲟⲛ ⲧⲓⲕⲧⲓ',
        'Today the Virgin bears Him who is above all being,',
        'اليوم البتول تلد الفائق الجوهر،',
      ],
      [
        'ⲕⲉ ⲏ̀ ⲅⲏ ⲧⲟ ⲥ̀ⲡⲏⲗⲉⲟⲛ ⲧⲱ ⲁ̀ⲡⲣⲟⲥⲓⲧⲱ ⲡ̀ⲣⲟⲥⲁⲅⲓ',
        'and the earth offers a cave to the Unapproachable.',
        'والأرض تقرّب المغارة لغير المقترَب إليه.',
      ],
      [
        'ⲁⲅⲅⲉⲗⲓ ⲙⲉⲧⲁ ⲡⲓⲙⲉⲛⲱⲛ ⲇⲟⲝⲟⲗⲟⲅⲟⲩⲥⲓ',
        'Angels give glory with the shepherds.',
        'الملائكة مع الرعاة يمجدون.',
      ],
    ],
  },
  {
    id: 'shere-bethlehem',
    seasonId: 'nativity',
    titleEn: 'Hail to Bethlehem',
    titleAr: 'السلام لبيت لحم',
    verses: [
      [
        'Ⲭⲉⲣⲉ Ⲃⲏⲑⲗⲉⲉⲙ: ⲧ̀ⲡⲟⲗⲓⲥ ⲛ̀ⲛⲓⲡ̀ⲣⲟⲫⲏⲧⲏⲥ',
        'Hail to Bethlehem, the city of the prophets,',
        'السلام لبيت لحم، مدينة الأنبياء،',
      ],
      [
        'ⲑⲏⲉ̀ⲧⲁⲩⲙⲉⲥ Ⲡⲭ̅ⲥ̅ ⲛ̀ϧⲏⲧⲥ: ⲡⲓⲙⲁϩⲥ̀ⲛⲁⲩ ⲛ̀Ⲁ̀ⲇⲁⲙ.',
        'in which was born Christ, the second Adam.',
        'التي وُلد فيها المسيح، آدم الثاني.',
      ],
    ],
  },
  {
    id: 'ouran-enshoushou',
    seasonId: 'theophany',
    titleEn: 'Ouran Enshoushou (A Name of Pride)',
    titleAr: 'أوران إنشوشو (اسم فخر)',
    verses: [
      [
        'Ⲟⲩⲣⲁⲛ ⲛ̀ϣⲟⲩϣⲟⲩ ⲡⲉ ⲡⲉⲕⲣⲁⲛ: ⲱ̀ ⲡⲓⲥⲩⲅⲅⲉⲛⲏⲥ ⲛ̀Ⲉⲙⲙⲁⲛⲟⲩⲏⲗ',
        'A name of pride is your name, O kinsman of Emmanuel.',
        'اسم فخر هو اسمك يا نسيب عمانوئيل.',
      ],
      [
        'ⲛ̀ⲑⲟⲕ ⲟⲩⲛⲓϣϯ ϧⲉⲛ ⲛⲏⲉⲑⲟⲩⲁⲃ ⲧⲏⲣⲟⲩ: Ⲓⲱⲁⲛⲛⲏⲥ ⲡⲓⲣⲉϥϯⲱⲙⲥ.',
        'You are great among all the saints, O John the Baptist.',
        'أنت عظيم في جميع القديسين يا يوحنا المعمدان.',
      ],
    ],
  },
  {
    id: 'tinistia',
    seasonId: 'great-lent',
    titleEn: 'Fasting and Prayer',
    titleAr: 'الصوم والصلاة',
    verses: [
      [
        'Ϯⲛⲏⲥⲧⲓⲁ ⲛⲉⲙ ⲡⲓϣ̀ⲗⲏⲗ: ⲛ̀ⲑⲱⲟⲩ ⲡⲉ ⲡ̀ⲥⲱϯ ⲛ̀ⲛⲉⲛⲯⲩⲭⲏ',
        'Fasting and prayer are the salvation of our souls.',
        'الصوم والصلاة هما خلاص نفوسنا.',
      ],
      [
        'ⲡⲓⲧⲟⲩⲃⲟ ⲛⲉⲙ ϯⲙⲉⲑⲙⲏⲓ: ⲛ̀ⲑⲱⲟⲩ ⲉⲑⲣⲁⲛⲁϥ ⲙ̀Ⲫϯ.',
        'Purity and righteousness are what please God.',
        'والطهارة والبر هما اللذان يرضيان الله.',
      ],
    ],
  },
  {
    id: 'je-peniot',
    seasonId: 'great-lent',
    titleEn: 'Je Peniot (Our Father)',
    titleAr: 'جي بنيوت (أبانا الذي)',
    verses: [
      [
        'Ϫⲉ Ⲡⲉⲛⲓⲱⲧ ⲉⲧϧⲉⲛ ⲛⲓⲫⲏⲟⲩⲓ̀: ⲙⲁⲣⲉϥⲧⲟⲩⲃⲟ ⲛ̀ϫⲉ ⲡⲉⲕⲣⲁⲛ',
        'Our Father who art in heaven, hallowed be Your name.',
        'أبانا الذي في السموات، ليتقدس اسمك.',
      ],
      [
        'ⲙⲁⲣⲉⲥⲓ̀ ⲛ̀ϫⲉ ⲧⲉⲕⲙⲉⲧⲟⲩⲣⲟ: ϫⲉ ⲫⲱⲕ ⲡⲉ ⲡⲓⲱ̀ⲟⲩ ϣⲁ ⲛⲓⲉ̀ⲛⲉϩ.',
        'Your kingdom come, for Yours is the glory for ever.',
        'ليأت ملكوتك، لأن لك المجد إلى الآباد.',
      ],
    ],
  },
  {
    id: 'evlogimenos',
    seasonId: 'palm-sunday',
    titleEn: 'Evlogimenos (Blessed Is He)',
    titleAr: 'إفلوجيمينوس (مبارك الآتي)',
    verses: [
      [
        'Ⲉⲩⲗⲟⲅⲏⲙⲉⲛⲟⲥ ⲟ̀ ⲉⲣⲭⲟⲙⲉⲛⲟⲥ ⲉⲛ ⲟ̀ⲛⲟⲙⲁⲧⲓ Ⲕⲩⲣⲓⲟⲩ',
        'Blessed is He who comes in the name of the Lord.',
        'مبارك الآتي باسم الرب.',
      ],
      ['Ⲱ̀ⲥⲁⲛⲛⲁ ⲧⲱ Ⲩ̀ⲓⲱ Ⲇⲁⲩⲓⲇ', 'Hosanna to the Son of David.', 'أوصنا لابن داود.'],
      ['Ⲱ̀ⲥⲁⲛⲛⲁ ⲉⲛ ⲧⲓⲥ ⲩ̀ⲯⲓⲥⲧⲓⲥ', 'Hosanna in the highest.', 'أوصنا في الأعالي.'],
    ],
  },
  {
    id: 'thok-te-tigom',
    seasonId: 'holy-week',
    titleEn: 'Thok Te Tigom (Thine Is the Power)',
    titleAr: 'ثوك تي تي جوم (لك القوة)',
    verses: [
      [
        'Ⲑⲱⲕ ⲧⲉ ϯϫⲟⲙ ⲛⲉⲙ ⲡⲓⲱ̀ⲟⲩ ⲛⲉⲙ ⲡⲓⲥ̀ⲙⲟⲩ ⲛⲉⲙ ⲡⲓⲁ̀ⲙⲁϩⲓ ϣⲁ ⲉ̀ⲛⲉϩ ⲁ̀ⲙⲏⲛ',
        'Thine is the power, the glory, the blessing and the majesty for ever. Amen.',
        'لك القوة والمجد والبركة والعزة إلى الأبد، آمين.',
      ],
      ['Ⲉⲙⲙⲁⲛⲟⲩⲏⲗ Ⲡⲉⲛⲛⲟⲩϯ Ⲡⲉⲛⲟⲩⲣⲟ', 'Emmanuel, our God and our King.', 'عمانوئيل إلهنا وملكنا.'],
      [
        'Ⲡⲁϭⲟⲓⲥ Ⲓⲏ̅ⲥ̅ Ⲡⲭ̅ⲥ̅ Ⲡⲁⲥⲱⲧⲏⲣ ⲛ̀ⲁ̀ⲅⲁⲑⲟⲥ',
        'My Lord Jesus Christ, my good Saviour.',
        'يا ربي يسوع المسيح، مخلصي الصالح.',
      ],
    ],
  },
  {
    id: 'golgotha',
    seasonId: 'holy-week',
    titleEn: 'Golgotha',
    titleAr: 'غولغوثا',
    mapFileName: 'map-golgotha.pdf',
    verses: [
      [
        'Ⲅⲟⲗⲅⲟⲑⲁ ⲙ̀ⲙⲉⲧϩⲉⲃⲣⲉⲟⲥ: ⲡⲓⲕ̀ⲣⲁⲛⲓⲟⲛ ⲙ̀ⲙⲉⲧⲟⲩⲉⲓⲛⲓⲛ',
        'Golgotha in Hebrew, Kranion in Greek,',
        'الجلجثة بالعبرانية، الإقرانيون باليونانية،',
      ],
      [
        'ⲡⲓⲙⲁ ⲉ̀ⲧⲁⲩⲁϣⲕ Ⲡ̀ϭⲟⲓⲥ ⲛ̀ϧⲏⲧϥ',
        'the place where You were crucified, O Lord.',
        'الموضع الذي صُلبت فيه يا رب.',
      ],
      ['ⲁⲕⲫⲱⲣϣ ⲛ̀ⲛⲉⲕϫⲓϫ ⲉ̀ⲃⲟⲗ', 'You stretched out Your hands,', 'بسطت يديك،'],
      ['ⲁⲩⲓ̀ϣⲓ ⲛⲉⲙⲁⲕ ⲛ̀ⲕⲉⲥⲟⲛⲓ ⲥ̀ⲛⲁⲩ', 'and they crucified two thieves with You.', 'وصلبوا معك لصين.'],
    ],
  },
  {
    id: 'khristos-anesti',
    seasonId: 'resurrection',
    titleEn: 'Khristos Anesti (Christ Is Risen)',
    titleAr: 'إخرستوس آنستي (المسيح قام)',
    verses: [
      ['Ⲭ̀ⲣⲓⲥⲧⲟⲥ ⲁ̀ⲛⲉⲥⲧⲏ ⲉⲕ ⲛⲉⲕⲣⲱⲛ', 'Christ is risen from the dead,', 'المسيح قام من بين الأموات،'],
      ['ⲑⲁⲛⲁⲧⲱ ⲑⲁⲛⲁⲧⲟⲛ ⲡⲁⲧⲏⲥⲁⲥ', 'trampling down death by death,', 'بالموت داس الموت،'],
      [
        'ⲕⲉ ⲧⲓⲥ ⲉⲛ ⲧⲓⲥ ⲙ̀ⲛⲏⲙⲁⲥⲓ ⲍⲱⲏⲛ ⲭⲁⲣⲓⲥⲁⲙⲉⲛⲟⲥ.',
        'and upon those in the tombs bestowing life.',
        'والذين في القبور أنعم لهم بالحياة.',
      ],
    ],
  },
];
