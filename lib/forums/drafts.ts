import * as z from 'zod';

import type { StoreDefinition } from '../storage/deviceStorage';

const draftSchema = z.object({
  /** Stored with the text, so that a retry after a restart cannot create a second message. */
  messageId: z.string(),
  /** Empty except in the draft of a new thread. */
  title: z.string(),
  text: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

/** The signed-in member's unsent text, by the path of its forum, thread or report. */
export const DRAFTS_STORE: StoreDefinition<Record<string, Draft>> = {
  name: 'discussionDrafts',
  schema: z.record(z.string(), draftSchema),
  initialState: {},
};

/** What remains of `currentText` when the member kept typing while `sentText` was being sent. */
export function getUnsentText(currentText: string, sentText: string): string {
  return currentText.startsWith(sentText)
    ? currentText.slice(sentText.length).trimStart()
    : currentText;
}
