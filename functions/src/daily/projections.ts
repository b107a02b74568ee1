import { FieldValue } from 'firebase-admin/firestore';

import type { DailyEntry } from '@/domain/daily/schemas';
import { getMonthStatusPath, summarizeEntry } from '@/domain/lectionary/status';

import type { ContentChange, DocumentWrite, Projection } from '../content/projection';

function listStatusWrites({ before, after }: ContentChange<DailyEntry>): DocumentWrite[] {
  const entry = after ?? before;
  if (!entry) return [];
  const entries = { [entry.id]: after ? summarizeEntry(after) : FieldValue.delete() };
  return [{ operation: 'merge', path: getMonthStatusPath(entry.date), data: { entries } }];
}

const projectMonthStatus: Projection<DailyEntry> = async (_firestore, changes) =>
  changes.flatMap(listStatusWrites);

export const DAILY_PROJECTIONS = { dailyEntries: projectMonthStatus };
