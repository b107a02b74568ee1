import * as z from 'zod';

import type { ChurchSeason } from '../calendar/churchSeason';
import { idSchema } from '../fields';
import { hymnSchema, seasonSchema, type Hymn, type Season } from './schemas';
import { getIncipit } from './verses';

export const SEASON_INDEX_PATH = 'hymnIndexes/seasons';

/** The one document from which the lists of seasons and their progress are drawn. */
export const seasonIndexSchema = z.object({
  seasons: z.record(idSchema, seasonSchema).default({}),
  /** By season id. */
  hymnCounts: z.record(idSchema, z.int()).default({}),
  courseHymnCounts: z.record(idSchema, z.int()).default({}),
  /**
   * A mark records the season that its hymn had. For each hymn that has since moved, this holds
   * its present season, or `null` if it was deleted or taken out of the course.
   */
  movedHymns: z.record(idSchema, idSchema.nullable()).default({}),
});
export type SeasonIndex = z.infer<typeof seasonIndexSchema>;

/** What a row of a list shows, in `hymnListEntries` and `hymnSearchEntries`. */
export const hymnEntrySchema = hymnSchema
  .pick({ id: true, seasonId: true, titleAr: true, titleEn: true, inCourse: true })
  .extend({ incipit: z.string() });
export type HymnEntry = z.infer<typeof hymnEntrySchema>;

export function buildHymnEntry(hymn: Hymn): HymnEntry {
  const { id, seasonId, titleAr, titleEn, inCourse } = hymn;
  return { id, seasonId, titleAr, titleEn, inCourse, incipit: getIncipit(hymn.textCoptic) };
}

export interface SeasonSummary extends Season {
  hymnCount: number;
  courseHymnCount: number;
}

/** Every season with its counts, in the editors' order. */
export function listSeasons(index: SeasonIndex): SeasonSummary[] {
  return Object.values(index.seasons)
    .map((season) => ({
      ...season,
      hymnCount: index.hymnCounts[season.id] ?? 0,
      courseHymnCount: index.courseHymnCounts[season.id] ?? 0,
    }))
    .sort((a, b) => a.sortOrder - b.sortOrder || a.id.localeCompare(b.id));
}

/** The annual hymns are sung in any period that has none of its own. */
export function findCurrentSeason(
  seasons: SeasonSummary[],
  churchSeason: ChurchSeason,
): SeasonSummary | undefined {
  return (
    seasons.find((season) => season.churchSeason === churchSeason) ??
    seasons.find((season) => season.churchSeason === 'annual')
  );
}
