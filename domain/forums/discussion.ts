import * as z from 'zod';

export const MESSAGE_COLLECTIONS = ['posts', 'comments'] as const;
export type MessageCollection = (typeof MESSAGE_COLLECTIONS)[number];

/** The posts of the thread, or the comments of the report, whose id is `parentId`. */
export interface Discussion {
  collectionName: MessageCollection;
  parentId: string;
}

// firestore.rules enforces the same lengths.
export const MAX_THREAD_TITLE_LENGTH = 120;
export const MESSAGE_TYPES = {
  posts: { parentCollection: 'threads', parentField: 'threadId', maxTextLength: 2000 },
  comments: { parentCollection: 'newsItems', parentField: 'reportId', maxTextLength: 1000 },
} as const;

export function getParentPath({ collectionName, parentId }: Discussion): string {
  return `${MESSAGE_TYPES[collectionName].parentCollection}/${parentId}`;
}

/** Counts UTF-16 code units as the rules do. zod's `max` counts code points and accepts more. */
function createTrimmedTextSchema(maximum: number) {
  return z
    .string()
    .trim()
    .min(1)
    .superRefine((text, context) => {
      if (text.length > maximum) context.addIssue({ code: 'too_big', origin: 'string', maximum });
    });
}

export function createNewMessageSchema(collectionName: MessageCollection) {
  return z.object({ text: createTrimmedTextSchema(MESSAGE_TYPES[collectionName].maxTextLength) });
}

export const newThreadSchema = createNewMessageSchema('posts').extend({
  title: createTrimmedTextSchema(MAX_THREAD_TITLE_LENGTH),
});
