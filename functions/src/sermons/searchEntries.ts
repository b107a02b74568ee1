import { isDeepStrictEqual } from 'node:util';

import type { Firestore } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections';
import { buildTokenMap } from '@/domain/search/searchTokens';
import type { Sermon, SermonEntry, Speaker } from '@/domain/sermons/schemas';
import { listSearchableTexts } from '@/domain/sermons/search';
import { getSeriesSortKey } from '@/domain/sermons/sortKeys';

// Each search token has two index entries, and they count towards Firestore's 10 MiB a commit.
const ENTRIES_PER_COMMIT = 100;
const TITLE_FIELDS = ['title', 'titleAr', 'titleEn'] as const;

type Titles = Pick<Sermon, (typeof TITLE_FIELDS)[number]>;

function listNames(speaker: SermonEntry['speaker']) {
  return [speaker?.name, speaker?.nameAr, speaker?.nameEn];
}

/** The fields of a search entry that depend on the speaker's names. */
function buildSpeakerFields(titles: Titles, speaker: Speaker | undefined) {
  const names = speaker && { name: speaker.name, nameAr: speaker.nameAr, nameEn: speaker.nameEn };
  const tokens = buildTokenMap(listSearchableTexts({ ...titles, speaker: names }));
  return { speaker: names, tokens };
}

export function buildSearchEntry(sermon: Sermon, speaker: Speaker | undefined) {
  const { id, ...fields } = sermon;
  return {
    ...fields,
    sermonId: id,
    seriesSortKey: sermon.seriesId && getSeriesSortKey(sermon),
    ...buildSpeakerFields(sermon, speaker),
  };
}

/**
 * Copies the names of `speaker` to the search entries that have other ones. Thousands of entries
 * do not fit in one commit, so it takes several, and a repeated call finishes an interrupted one.
 */
export async function syncSpeakerNames(firestore: Firestore, speaker: Speaker): Promise<void> {
  const { docs } = await firestore
    .collection('sermonSearchEntries')
    .where('speakerId', '==', speaker.id)
    .select('speaker', ...TITLE_FIELDS)
    .get();
  const staleEntries = docs.filter(
    (entry) => !isDeepStrictEqual(listNames(entry.get('speaker')), listNames(speaker)),
  );

  for (const entries of splitIntoChunks(staleEntries, ENTRIES_PER_COMMIT)) {
    const batch = firestore.batch();
    for (const entry of entries) {
      // The precondition keeps the tokens of a title that an editor has changed since the query.
      batch.update(entry.ref, buildSpeakerFields(entry.data() as Titles, speaker), {
        lastUpdateTime: entry.updateTime,
      });
    }
    await batch.commit();
  }
}
