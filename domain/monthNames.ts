/**
 * For each Gregorian month, the source of a regular expression that matches its English, Egyptian
 * and Levantine names as `foldText` writes them.
 */
export const MONTH_NAME_PATTERNS = [
  'jan[a-z]*|يناير|كانون الثاني',
  'feb[a-z]*|فبراير|شباط',
  'mar[a-z]*|مارس|اذار',
  'apr[a-z]*|ابريل|نيسان',
  'may|مايو|ايار',
  'jun[a-z]*|يوني[وه]|حزيران',
  'jul[a-z]*|يولي[وه]|تموز',
  'aug[a-z]*|اغسطس|اب',
  'sep[a-z]*|سبتمبر|ايلول',
  'oct[a-z]*|اكتوبر|تشرين الاول',
  'nov[a-z]*|نوفمبر|تشرين الثاني',
  'dec[a-z]*|ديسمبر|كانون الاول',
];
