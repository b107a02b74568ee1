import { VerseCard } from '@/components/hymns/VerseCard';
import type { Hymn, LoopSegment } from '@/domain/hymns/schemas';
import { coversVerse } from '@/domain/practice/segments';
import { useVerses } from '@/hooks/hymns/useVerses';

/** The verses that `segment` covers, or all of them if it names none. */
export function SegmentVerses({ hymn, segment }: { hymn: Hymn; segment?: LoopSegment }) {
  return useVerses(hymn)
    .verses.filter((verse) => !segment?.firstVerse || coversVerse(segment, verse.verseNumber))
    .map((verse) => <VerseCard key={verse.id} verse={verse} />);
}
