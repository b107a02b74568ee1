import type { LegalTranslations } from './legalDocument';

export const TERMS_OF_USE: LegalTranslations = {
  en: {
    title: 'Terms of use',
    summary:
      'Naqous is free. By creating an account you agree to write truthfully, treat others with respect and put nobody in danger.',
    revision: 'Last updated 9 January 2027',
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          'You must be at least 13 years old, or older where your country’s law requires it. Use an e-mail address of your own and keep your password to yourself. Your display name need not be your real name, but it must not pose as another person or as clergy.',
        ],
      },
      {
        heading: 'What is not allowed',
        paragraphs: ['We do not tolerate objectionable content or abusive behaviour. Do not post:'],
        listItems: [
          'Insults, threats, harassment, or hatred of any person, religion or people.',
          'Sexual content, anything that harms children, or incitement to violence.',
          'Another person’s private details, or a picture or recording that could endanger them.',
          'News that you know to be false.',
          'Advertising, requests for money or repeated messages.',
          'Anything unlawful, or material that you have no right to share.',
        ],
      },
      {
        heading: 'Flagging, blocking and bans',
        paragraphs: [
          'You can flag any post or comment. When three members flag it, it is hidden until an editor reviews it. You can also block a member, and you will no longer see what they write.',
          'Editors may remove content, reject or unpublish a report, and suspend an account from posting. If you think that a decision was wrong, write to us.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'What you post remains yours, and you are responsible for it. You allow us to store it and show it in Naqous, and to show a published report on a public page that others can share, until you delete it or your account.',
          'You can send five reports in any 24 hours. An editor reads each one before it is published.',
        ],
      },
      {
        heading: 'What we offer',
        paragraphs: [
          'Sermons, hymns, movies, broadcasts and news belong to their owners and are offered for your personal use. Members’ opinions are their own and are not the teaching of the Church. For dates, fasts and readings, your parish has the last word.',
          'Naqous is offered as it is. Streams and other content may change or become unavailable, and your operator may charge for data and calls.',
        ],
      },
      {
        heading: 'Changes and questions',
        paragraphs: [
          'When these terms change, the date above changes with them. You can delete your account at any time. For questions, or to tell us that something infringes your rights, write to us.',
        ],
      },
    ],
  },
  ar: {
    title: 'شروط الاستخدام',
    summary:
      'ناقوس مجاني. بإنشائك حسابًا تتعهّد بأن تكتب بصدق، وتعامل الآخرين باحترام، ولا تعرّض أحدًا للخطر.',
    revision: 'آخر تحديث: ٩ يناير ٢٠٢٧',
    sections: [
      {
        heading: 'حسابك',
        paragraphs: [
          'يجب ألا يقل عمرك عن ١٣ سنة، أو أكثر إن اشترط قانون بلدك ذلك. استخدم بريدًا إلكترونيًا تملكه ولا تُطلع أحدًا على كلمة المرور. لا يلزم أن يكون اسمك الظاهر هو اسمك الحقيقي، على ألا تنتحل به شخصية غيرك أو صفة الإكليروس.',
        ],
      },
      {
        heading: 'ما لا يُسمح به',
        paragraphs: ['لا نتهاون مع المحتوى المسيء ولا مع الإساءة إلى الآخرين. لا تنشر:'],
        listItems: [
          'إهانة أو تهديدًا أو مضايقة أو كراهية لشخص أو دين أو شعب.',
          'محتوى جنسيًا، أو ما يؤذي الأطفال، أو تحريضًا على العنف.',
          'بيانات خاصة بغيرك، أو صورة أو تسجيلًا قد يعرّضه للخطر.',
          'خبرًا تعلم أنه كاذب.',
          'إعلانات أو طلبات مال أو رسائل مكررة.',
          'ما يخالف القانون، أو ما لا تملك حق نشره.',
        ],
      },
      {
        heading: 'الإبلاغ والحظر والإيقاف',
        paragraphs: [
          'يمكنك الإبلاغ عن أي مشاركة أو تعليق، وما يبلّغ عنه ثلاثة أعضاء يُخفى إلى أن يراجعه محرر. ويمكنك حظر عضو فلا ترى ما يكتبه.',
          'للمحررين أن يزيلوا المحتوى، وأن يرفضوا تقريرًا أو يلغوا نشره، وأن يوقفوا حسابًا عن النشر. إن رأيت أن قرارًا كان خاطئًا فاكتب إلينا.',
        ],
      },
      {
        heading: 'ما تنشره',
        paragraphs: [
          'ما تنشره يبقى ملكك وأنت المسؤول عنه. وتأذن لنا بحفظه وعرضه في ناقوس، وبعرض التقرير المنشور في صفحة عامة يمكن مشاركتها، إلى أن تحذفه أو تحذف حسابك.',
          'يمكنك إرسال خمسة تقارير خلال أي ٢٤ ساعة، ويقرأ أحد المحررين كل تقرير قبل نشره.',
        ],
      },
      {
        heading: 'ما نقدّمه',
        paragraphs: [
          'العظات والألحان والأفلام والبث والأخبار ملك لأصحابها، وهي متاحة لاستخدامك الشخصي. آراء الأعضاء تعبّر عنهم وليست تعليم الكنيسة. والمرجع في المواعيد والأصوام والقراءات هو كنيستك.',
          'يُقدَّم ناقوس كما هو. قد يتغيّر البث وغيره من المحتوى أو يتوقف، وقد تحاسبك شركة الاتصالات على البيانات والمكالمات.',
        ],
      },
      {
        heading: 'التعديلات والأسئلة',
        paragraphs: [
          'إذا تغيّرت هذه الشروط تغيّر معها التاريخ المذكور أعلاه، ولك أن تحذف حسابك في أي وقت. للسؤال أو لإبلاغنا بما يمسّ حقوقك، اكتب إلينا.',
        ],
      },
    ],
  },
};
