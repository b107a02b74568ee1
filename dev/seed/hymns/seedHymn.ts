export interface SeedHymn {
  id: string;
  seasonId: string;
  titleEn: string;
  titleAr: string;
  verses: [coptic: string, english: string, arabic: string][];
  /** A file in `dev/media/files`. */
  mapFileName?: string;
  inCourse?: boolean;
}
