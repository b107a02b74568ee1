import { toLookupKey } from '../csv/findHeader';
import type { Language } from '../fields';
import { getLocalizedName } from '../localization';
import type { BookRow } from './sources';

/** Abbreviations that are not the start of exactly one name. */
const ABBREVIATIONS = new Map([
  ['1kgs', '1kings'],
  ['2kgs', '2kings'],
  ['jdt', 'judith'],
  ['mt', 'matthew'],
  ['mk', 'mark'],
  ['lk', 'luke'],
  ['jn', 'john'],
  ['1jn', '1john'],
  ['2jn', '2john'],
  ['3jn', '3john'],
  ['phil', 'philippians'],
  ['phlm', 'philemon'],
  ['jas', 'james'],
  ['prman', 'prayerofmanasseh'],
]);

/** Bright Saturday reads these, and most lists of books leave them out. */
const UNLISTED_BOOKS = [
  { nameEn: 'Prayer of Manasseh', nameAr: 'صلاة منسى' },
  { nameEn: 'Susanna', nameAr: 'سوسنة' },
];

/** Finds a book by its name in either language, or by an abbreviation that fits no other book. */
export function findBook<Book extends Omit<BookRow, 'index'>>(books: Book[], name: string) {
  const writtenKey = toLookupKey(name);
  const key = ABBREVIATIONS.get(writtenKey) ?? writtenKey;
  const listKeys = ({ nameEn, nameAr }: Book) => [nameEn, nameAr].map(toLookupKey);

  const candidates = books.filter((book) => listKeys(book).some((name) => name.startsWith(key)));
  if (candidates.length === 1) return candidates[0];
  return candidates.find((book) => listKeys(book).includes(key));
}

/** The full name in `language`, or `name` itself for an unknown book. */
export function translateBookName(book: BookRow | undefined, name: string, language: Language) {
  return getLocalizedName(book ?? findBook(UNLISTED_BOOKS, name) ?? { name }, language);
}
