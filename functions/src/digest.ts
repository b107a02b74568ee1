import { createHash } from 'node:crypto';

/** Stored ids and hashes come from this function, so its result must never change. */
export function computeDigest(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 24);
}
