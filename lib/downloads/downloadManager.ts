import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { showStorageFullToast, showToast } from '@/lib/feedback';
import { i18n } from '@/lib/i18n';
import { networkStore } from '@/lib/network';
import type { AudioItem, ItemReference } from '@/lib/playback/audioItem';
import type { PersistedStore } from '@/lib/storage/deviceStorage';

import type { DataUsage } from './dataUsage';
import {
  deleteDownloadedFile,
  deletePartialFile,
  deleteUnlistedFiles,
  DOWNLOADS_DIRECTORY_NAME,
  hasDownloadedFile,
  transferFile,
} from './downloadFiles';
import {
  findRecord,
  getWaitReason,
  type DownloadItem,
  type DownloadRecord,
} from './downloadRecords';

interface Transfer {
  item: DownloadItem;
  abortController: AbortController;
  /** From 0 to 1, in steps of one percent. It stays 0 when the server states no size. */
  fraction: number;
  byteCount?: number;
}

/** Runs the queued downloads one at a time, on the connections that the user allows. */
export class DownloadManager {
  readonly transferStore = createStore<Transfer | undefined>(() => undefined);
  private isMonitoring = false;

  constructor(
    readonly recordsStore: PersistedStore<DownloadRecord[]>,
    private readonly dataUsageStore: PersistedStore<DataUsage>,
    private readonly documentDirectoryUri: string,
  ) {}

  /** Runs the queue until the returned function is called. */
  startMonitoring(): () => void {
    const subscriptions = [
      this.recordsStore.subscribe(() => this.processQueue()),
      this.dataUsageStore.subscribe(() => this.processQueue()),
      networkStore.subscribe((network, previous) => {
        if (!shallow(network, previous)) this.handleNetworkChange();
      }),
    ];
    this.isMonitoring = true;
    this.processQueue();
    return () => {
      this.isMonitoring = false;
      for (const unsubscribe of subscriptions) unsubscribe();
      this.transferStore.getState()?.abortController.abort();
    };
  }

  getLocalUri(item: ItemReference): string | undefined {
    const fileName = this.getRecord(item)?.fileName;
    return fileName && this.getFileUri(fileName);
  }

  getFileUri(fileName: string): string {
    return `${this.documentDirectoryUri}${DOWNLOADS_DIRECTORY_NAME}/${fileName}`;
  }

  getDownloadedAudioItems(): AudioItem[] {
    return this.recordsStore
      .getState()
      .flatMap(({ item, status }) =>
        status === 'completed' && item.kind !== 'hymnMap' ? item : [],
      );
  }

  /** Also retries a failed download. A completed one is left as it is. */
  enqueueDownload(item: DownloadItem, { canUseMobileData = false } = {}): void {
    const status = this.getRecord(item)?.status;
    if (status === 'completed' || (status === 'queued' && !canUseMobileData)) return;
    this.saveRecord({ item, status: 'queued', canUseMobileData });
  }

  /** Cancels the download, or deletes its file if it has completed. */
  removeDownload(item: ItemReference): void {
    const record = this.getRecord(item);
    if (record) this.removeRecords([record]);
  }

  removeAllDownloads(): void {
    this.removeRecords(this.recordsStore.getState());
  }

  /** Marks a completed download as failed if its file is gone, and returns whether it was. */
  discardIfMissing(item: DownloadItem): boolean {
    const fileName = this.getRecord(item)?.fileName;
    if (!fileName || hasDownloadedFile(fileName)) return false;
    this.saveRecord({ item, status: 'failed', failure: 'missing' });
    return true;
  }

  private getRecord(item: ItemReference): DownloadRecord | undefined {
    return findRecord(this.recordsStore.getState(), item);
  }

  private saveRecord(record: DownloadRecord): void {
    const previous = this.getRecord(record.item);
    this.updateRecords((records) =>
      previous
        ? records.map((other) => (other === previous ? record : other))
        : [...records, record],
    );
  }

  private removeRecords(removedRecords: DownloadRecord[]): void {
    for (const { fileName } of removedRecords) if (fileName) deleteDownloadedFile(fileName);
    if (!this.transferStore.getState()) deletePartialFile();
    this.updateRecords((records) => records.filter((record) => !removedRecords.includes(record)));
  }

  private updateRecords(update: (records: DownloadRecord[]) => DownloadRecord[]): void {
    this.recordsStore.updateState(update).catch(showStorageFullToast);
  }

  private handleNetworkChange(): void {
    // A transfer usually fails a moment before NetInfo reports that its link is gone.
    for (const { item, failure } of this.recordsStore.getState()) {
      if (failure === 'connection') this.enqueueDownload(item);
    }
    this.processQueue();
  }

  private canRun(record: DownloadRecord | undefined): boolean {
    return (
      record?.status === 'queued' &&
      !getWaitReason(record, networkStore.getState(), this.dataUsageStore.getState())
    );
  }

  private processQueue(): void {
    const transfer = this.transferStore.getState();
    if (transfer) {
      if (!this.canRun(this.getRecord(transfer.item))) transfer.abortController.abort();
      return;
    }
    const nextRecord = this.recordsStore.getState().find((record) => this.canRun(record));
    if (nextRecord && this.isMonitoring) void this.runTransfer(nextRecord.item);
  }

  private async runTransfer(item: DownloadItem): Promise<void> {
    const abortController = new AbortController();
    this.transferStore.setState({ item, abortController, fraction: 0 }, true);
    const result = await transferFile(item, {
      signal: abortController.signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        if (totalBytes <= 0) return;
        const fraction = Math.floor((bytesWritten / totalBytes) * 100) / 100;
        this.transferStore.setState({ fraction, byteCount: totalBytes });
      },
    });

    if (!abortController.signal.aborted) {
      this.saveRecord({ item, ...result });
      if (result.status === 'failed') showToast(i18n.t(`downloads.failures.${result.failure}`));
    }
    if (result.status === 'completed') deleteUnlistedFiles(this.recordsStore.getState());
    this.transferStore.setState(undefined, true);
    this.processQueue();
  }
}
