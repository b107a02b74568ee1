import { splitIntoLines } from '../daily/lines';
import type { NewsItem } from './schemas';

const EXCERPT_COMPARISON_LENGTH = 40;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** The summary and then the body. A summary that is an excerpt of the body is left out. */
export function listArticleParagraphs({ summary, body = '' }: Pick<NewsItem, 'summary' | 'body'>) {
  const summaryStart = collapseWhitespace(summary).slice(0, EXCERPT_COMPARISON_LENGTH);
  const texts = collapseWhitespace(body).includes(summaryStart) ? [body] : [summary, body];
  return texts.flatMap(splitIntoLines);
}
