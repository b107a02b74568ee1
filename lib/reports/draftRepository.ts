import type { PersistedStore } from '../storage/deviceStorage';
import { deleteAllDraftFiles, deleteDraftFile } from './draftFiles';
import { applyDraftChanges, type Draft, type DraftKey, type DraftMedia } from './drafts';

/** Keeps drafts and their files in step. A change applies at once and rejects if it is not on disk. */
export class DraftRepository {
  constructor(readonly store: PersistedStore<Draft[]>) {}

  listDrafts(userId: string | undefined): Draft[] {
    return this.store.getState().filter((draft) => draft.userId === userId);
  }

  findDraft({ id, userId }: DraftKey): Draft | undefined {
    return this.listDrafts(userId).find((draft) => draft.id === id);
  }

  updateDraft(key: DraftKey, changes: Partial<Draft>): Promise<void> {
    return this.store.updateState((drafts) => applyDraftChanges(drafts, key, changes));
  }

  /** The previous file is deleted only after the stored draft has stopped naming it. */
  async replaceMedia(key: DraftKey, media: DraftMedia | undefined): Promise<void> {
    const previousMedia = this.findDraft(key)?.media;
    await this.updateDraft(key, { media });
    if (previousMedia) deleteDraftFile(previousMedia.fileName);
  }

  /** Marks the draft on disk while `pickMedia` runs, and attaches its result if there is one. */
  async attachPickedMedia(
    key: DraftKey,
    pickMedia: () => Promise<DraftMedia | undefined>,
  ): Promise<void> {
    try {
      await this.updateDraft(key, { isPickerOpen: true });
      const media = await pickMedia();
      if (!media) return;
      // A session that ended while the picker was open has erased the draft.
      if (this.findDraft(key)) await this.replaceMedia(key, media);
      else deleteDraftFile(media.fileName);
    } finally {
      await this.updateDraft(key, { isPickerOpen: false });
    }
  }

  /** The file goes first, so that ending the app in between leaves no file without a draft. */
  async deleteDraft(key: DraftKey): Promise<void> {
    const media = this.findDraft(key)?.media;
    if (media) deleteDraftFile(media.fileName);
    await this.store.updateState((drafts) => drafts.filter(({ id }) => id !== key.id));
  }

  async deleteAllDrafts(): Promise<void> {
    await this.store.updateState(() => []);
    deleteAllDraftFiles();
  }
}
