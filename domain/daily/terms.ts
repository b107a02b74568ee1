// The names of services and readings. A lectionary file gives them in English, and the server
// writes them into each entry in the entry's language, so they are not in the locale files.
import type { Language } from '../fields';

export type ServiceKind = 'vespers' | 'matins' | 'liturgy' | 'dayHour' | 'eveHour' | 'vigil';

type Term = Record<Language, string>;

const SERVICES: (Term & { kind: ServiceKind })[] = [
  { kind: 'vespers', en: 'Vespers', ar: 'عشية' },
  { kind: 'matins', en: 'Matins', ar: 'باكر' },
  { kind: 'liturgy', en: 'Liturgy', ar: 'القداس' },
  { kind: 'liturgy', en: 'Liturgy of Blessing of the Water', ar: 'اللقان' },
  { kind: 'liturgy', en: 'Distribution', ar: 'التوزيع' },
  { kind: 'dayHour', en: 'First Hour', ar: 'الساعة الأولى' },
  { kind: 'dayHour', en: 'Third Hour', ar: 'الساعة الثالثة' },
  { kind: 'dayHour', en: 'Sixth Hour', ar: 'الساعة السادسة' },
  { kind: 'dayHour', en: 'Ninth Hour', ar: 'الساعة التاسعة' },
  { kind: 'dayHour', en: 'Eleventh Hour', ar: 'الساعة الحادية عشرة' },
  { kind: 'dayHour', en: 'Twelfth Hour', ar: 'الساعة الثانية عشرة' },
  { kind: 'eveHour', en: 'Eve First Hour', ar: 'الساعة الأولى من الليل' },
  { kind: 'eveHour', en: 'Eve Third Hour', ar: 'الساعة الثالثة من الليل' },
  { kind: 'eveHour', en: 'Eve Sixth Hour', ar: 'الساعة السادسة من الليل' },
  { kind: 'eveHour', en: 'Eve Ninth Hour', ar: 'الساعة التاسعة من الليل' },
  { kind: 'eveHour', en: 'Eve Eleventh Hour', ar: 'الساعة الحادية عشرة من الليل' },
  { kind: 'vigil', en: 'Midnight Praises', ar: 'تسابيح نصف الليل' },
  { kind: 'vigil', en: 'Revelation', ar: 'سفر الرؤيا' },
];

const READING_LABELS: Term[] = [
  { en: 'Prophecy', ar: 'النبوات' },
  { en: 'Pauline', ar: 'البولس' },
  { en: 'Catholic', ar: 'الكاثوليكون' },
  { en: 'Acts', ar: 'الإبركسيس' },
  { en: 'Psalm', ar: 'المزمور' },
  { en: 'Gospel', ar: 'الإنجيل' },
  { en: 'Reading', ar: 'قراءة' },
];

function findTerm<Item extends Term>(terms: Item[], name: string): Item | undefined {
  return terms.find(({ en, ar }) => ar === name || en.toLowerCase() === name.toLowerCase());
}

/** The name of a service or reading in `language`. An unknown name is returned as it is. */
export function translateTerm(name: string, language: Language): string {
  return findTerm([...SERVICES, ...READING_LABELS], name)?.[language] ?? name;
}

export function getServiceKind(serviceName: string): ServiceKind | undefined {
  return findTerm(SERVICES, serviceName)?.kind;
}
