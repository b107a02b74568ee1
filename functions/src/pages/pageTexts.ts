export const PAGE_TEXTS = {
  ar: {
    appName: 'ناقوس',
    languageName: 'عربي',
    openGraphLocale: 'ar_AR',
    notFound: {
      title: 'الصفحة غير موجودة',
      description: 'هذا الرابط لا يؤدي إلى شيء في ناقوس، وربما أُزيل ما كان فيه.',
    },
    serverError: {
      title: 'تعذّر فتح الصفحة',
      description: 'حدث خطأ عندنا. حاول مرة أخرى بعد قليل.',
    },
  },
  en: {
    appName: 'Naqous',
    languageName: 'English',
    openGraphLocale: 'en_GB',
    notFound: {
      title: 'Page not found',
      description: 'This link does not lead to anything in Naqous. It may have been removed.',
    },
    serverError: {
      title: 'This page could not open',
      description: 'Something went wrong on our side. Please try again in a moment.',
    },
  },
};
