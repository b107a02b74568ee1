import { CHURCH_SEASONS } from '../calendar/churchSeason';
import { createChoiceCell } from './cellTypes';

export const languageCell = createChoiceCell([
  ['ar', 'Arabic', 'عربي', 'العربية'],
  ['en', 'English', 'إنجليزي', 'الإنجليزية'],
]);

export const rankCell = createChoiceCell([
  ['pope', 'بابا'],
  ['bishop', 'metropolitan', 'أسقف', 'مطران'],
  ['priest', 'كاهن', 'قس', 'قمص'],
  ['other', 'آخر'],
]);

export const categoryCell = createChoiceCell([
  ['oldTestament', 'العهد القديم'],
  ['newTestament', 'العهد الجديد'],
  ['saints', 'القديسون', 'قديسين'],
  ['martyrs', 'الشهداء', 'شهداء'],
  ['other', 'أخرى'],
]);

export const sectionCell = createChoiceCell([
  ['egyptChurch', 'الكنيسة في مصر'],
  ['europeChurch', 'الكنيسة في أوروبا'],
  ['naChurch', 'North America Church', 'الكنيسة في أمريكا الشمالية'],
  ['egyptPolitics', 'سياسة مصر'],
  ['world', 'العالم'],
]);

export const weekdayCell = createChoiceCell([
  [0, 'Sunday', 'Sun', 'الأحد'],
  [1, 'Monday', 'Mon', 'الاثنين'],
  [2, 'Tuesday', 'Tue', 'الثلاثاء'],
  [3, 'Wednesday', 'Wed', 'الأربعاء'],
  [4, 'Thursday', 'Thu', 'الخميس'],
  [5, 'Friday', 'Fri', 'الجمعة'],
  [6, 'Saturday', 'Sat', 'السبت'],
]);

export const churchSeasonCell = createChoiceCell(CHURCH_SEASONS.map((season) => [season]));
