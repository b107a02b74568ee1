/** The Liturgy's psalm of each day in turn, with a contemplation on it. */
export const CONTEMPLATIONS = [
  {
    psalm: 'Psalms 119:105',
    en: 'A lamp does not show the whole road, only the next step. We ask to see the end of things, and God gives us enough light for today. Read one passage slowly this morning, and carry a single word of it until evening.',
    ar: 'السراج لا يكشف الطريق كله، بل الخطوة التالية وحدها. نطلب أن نرى نهاية الأمور، فيعطينا الله نورًا يكفي يومنا. اقرأ هذا الصباح فصلًا واحدًا على مهل، واحمل منه كلمة واحدة حتى المساء.',
  },
  {
    psalm: 'Psalms 51:10',
    en: 'David does not ask for his heart to be repaired. He asks for it to be created, and only God creates. Before you ask for anything else today, ask for this, and do not be ashamed to ask again tomorrow.',
    ar: 'لا يطلب داود أن يُرمَّم قلبه، بل أن يُخلق من جديد، والخلق عمل الله وحده. اطلب اليوم قلبًا جديدًا قبل أي شيء آخر، ولا تخجل أن تطلبه غدًا مرة أخرى.',
  },
  {
    psalm: 'Psalms 23:1',
    en: 'The sheep does not know where the pasture is. It knows the voice of the one who does. Name the thing that you are afraid of lacking, then say this verse over it once, without hurry.',
    ar: 'لا يعرف الخروف أين المرعى، لكنه يعرف صوت من يعرفه. اذكر أمام الله ما تخاف أن ينقصك، ثم ردّد هذه الآية مرة واحدة بلا عجلة، ودع الراعي يختار الطريق.',
  },
  {
    psalm: 'Psalms 118:24',
    en: 'Not the day that we would have chosen, but this one, with its errands and interruptions. Joy begins when we receive it from His hand. Give thanks for three small things before you sleep.',
    ar: 'ليس اليوم الذي كنا سنختاره، بل هذا اليوم بمشاغله ومقاطعاته. يبدأ الفرح حين نتسلّمه من يد الرب. اشكره قبل أن تنام على ثلاثة أمور صغيرة مرّت بك.',
  },
  {
    psalm: 'Psalms 34:8',
    en: 'Nobody learns the taste of honey from a description. The psalm puts tasting before seeing: first pray, forgive, come to the Liturgy, and understanding will follow in its own time.',
    ar: 'لا يعرف أحد طعم العسل من وصفه. والمزمور يقدّم التذوق على النظر: صلِّ أولًا، واغفر، وتعال إلى القداس، ثم يأتي الفهم في أوانه دون أن تستعجله.',
  },
];

/** Commemorations that name no saint, so that none appears on a wrong date. */
export const STORIES = {
  en: [
    {
      title: 'The commemoration of the fathers of the desert',
      text: '<p>On this day we remember the men and women who left the towns of the Nile for the wilderness. They lived by the work of their hands, weaving baskets as they recited the Psalms, and gathered on Sundays for the Liturgy.</p><p>Those who came to them asked for a word, and were given one sentence to live by for a year. Most of their names are known to God alone.</p><p>May their prayers be with us. Amen.</p>',
    },
    {
      title: 'The commemoration of the martyrs whose names are unknown',
      text: '<p>On this day also we remember the farmers, soldiers, mothers and children who confessed Christ in the villages of Egypt, and whose lives nobody wrote down. The Church counts her years from their time.</p><p>May their prayers be with us, and glory be to God forever. Amen.</p>',
    },
  ],
  ar: [
    {
      title: 'تذكار آباء البرية',
      text: '<p>في هذا اليوم نذكر الرجال والنساء الذين تركوا مدن النيل وسكنوا البرية. عاشوا من عمل أيديهم، يضفرون الخوص وهم يتلون المزامير، ويجتمعون يوم الأحد للقداس.</p><p>وكان قاصدهم يطلب كلمة منفعة، فيأخذ جملة واحدة يحيا بها سنة كاملة. وأكثر أسمائهم لا يعرفه إلا الله.</p><p>بركة صلواتهم فلتكن معنا. آمين.</p>',
    },
    {
      title: 'تذكار الشهداء الذين لم تُعرف أسماؤهم',
      text: '<p>وفيه أيضًا نذكر الفلاحين والجنود والأمهات والأطفال الذين اعترفوا بالسيد المسيح في قرى مصر ولم يكتب أحد سيرتهم. ومن عصرهم تبدأ الكنيسة تقويمها.</p><p>بركة صلواتهم فلتكن معنا، ولربنا المجد دائمًا أبديًا. آمين.</p>',
    },
  ],
};
