import { splitFoldedWords } from './foldText';

const MAX_TOKEN_LENGTH = 12;
const MAX_QUERY_TOKEN_COUNT = 20;
const MIN_STEM_LENGTH = 3;

// These two words keep their article, because only two letters would remain without it.
const CONTRACTED_ARTICLE = /^ل(له|لرب)$/;
const ARTICLE = /^(ال|بال|كال|لل)/;

function removePrefix(word: string, prefix: RegExp): string {
  const stem = word.replace(prefix, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : word;
}

function removeArticle(word: string): string {
  return removePrefix(
    word.replace(CONTRACTED_ARTICLE, (_, rest) => (rest === 'له' ? 'الله' : 'الرب')),
    ARTICLE,
  );
}

/** `word` as written, and without each conjunction, preposition and article attached to it. */
function listWordForms(word: string): string[] {
  return [word, removePrefix(word, /^[وف]/)].flatMap((form) => [
    form,
    removePrefix(form, /^([بل]|ك(?=ال))/),
    removeArticle(form),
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
    removeArticle(word).slice(0, MAX_TOKEN_LENGTH),
  );
  return [...new Set(tokens)].slice(0, MAX_QUERY_TOKEN_COUNT);
}

/** Searches on the phone by the same rule as the server's index. */
export function matchesSearchQuery(text: string, queryTokens: string[]): boolean {
  const tokens = new Set(buildSearchTokens(text));
  return queryTokens.every((token) => tokens.has(token));
}
