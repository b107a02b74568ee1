import { splitFoldedWords } from './foldText';

const MAX_TOKEN_LENGTH = 12;
const MAX_QUERY_TOKEN_COUNT = 20;
const MIN_STEM_LENGTH = 3;
// The index also has two-letter stems, so that حب finds الحب. A query keeps their article, so that
// الرب does not find ربط.
const MIN_INDEXED_STEM_LENGTH = 2;

const CONJUNCTION = /^[وف]/;
const PREPOSITION = /^[بل]/;
const ARTICLE = /^(ال|بال|كال|لل)/;

const EXPANDED_WORDS = new Map([
  ['لله', 'الله'],
  ['للرب', 'الرب'],
]);

function removePrefix(word: string, prefix: RegExp, minStemLength = MIN_STEM_LENGTH): string {
  const stem = word.replace(prefix, '');
  return stem.length >= minStemLength ? stem : word;
}

/** `word` as written, and without each conjunction, preposition and article attached to it. */
function listWordForms(word: string): string[] {
  return [word, removePrefix(word, CONJUNCTION)].flatMap((form) => [
    form,
    removePrefix(form, PREPOSITION),
    EXPANDED_WORDS.get(form) ?? form.replace(ARTICLE, 'ال'),
    removePrefix(form, ARTICLE, MIN_INDEXED_STEM_LENGTH),
  ]);
}

function listPrefixes(word: string): string[] {
  const length = Math.min(word.length, MAX_TOKEN_LENGTH);
  return Array.from({ length }, (_, index) => word.slice(0, index + 1));
}

/** Every prefix of every form of the words in `text`. */
export function buildSearchTokens(text: string): string[] {
  return [...new Set(splitFoldedWords(text).flatMap(listWordForms).flatMap(listPrefixes))];
}

/** The `tokens` field of a search entry: a query is one equality filter on it per query token. */
export function buildTokenMap(texts: (string | undefined)[]): Record<string, true> {
  return Object.fromEntries(buildSearchTokens(texts.join(' ')).map((token) => [token, true]));
}

/** A text matches when `buildSearchTokens` gives it every one of these tokens. */
export function parseSearchQuery(text: string): string[] {
  const tokens = splitFoldedWords(text).map((word) =>
    (EXPANDED_WORDS.get(word) ?? removePrefix(word, ARTICLE)).slice(0, MAX_TOKEN_LENGTH),
  );
  return [...new Set(tokens)].slice(0, MAX_QUERY_TOKEN_COUNT);
}

/** Searches on the phone by the same rule as the server's index. */
export function matchesSearchQuery(text: string, queryTokens: string[]): boolean {
  const tokens = new Set(buildSearchTokens(text));
  return queryTokens.every((token) => tokens.has(token));
}
