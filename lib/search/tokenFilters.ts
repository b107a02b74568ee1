import { FieldPath, where, type QueryConstraint } from 'firebase/firestore';

/** Filters on a `buildTokenMap` field. Without `orderBy` they need no composite index. */
export function buildTokenFilters(queryTokens: string[]): QueryConstraint[] {
  return queryTokens.map((token) => where(new FieldPath('tokens', token), '==', true));
}
