import { buildSearchTokens } from './searchTokens';

// White space and punctuation. Apostrophes and combining marks belong to their word.
const SEPARATOR = /([\s!-&(-/:-@[-_{-~«»·،؛؟–—“”…]+)/;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/**
 * Splits `text` into segments that do and do not match a query token. A match is always a whole
 * word, because a style change inside an Arabic word breaks the joining of its letters.
 */
export function highlightMatches(text: string, queryTokens: string[]): TextSegment[] {
  if (queryTokens.length === 0) return [{ text, isMatch: false }];

  const segments: TextSegment[] = [];
  for (const part of text.split(SEPARATOR).filter(Boolean)) {
    const isMatch = buildSearchTokens(part).some((token) => queryTokens.includes(token));
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += part;
    else segments.push({ text: part, isMatch });
  }
  return segments;
}
