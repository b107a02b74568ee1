import type * as z from 'zod';

/** The members that document snapshots have in both the client SDK and the Admin SDK. */
interface Snapshot {
  id: string;
  ref: { path: string };
  data(): object | undefined;
}

/** Returns `undefined` for a document that is missing or does not match `schema`. */
export function parseDocument<Item>(snapshot: Snapshot, schema: z.ZodType<Item>): Item | undefined {
  const data = snapshot.data();
  if (data === undefined) return undefined;

  const result = schema.safeParse({ ...data, id: snapshot.id });
  if (!result.success) {
    const fieldPaths = result.error.issues.map((issue) => issue.path.join('.'));
    console.warn(`Skipped document ${snapshot.ref.path}: invalid ${fieldPaths.join(', ')}`);
  }
  return result.data;
}

/** Leaves out invalid documents, so that one of them never empties a list. */
export function parseDocuments<Item>(snapshots: Snapshot[], schema: z.ZodType<Item>): Item[] {
  return snapshots
    .map((snapshot) => parseDocument(snapshot, schema))
    .filter((item) => item !== undefined);
}
