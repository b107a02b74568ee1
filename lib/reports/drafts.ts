import * as z from 'zod';

import { dateTimeSchema } from '@/domain/fields';
import { MEDIA_TYPES } from '@/domain/reports/mediaLimits';

import type { StoreDefinition } from '../storage/deviceStorage';

const draftMediaSchema = z.object({
  type: z.enum(MEDIA_TYPES),
  /** Relative to `documentDirectoryUri`. The file's metadata has already been removed. */
  fileName: z.string(),
  byteCount: z.number(),
  durationSec: z.number().optional(),
  /** The loudness of a recording over time, from 0 to 1. */
  levels: z.array(z.number()).optional(),
  uploadId: z.string(),
  /** Set once the upload has finished, so that it is not repeated. */
  uploadedUrl: z.string().optional(),
});
export type DraftMedia = z.infer<typeof draftMediaSchema>;

export const sendFailureSchema = z.object({
  reason: z
    .enum([
      'connection',
      'dailyLimit',
      'tooManyUploads',
      'banned',
      'fileMissing',
      'earlierVersionSent',
      'unexpected',
    ])
    .catch('unexpected'),
  nextAvailableAt: dateTimeSchema.optional(),
});
export type SendFailure = z.infer<typeof sendFailureSchema>;

const draftSchema = z.object({
  /** Becomes the report's id, so that the server recognises a retry. */
  id: z.string(),
  userId: z.string(),
  title: z.string().default(''),
  body: z.string().default(''),
  place: z.string().default(''),
  isNameShown: z.boolean().default(false),
  media: draftMediaSchema.optional().catch(undefined),
  /** Android may end the app behind the camera; this marks the draft that gets the result. */
  isPickerOpen: z.boolean().default(false),
  /** Set by Submit. Only a queued draft leaves the phone. */
  isQueued: z.boolean().default(false),
  failure: sendFailureSchema.optional(),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftKey = Pick<Draft, 'id' | 'userId'>;

/** Newest first. An unreadable draft is dropped without the others. */
export const DRAFTS_STORE: StoreDefinition<Draft[]> = {
  name: 'reportDrafts',
  schema: z
    .array(draftSchema.nullable().catch(null))
    .transform((drafts) => drafts.filter((draft) => draft !== null)),
  initialState: [],
};

export function createDraft({ id, userId }: DraftKey): Draft {
  return draftSchema.parse({ id, userId });
}

export function hasContent({ title, body, place, media }: Draft): boolean {
  return media !== undefined || (title + body + place).trim() !== '';
}

/** Creates the draft on its first change, and drops it when nothing is left in it. */
export function applyDraftChanges(
  drafts: Draft[],
  key: DraftKey,
  changes: Partial<Draft>,
): Draft[] {
  const allDrafts = drafts.some(({ id }) => id === key.id) ? drafts : [createDraft(key), ...drafts];
  return allDrafts
    .map((draft) => (draft.id === key.id ? { ...draft, ...changes } : draft))
    .filter((draft) => hasContent(draft) || draft.isPickerOpen);
}

/** Whether the outbox sends `draft` without another press of Submit. */
export function isAwaitingDelivery(draft: Draft): boolean {
  return draft.isQueued || draft.failure?.reason === 'connection';
}

/** The draft with `draftId`, or without one the newest that has not been submitted. */
export function findDraftToEdit(drafts: Draft[], draftId: string | undefined): Draft | undefined {
  return drafts
    .filter((draft) => !draft.isQueued)
    .find((draft) => (draftId === undefined ? !draft.failure : draft.id === draftId));
}
