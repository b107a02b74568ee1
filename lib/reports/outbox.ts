import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { submitReportContract } from '@/domain/reports/contracts';
import { REPORT_CONTENT_TYPES } from '@/domain/reports/mediaLimits';
import { reportFieldsSchema, type Report } from '@/domain/reports/schemas';
import { subscribeToForeground } from '../appState';
import { getErrorReason } from '../errors';
import { callFunction } from '../firebase/callFunction';
import { FileMissingError, UploadCancelledError } from '../media/mediaStore';
import { hasNewLink, networkStore } from '../network';
import type { Services } from '../services';
import type { DraftRepository } from './draftRepository';
import { isAwaitingDelivery, type Draft, type DraftKey, type DraftMedia } from './drafts';
import { toSendFailure } from './sendFailure';

export interface Transfer {
  draftId: string;
  /** The uploaded part of the file, from 0 to 1. */
  fraction: number;
  /** The server may already have the report, so it is too late to cancel. */
  isSubmitting: boolean;
}

interface OutboxActivity {
  transfer?: Transfer;
  /** Shown in place of their drafts until the list has been fetched again. */
  sentReports: Report[];
}

/** `media` as if it had never been uploaded. */
function resetUpload(media: DraftMedia | undefined): DraftMedia | undefined {
  return media && { ...media, uploadId: randomUUID(), uploadedUrl: undefined };
}

/**
 * Sends the signed-in account's queued drafts, one at a time. The server recognises a repeated
 * upload and a repeated submission by their ids, so any step may be interrupted and run again.
 */
export class Outbox {
  readonly activity = createStore<OutboxActivity>(() => ({ sentReports: [] }));
  private userId?: string;
  private sendLoop = Promise.resolve();

  constructor(
    readonly drafts: DraftRepository,
    private readonly services: Services,
    private readonly onSettled: (isSent: boolean) => void,
  ) {}

  /** Sends now, on reconnection and on return to the foreground, until it is stopped. */
  startSending(userId: string): () => void {
    this.userId = userId;
    const unsubscribeFromNetwork = networkStore.subscribe((state, previousState) => {
      if (hasNewLink(state, previousState)) void this.sendPendingDrafts();
    });
    const unsubscribeFromForeground = subscribeToForeground(() => void this.sendPendingDrafts());
    void this.sendPendingDrafts();

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
      for (const draft of this.drafts.listDrafts(userId)) this.cancelUpload(draft);
      this.userId = undefined;
      this.activity.setState({ sentReports: [] }, true);
    };
  }

  /** Sends the queued drafts and those that failed for lack of a connection. Never rejects. */
  sendPendingDrafts(): Promise<void> {
    for (const draft of this.drafts.listDrafts(this.userId).filter(isAwaitingDelivery)) {
      void this.saveProgress(draft, { isQueued: true, failure: undefined });
    }
    return this.runSendLoop();
  }

  async queueDraft(key: DraftKey): Promise<void> {
    await this.saveProgress(key, { isQueued: true, failure: undefined });
    void this.runSendLoop();
  }

  /** Cancels the draft's upload and keeps it on the phone until it is queued again. */
  async unqueueDraft(key: DraftKey): Promise<void> {
    this.cancelUpload(this.drafts.findDraft(key));
    await this.saveProgress(key, { isQueued: false, failure: undefined });
  }

  private cancelUpload(draft: Draft | undefined): void {
    if (draft?.media) this.services.mediaStore.cancel(draft.media.uploadId);
  }

  /** Full storage must not prevent a submission, so the change may stay in memory. */
  private async saveProgress(key: DraftKey, changes: Partial<Draft>): Promise<void> {
    if (!this.drafts.findDraft(key)) return;
    await this.drafts.updateDraft(key, changes).catch(() => {});
  }

  /** False once the user has cancelled or signed out. */
  private isStillQueued(key: DraftKey): boolean {
    return key.userId === this.userId && this.drafts.findDraft(key)?.isQueued === true;
  }

  private findNextDraft(): Draft | undefined {
    if (!networkStore.getState().isOnline) return undefined;
    return this.drafts.listDrafts(this.userId).findLast((draft) => draft.isQueued);
  }

  private runSendLoop(): Promise<void> {
    this.sendLoop = this.sendLoop.then(async () => {
      for (let draft = this.findNextDraft(); draft; draft = this.findNextDraft()) {
        try {
          await this.sendDraft(draft);
        } catch (error) {
          await this.handleFailure(draft, error);
        }
        this.activity.setState({ transfer: undefined });
      }
    });
    return this.sendLoop;
  }

  private async sendDraft(draft: Draft): Promise<void> {
    const { id, media } = draft;
    if (!media) throw new FileMissingError('The queued draft has no media');
    const mediaUrl = media.uploadedUrl ?? (await this.uploadMedia(draft, media));
    if (!this.isStillQueued(draft)) return;

    this.activity.setState({ transfer: { draftId: id, fraction: 1, isSubmitting: true } });
    const report = await callFunction(this.services.functions, submitReportContract, {
      ...reportFieldsSchema.parse(draft),
      reportId: id,
      mediaType: media.type,
      mediaUrl,
      durationSec: media.durationSec,
      levels: media.levels,
    });
    if (this.userId !== draft.userId) return;

    this.activity.setState(({ sentReports }) => ({ sentReports: [report, ...sentReports] }));
    this.onSettled(true);
    await this.drafts.deleteDraft(draft);
  }

  private async uploadMedia(draft: Draft, media: DraftMedia): Promise<string> {
    const showProgress = (fraction: number) =>
      this.activity.setState({ transfer: { draftId: draft.id, fraction, isSubmitting: false } });
    showProgress(0);

    const { url } = await this.services.mediaStore.upload(
      {
        id: media.uploadId,
        uri: this.services.documentDirectoryUri + media.fileName,
        contentType: REPORT_CONTENT_TYPES[media.type],
        byteCount: media.byteCount,
        purpose: 'report',
      },
      showProgress,
    );
    await this.saveProgress(draft, { media: { ...media, uploadedUrl: url } });
    return url;
  }

  private async handleFailure(draft: Draft, error: unknown): Promise<void> {
    if (error instanceof UploadCancelledError || !this.isStillQueued(draft)) return;

    // The server deletes an upload that no report has used for a week.
    if (getErrorReason(error) === 'uploadMissing' && draft.media?.uploadedUrl) {
      return this.saveProgress(draft, { media: resetUpload(draft.media) });
    }
    const failure = toSendFailure(error);
    if (failure.reason === 'connection' && !networkStore.getState().isOnline) return;

    // An edited draft whose first version arrived can only be sent as a report of its own.
    const newIdentity = failure.reason === 'earlierVersionSent' && {
      id: randomUUID(),
      media: resetUpload(draft.media),
    };
    await this.saveProgress(draft, { isQueued: false, failure, ...newIdentity });
    this.onSettled(false);
  }
}
