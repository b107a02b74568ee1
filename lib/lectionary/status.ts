import type { Firestore } from 'firebase/firestore';

import {
  findDailyGaps,
  getMonthStatusPath,
  monthStatusSchema,
  SOURCE_STATUS_PATH,
  sourceStatusSchema,
  type DailyGaps,
} from '@/domain/lectionary/status';

import { fetchDocument } from '../firebase/reads';

/** The number of stored rows, by file type. */
export async function fetchImportedRowCounts(
  firestore: Firestore,
): Promise<Record<string, number>> {
  const status = await fetchDocument(firestore, SOURCE_STATUS_PATH, sourceStatusSchema);
  return status?.rowCounts ?? {};
}

export async function fetchDailyGaps(firestore: Firestore, dates: string[]): Promise<DailyGaps> {
  const paths = [...new Set(dates.map(getMonthStatusPath))];
  const months = await Promise.all(
    paths.map((path) => fetchDocument(firestore, path, monthStatusSchema)),
  );
  return findDailyGaps(dates, Object.assign({}, ...months.map((month) => month?.entries)));
}
