import type { LegalTranslations } from './legalDocument';

/** Each statement describes what the code does; change both together. */
export const PRIVACY_POLICY: LegalTranslations = {
  en: {
    title: 'Privacy policy',
    summary:
      'You can read, listen and watch without an account. Naqous has no advertising and no analytics, and we do not sell your data.',
    revision: 'Last updated 9 January 2027',
    sections: [
      {
        heading: 'What stays on your phone',
        paragraphs: [
          'Your settings, downloads, favourites, listening positions, reminders, drafts and practice recordings are kept on your phone and are not sent to us. Without an account, so is your hymn progress.',
          'Signing out erases your profile, drafts and hymn progress from the phone.',
        ],
      },
      {
        heading: 'What we keep about members',
        listItems: [
          'Your e-mail address and password, to sign you in. The password is stored in a form that nobody can read.',
          'Your display name, language, country, the date you joined, and whether you are an editor or suspended. The country comes from your phone’s region setting or from your own choice; the app never asks for your location.',
          'Your threads, posts, comments and reports, and when you sent them.',
          'The posts and comments you flagged and the members you blocked.',
          'The hymns you marked as memorised and their reviews.',
          'The messages you send us, with your e-mail address so that we can answer.',
          'A notification address for your phone, where the app offers push notifications and you allow them.',
        ],
      },
      {
        heading: 'Who can see it',
        listItems: [
          'Everyone, with or without an account, sees your threads, posts and comments with your display name.',
          'Editors also see your profile, your reports, your flags and your messages to us. They see your e-mail address only on those messages.',
          'Your block list and hymn progress are shown to you alone.',
          'The people who run our servers have technical access to everything that is stored there.',
        ],
      },
      {
        heading: 'If you send a report',
        paragraphs: [
          'A report is private until an editor publishes it. Then its title, text, place and media are public, in the app and on a web page that anyone can share. Your name is left off unless you choose to show it. Editors always see who sent a report.',
          'The app removes the location and camera details that your phone stores inside photos and videos before it uploads them. It cannot remove what they show: a face, a voice or a street can still identify someone.',
          'You can withdraw a report at any time. We cannot recall copies that other people have already made.',
        ],
      },
      {
        heading: 'Permissions',
        paragraphs: [
          'The app asks for the camera or the microphone only when you choose to take a picture or record, and for notifications only when you turn them on. From your photo library it receives only what you pick. If you refuse, the rest of the app still works.',
        ],
      },
      {
        heading: 'Services that we use',
        paragraphs: [
          'Google Firebase runs sign-in, the database and our server code. A storage provider holds report media, and a mail provider delivers your messages to us. They may process data outside your country, and they keep technical logs that include your IP address.',
          'Streams, recordings, pictures and linked articles load from the servers of those who publish them. Like any website, those servers see your IP address.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'We keep your data until you delete it or delete your account. When you delete your account, your name disappears at once and everything else is erased within 30 days. Mail that has already reached our mailbox is not erased automatically; ask us and we will delete it.',
        ],
      },
      {
        heading: 'Questions and requests',
        paragraphs: ['To ask about your data, get a copy of it or have it corrected, write to us.'],
      },
    ],
  },
  ar: {
    title: 'سياسة الخصوصية',
    summary:
      'يمكنك القراءة والاستماع والمشاهدة دون حساب. ليس في ناقوس إعلانات ولا أدوات تتبّع، ولا نبيع بياناتك.',
    revision: 'آخر تحديث: ٩ يناير ٢٠٢٧',
    sections: [
      {
        heading: 'ما يبقى على هاتفك',
        paragraphs: [
          'إعداداتك وتنزيلاتك ومفضّلتك ومواضع استماعك وتذكيراتك ومسوداتك وتسجيلات تدريبك تبقى على هاتفك ولا تُرسل إلينا. وكذلك تقدّمك في الألحان ما دمت بلا حساب.',
          'عند تسجيل الخروج يُمحى من الهاتف ملفك ومسوداتك وتقدّمك في الألحان.',
        ],
      },
      {
        heading: 'ما نحفظه عن الأعضاء',
        listItems: [
          'بريدك الإلكتروني وكلمة المرور لتسجيل دخولك. تُحفظ كلمة المرور بصورة لا يستطيع أحد قراءتها.',
          'اسمك الظاهر ولغتك وبلدك وتاريخ انضمامك، وهل أنت محرر أو موقوف. نعرف البلد من إعداد المنطقة في هاتفك أو من اختيارك، ولا يطلب التطبيق موقعك أبدًا.',
          'موضوعاتك ومشاركاتك وتعليقاتك وتقاريرك ووقت إرسالها.',
          'المشاركات والتعليقات التي أبلغت عنها، والأعضاء الذين حظرتهم.',
          'الألحان التي سجّلت أنك حفظتها، ومراجعاتها.',
          'رسائلك إلينا، ومعها بريدك الإلكتروني لنردّ عليك.',
          'عنوان الإشعارات الخاص بهاتفك، إن كان التطبيق يتيح الإشعارات الفورية وسمحت بها.',
        ],
      },
      {
        heading: 'من يطّلع عليها',
        listItems: [
          'يرى الجميع، بحساب أو بدونه، موضوعاتك ومشاركاتك وتعليقاتك مع اسمك الظاهر.',
          'يرى المحررون أيضًا ملفك وتقاريرك وبلاغاتك ورسائلك إلينا، ولا يرون بريدك الإلكتروني إلا على هذه الرسائل.',
          'قائمة من حظرتهم وتقدّمك في الألحان يظهران لك وحدك.',
          'يستطيع القائمون على خوادمنا الوصول فنيًا إلى كل ما يُحفظ عليها.',
        ],
      },
      {
        heading: 'إذا أرسلت تقريرًا',
        paragraphs: [
          'يبقى التقرير خاصًا إلى أن ينشره محرر، فيصير عنوانه ونصه ومكانه ووسائطه علنية في التطبيق وفي صفحة يمكن لأي أحد مشاركتها. لا يظهر اسمك إلا إذا اخترت إظهاره، أما المحررون فيعرفون دائمًا من أرسل التقرير.',
          'يزيل التطبيق قبل الرفع بيانات الموقع والكاميرا التي يحفظها هاتفك داخل الصور والفيديو، لكنه لا يزيل ما يظهر فيها: فقد يدلّ وجه أو صوت أو شارع على صاحبه.',
          'يمكنك سحب تقريرك في أي وقت، ولا نستطيع استرداد النسخ التي أخذها آخرون قبل ذلك.',
        ],
      },
      {
        heading: 'الأذونات',
        paragraphs: [
          'لا يطلب التطبيق الكاميرا أو الميكروفون إلا حين تختار التصوير أو التسجيل، ولا الإشعارات إلا حين تفعّلها، ولا يصله من مكتبة صورك إلا ما تختاره. وإن رفضت فبقية التطبيق تعمل كما هي.',
        ],
      },
      {
        heading: 'الخدمات التي نستعين بها',
        paragraphs: [
          'تتولى خدمة Firebase من Google تسجيل الدخول وقاعدة البيانات وتشغيل خادمنا. ويحفظ مزوّد تخزين وسائط التقارير، ويوصّل مزوّد بريد رسائلك إلينا. قد تعالج هذه الجهات البيانات خارج بلدك، وتحتفظ بسجلات فنية فيها عنوان IP الخاص بك.',
          'يُحمَّل البث والتسجيلات والصور والمقالات المرتبطة من خوادم ناشريها، وهي ترى عنوان IP الخاص بك كأي موقع تزوره.',
        ],
      },
      {
        heading: 'مدة الاحتفاظ',
        paragraphs: [
          'نحتفظ ببياناتك إلى أن تحذفها أو تحذف حسابك. عند حذف الحساب يختفي اسمك في الحال ويُمحى الباقي خلال ٣٠ يومًا. أما ما وصل إلى صندوق بريدنا فلا يُمحى تلقائيًا؛ اطلب منا حذفه فنحذفه.',
        ],
      },
      {
        heading: 'الأسئلة والطلبات',
        paragraphs: ['للسؤال عن بياناتك أو طلب نسخة منها أو تصحيحها، اكتب إلينا.'],
      },
    ],
  },
};
