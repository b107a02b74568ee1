import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

/** Commits `{ path: data }` as one batch. A path whose data is `null` is left out. */
export function commitDocuments(firestore, documents) {
  const batch = writeBatch(firestore);
  for (const [path, data] of Object.entries(documents)) {
    if (data) batch.set(doc(firestore, path), data);
  }
  return batch.commit();
}

/** The documents of a valid send: the message at `messagePath` and its author's rate limit. */
export function buildMessageWrites(userId, messagePath, fields) {
  return {
    [messagePath]: {
      userId,
      text: 'Amen',
      flagged: false,
      hidden: false,
      createdAt: serverTimestamp(),
      ...fields,
    },
    [`rateLimits/${userId}`]: { messagePath, postedAt: serverTimestamp() },
  };
}
