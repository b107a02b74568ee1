import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import type { Language } from '@/domain/fields';
import { getOtherLanguage } from '@/domain/localization';
import { headlineSchema, type Headline, type NewsSection } from '@/domain/news/schemas';

import { fetchDocuments } from '../firebase/reads';

const LATEST_HEADLINE_COUNT = 5;

/** A missing member matches every headline. */
export interface HeadlineFilter {
  sections?: NewsSection[];
  language?: Language;
}

export function buildHeadlineQuery(firestore: Firestore, filter: HeadlineFilter): Query {
  return query(
    collection(firestore, 'newsHeadlines'),
    ...(filter.language ? [where('lang', '==', filter.language)] : []),
    ...(filter.sections ? [where('section', 'in', filter.sections)] : []),
  );
}

/**
 * Five headlines, newest first. Church news in `language` is taken first, because general feeds
 * publish far more often and would displace it. Each later filter only fills what is left.
 */
export async function fetchLatestHeadlines(
  firestore: Firestore,
  language: Language,
): Promise<Headline[]> {
  const filters: HeadlineFilter[] = [
    { language, sections: ['egyptChurch', 'europeChurch', 'naChurch', 'reports'] },
    { language, sections: ['egyptPolitics', 'world'] },
    { language: getOtherLanguage(language) },
  ];

  const headlines: Headline[] = [];
  for (const filter of filters) {
    const missingCount = LATEST_HEADLINE_COUNT - headlines.length;
    if (missingCount === 0) break;
    const source = buildHeadlineQuery(firestore, filter);
    const newest = query(source, orderBy('publishedAt', 'desc'), limit(missingCount));
    headlines.push(...(await fetchDocuments(newest, headlineSchema)));
  }
  return headlines.sort((a, b) => b.publishedAt.getTime() - a.publishedAt.getTime());
}
