import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { SEASON_INDEX_PATH } from '@/domain/hymns/catalogue';
import type { Hymn, Season } from '@/domain/hymns/schemas';

import type { ContentChange, DocumentWrite, Projection } from '../content/projection';
import { buildListEntry, buildSearchEntry } from './entries';

/** Merges into maps of the season index. Merging an empty map would clear the stored one. */
function mergeIntoSeasonIndex(maps: Record<string, object>): DocumentWrite[] {
  const changedMaps = Object.entries(maps).filter(([, map]) => Object.keys(map).length > 0);
  if (changedMaps.length === 0) return [];
  return [{ operation: 'merge', path: SEASON_INDEX_PATH, data: Object.fromEntries(changedMaps) }];
}

function getCourseSeasonId(hymn?: Hymn): string | undefined {
  return hymn?.inCourse ? hymn.seasonId : undefined;
}

/** Increments, unlike totals, stay right when two editors save different hymns at once. */
function buildCountIncrements(
  changes: ContentChange<Hymn>[],
  getSeasonId: (hymn?: Hymn) => string | undefined,
) {
  const differences = new Map<string, number>();
  function addDifference(seasonId: string | undefined, difference: number) {
    if (seasonId) differences.set(seasonId, (differences.get(seasonId) ?? 0) + difference);
  }
  for (const { before, after } of changes) {
    addDifference(getSeasonId(before), -1);
    addDifference(getSeasonId(after), 1);
  }
  return Object.fromEntries(
    [...differences]
      .filter(([, difference]) => difference !== 0)
      .map(([seasonId, difference]) => [seasonId, FieldValue.increment(difference)]),
  );
}

/** Only a hymn that has been in the course can have marks, so no other hymn is recorded. */
async function findMovedHymns(firestore: Firestore, changes: ContentChange<Hymn>[]) {
  const index = await firestore.doc(SEASON_INDEX_PATH).get();
  const recordedIds = new Set(Object.keys(index.get('movedHymns') ?? {}));

  const movedHymns: Record<string, string | null> = {};
  for (const { before, after } of changes) {
    const hymn = after ?? before;
    if (!hymn || getCourseSeasonId(before) === getCourseSeasonId(after)) continue;
    if (before?.inCourse || recordedIds.has(hymn.id)) {
      movedHymns[hymn.id] = getCourseSeasonId(after) ?? null;
    }
  }
  return movedHymns;
}

function buildEntryWrites({ before, after }: ContentChange<Hymn>): DocumentWrite[] {
  if (after) {
    return [
      { operation: 'set', path: `hymnListEntries/${after.id}`, data: buildListEntry(after) },
      { operation: 'set', path: `hymnSearchEntries/${after.id}`, data: buildSearchEntry(after) },
    ];
  }
  if (!before) return [];
  return [
    { operation: 'delete', path: `hymnListEntries/${before.id}` },
    { operation: 'delete', path: `hymnSearchEntries/${before.id}` },
  ];
}

const projectHymns: Projection<Hymn> = async (firestore, changes) => [
  ...changes.flatMap(buildEntryWrites),
  ...mergeIntoSeasonIndex({
    hymnCounts: buildCountIncrements(changes, (hymn) => hymn?.seasonId),
    courseHymnCounts: buildCountIncrements(changes, getCourseSeasonId),
    movedHymns: await findMovedHymns(firestore, changes),
  }),
];

const projectSeasons: Projection<Season> = async (_firestore, changes) => {
  const seasons: Record<string, Season | FieldValue> = {};
  for (const { before, after } of changes) {
    if (after) seasons[after.id] = after;
    else if (before) seasons[before.id] = FieldValue.delete();
  }
  return mergeIntoSeasonIndex({ seasons });
};

export const HYMN_PROJECTIONS = { hymns: projectHymns, seasons: projectSeasons };
