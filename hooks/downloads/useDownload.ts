import { useStore } from 'zustand';

import { useDownloadManager } from '@/contexts/DownloadsContext';
import { useStoredValue } from '@/contexts/StorageContext';
import { DATA_USAGE_STORE } from '@/lib/downloads/dataUsage';
import { findRecord, getWaitReason, type DownloadFailure } from '@/lib/downloads/downloadRecords';
import { networkStore } from '@/lib/network';
import { isSameItem, type ItemReference } from '@/lib/playback/audioItem';

export interface DownloadState {
  status:
    | 'none'
    | 'queued'
    | 'waitingForWifi'
    | 'waitingForConnection'
    | 'downloading'
    | 'completed'
    | 'failed';
  /** From 0 to 1. */
  fraction: number;
  byteCount?: number;
  failure?: DownloadFailure;
  localUri?: string;
}

/** The download of one item. The progress of other downloads does not cause a render. */
export function useDownload(item: ItemReference | undefined): DownloadState {
  const manager = useDownloadManager();
  const usage = useStoredValue(DATA_USAGE_STORE, (state) => state);
  const record = useStore(manager.recordsStore, (records) => item && findRecord(records, item));
  const transfer = useStore(manager.transferStore, (current) =>
    isSameItem(current?.item, item) ? current : undefined,
  );
  const waitReason = useStore(
    networkStore,
    (network) => record && getWaitReason(record, network, usage),
  );

  if (!record) return { status: 'none', fraction: 0 };
  const { status, fileName, byteCount, failure } = record;
  if (status === 'failed') return { status, fraction: 0, failure };
  if (fileName) return { status, fraction: 1, byteCount, localUri: manager.getFileUri(fileName) };
  if (waitReason || !transfer) return { status: waitReason ?? 'queued', fraction: 0 };
  return { status: 'downloading', fraction: transfer.fraction, byteCount: transfer.byteCount };
}
