import type { LegalTranslations } from './legalDocument';

export const DELETION_GUIDE: LegalTranslations = {
  en: {
    title: 'How to delete your account',
    summary:
      'You can delete your Naqous account and its data at any time, in the app or by e-mail. It cannot be undone.',
    revision: 'Last updated 9 January 2027',
    sections: [
      {
        heading: 'In the app',
        paragraphs: [
          'Press the account button at the top of any tab and sign in. At the end of the Account screen, choose “Delete my account” and confirm.',
        ],
      },
      {
        heading: 'What happens at once',
        paragraphs: [
          'You are signed out and can no longer sign in. Your name is removed: what you wrote shows “Deleted user” until it is erased.',
        ],
      },
      {
        heading: 'What is erased within 30 days',
        paragraphs: ['This usually happens on the same day.'],
        listItems: [
          'Your e-mail address, password and profile.',
          'Your reports, published or not, with their media and the comments under them.',
          'Your posts, comments, flags and block list.',
          'Your hymn progress, notification address and messages to us.',
        ],
      },
      {
        heading: 'What remains',
        listItems: [
          'A thread that you started and others answered keeps its title and their replies, with no link to you.',
          'Mail that has already reached our mailbox, unless you ask us to delete it too.',
          'Our providers’ technical logs, until they expire.',
          'Copies that other people made of what was public.',
        ],
      },
      {
        heading: 'Without the app',
        paragraphs: [
          'Write to us from the e-mail address of your account and ask us to delete it. We will reply to check that the request is yours, and delete the account when you confirm.',
        ],
      },
    ],
  },
  ar: {
    title: 'كيف تحذف حسابك',
    summary:
      'يمكنك حذف حسابك في ناقوس وبياناته في أي وقت، من التطبيق أو بالبريد الإلكتروني. لا يمكن التراجع عن الحذف.',
    revision: 'آخر تحديث: ٩ يناير ٢٠٢٧',
    sections: [
      {
        heading: 'من التطبيق',
        paragraphs: [
          'اضغط زر الحساب أعلى أي تبويب وسجّل الدخول، ثم اختر «حذف حسابي» في آخر صفحة الحساب وأكّد الحذف.',
        ],
      },
      {
        heading: 'ما يحدث في الحال',
        paragraphs: [
          'يُسجَّل خروجك ولا يعود الدخول ممكنًا. ويُزال اسمك، فيظهر على ما كتبته «مستخدم محذوف» إلى أن يُمحى.',
        ],
      },
      {
        heading: 'ما يُمحى خلال ٣٠ يومًا',
        paragraphs: ['يتم ذلك غالبًا في اليوم نفسه.'],
        listItems: [
          'بريدك الإلكتروني وكلمة المرور وملفك.',
          'تقاريرك المنشورة وغير المنشورة، بوسائطها والتعليقات عليها.',
          'مشاركاتك وتعليقاتك وبلاغاتك وقائمة من حظرتهم.',
          'تقدّمك في الألحان وعنوان الإشعارات ورسائلك إلينا.',
        ],
      },
      {
        heading: 'ما يبقى',
        listItems: [
          'الموضوع الذي بدأته وردّ عليه آخرون يبقى بعنوانه وردودهم، دون ما يربطه بك.',
          'ما وصل إلى صندوق بريدنا، إلا إذا طلبت حذفه أيضًا.',
          'السجلات الفنية لدى مزوّدي الخدمات إلى أن تنتهي مدتها.',
          'النسخ التي أخذها آخرون مما كان علنيًا.',
        ],
      },
      {
        heading: 'دون التطبيق',
        paragraphs: [
          'اكتب إلينا من البريد الإلكتروني المسجَّل في حسابك واطلب حذفه. سنردّ عليك لنتأكد أن الطلب منك، ثم نحذف الحساب بعد تأكيدك.',
        ],
      },
    ],
  },
};
