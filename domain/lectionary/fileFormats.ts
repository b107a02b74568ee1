import * as z from 'zod';

import { MONTHS } from '../calendar/copticDate';
import { getRefusalReason, RefusalError } from '../content/refusal';
import type { CsvRow } from '../csv/readCsvTable';
import { MAX_READING_COUNT } from '../daily/schemas';
import { toAsciiDigits } from '../digits';
import { languageSchema, type Language } from '../fields';
import { detectTextDirection, getLanguageDirection } from '../localization';
import { MAX_CHAPTER } from './reference';
import {
  bookRowSchema,
  BOOKS_DOCUMENT_ID,
  getChapterId,
  getLectionaryDayId,
  getSynaxariumDayId,
  lectionaryRowSchema,
  rowIndexSchema,
  storyRowSchema,
  verseRowSchema,
  type LectionaryFileType,
  type SourceRow,
} from './sources';

type Cells = CsvRow['cells'];

/** Both functions throw `RefusalError`. */
interface FileFormat {
  columnNames: string[];
  parseDocumentId(cells: Cells): string;
  /** `earlierRowCount` is the number of rows that the file has given this document so far. */
  parseRow(cells: Cells, earlierRowCount: number): SourceRow;
}

function createNumberCell(schema: z.ZodType<number, number>) {
  return z
    .string()
    .transform((text) => Number(toAsciiDigits(text)))
    .pipe(schema);
}

const indexCell = createNumberCell(rowIndexSchema);
const chapterCell = createNumberCell(z.int().min(1).max(MAX_CHAPTER));
const monthCell = createNumberCell(z.int().min(1).max(MONTHS.nasie));
const dayCell = createNumberCell(z.int().min(1).max(30));
const languageCell = z.string().toLowerCase().pipe(languageSchema);
const lectionaryKeyCell = z
  .string()
  .toLowerCase()
  .regex(
    /^(annual:([1-9]|1[0-3]):([1-9]|[12]\d|30)|sunday:([1-9]|1[0-3]):[1-5]|movable:(0|-?[1-9]\d?))$/,
  );

function parseCell<Value>(cells: Cells, columnName: string, schema: z.ZodType<Value>): Value {
  const text = cells[columnName];
  if (!text) throw new RefusalError('required', columnName);

  const result = schema.safeParse(text);
  if (result.success) return result.data;
  throw new RefusalError(getRefusalReason(result.error), columnName, text);
}

/** Both Bibles have the same columns, so only the script shows that the wrong one was chosen. */
function createBibleFormat(language: Language): FileFormat {
  const isInScript = (word: string) => detectTextDirection(word) === getLanguageDirection(language);
  const textCell = verseRowSchema.shape.text.refine((text) => text.split(' ').some(isInScript));
  return {
    columnNames: ['book_id', 'chapter', 'verse', 'text'],
    parseDocumentId: (cells) =>
      getChapterId(
        parseCell(cells, 'book_id', indexCell),
        parseCell(cells, 'chapter', chapterCell),
      ),
    parseRow: (cells) => ({
      index: parseCell(cells, 'verse', indexCell),
      text: parseCell(cells, 'text', textCell),
    }),
  };
}

export const FILE_FORMATS: Record<LectionaryFileType, FileFormat> = {
  books: {
    columnNames: ['book_id', 'name_en', 'name_ar'],
    parseDocumentId: () => BOOKS_DOCUMENT_ID,
    parseRow: (cells) => ({
      index: parseCell(cells, 'book_id', indexCell),
      nameEn: parseCell(cells, 'name_en', bookRowSchema.shape.nameEn),
      nameAr: parseCell(cells, 'name_ar', bookRowSchema.shape.nameAr),
    }),
  },
  lectionary: {
    columnNames: ['lectionary_key', 'service', 'label', 'reference'],
    parseDocumentId: (cells) =>
      getLectionaryDayId(parseCell(cells, 'lectionary_key', lectionaryKeyCell)),
    parseRow(cells, earlierRowCount) {
      if (earlierRowCount === MAX_READING_COUNT) {
        throw new RefusalError('tooLong', 'lectionary_key', cells.lectionary_key);
      }
      return {
        index: earlierRowCount,
        service: parseCell(cells, 'service', lectionaryRowSchema.shape.service),
        label: parseCell(cells, 'label', lectionaryRowSchema.shape.label),
        reference: parseCell(cells, 'reference', lectionaryRowSchema.shape.reference),
      };
    },
  },
  'bible-ar': createBibleFormat('ar'),
  'bible-en': createBibleFormat('en'),
  synaxarium: {
    columnNames: ['coptic_month', 'coptic_day', 'sort_order', 'language', 'title', 'text'],
    parseDocumentId: (cells) =>
      getSynaxariumDayId(
        {
          month: parseCell(cells, 'coptic_month', monthCell),
          day: parseCell(cells, 'coptic_day', dayCell),
        },
        parseCell(cells, 'language', languageCell),
      ),
    parseRow: (cells) => ({
      index: parseCell(cells, 'sort_order', indexCell),
      title: parseCell(cells, 'title', storyRowSchema.shape.title),
      text: parseCell(cells, 'text', storyRowSchema.shape.text),
    }),
  },
};
