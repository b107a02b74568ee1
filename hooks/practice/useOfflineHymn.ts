import { useEffect } from 'react';

import { useDownloadManager } from '@/contexts/DownloadsContext';
import { useStoreUpdater } from '@/contexts/StorageContext';
import { buildHymnEntry } from '@/domain/hymns/catalogue';
import { findRecord, type DownloadItem } from '@/lib/downloads/downloadRecords';
import { requestConfirmation, showStorageFullToast } from '@/lib/feedback';
import type { HymnDetail } from '@/lib/hymns/hymnDetail';
import { buildMapItem, buildRecordingItem } from '@/lib/hymns/mediaItems';
import {
  deleteHymnFile,
  readHymnFile,
  SAVED_HYMNS_STORE,
  writeHymnFile,
} from '@/lib/hymns/savedHymns';
import { useDownload, type DownloadState } from '../downloads/useDownload';
import { useDownloadActions } from '../downloads/useDownloadActions';
import { useIsHymnTextSaved } from '../hymns/useHymnDetail';
import { useLocale } from '../useLocale';
import { useNetwork } from '../useNetwork';
import { useChosenRecording } from './useChosenRecording';

const NOT_SAVED: DownloadState = { status: 'none', fraction: 0 };
const SAVED: DownloadState = { status: 'completed', fraction: 1 };

/** Several downloads count as completed only when every one of them is. */
function combineDownloads(downloads: DownloadState[]): DownloadState {
  return (
    downloads.find(({ status }) => status === 'failed' || status === 'none') ??
    downloads.find(({ status }) => status !== 'completed') ??
    SAVED
  );
}

/** Downloads `item` again if an editor has replaced its file. Away from Wi-Fi the old one stays. */
function useCurrentDownload(item: DownloadItem | undefined): DownloadState {
  const manager = useDownloadManager();
  const { isWifi } = useNetwork();

  useEffect(() => {
    const record = item && findRecord(manager.recordsStore.getState(), item);
    if (!isWifi || !record || record.item.url === item.url) return;
    manager.removeDownload(item);
    manager.enqueueDownload(item);
  }, [isWifi, item, manager]);

  return useDownload(item);
}

/** Saves the text, the map and the chosen recording of a hymn together. */
export function useOfflineHymn(detail: HymnDetail) {
  const { hymn } = detail;
  const { startDownloads } = useDownloadActions();
  const { chosenRecording, chooseRecording } = useChosenRecording(detail);
  const updateSavedEntries = useStoreUpdater(SAVED_HYMNS_STORE);
  const isTextSaved = useIsHymnTextSaved(hymn.id);

  const mapItem = hymn.mapUrl ? buildMapItem(hymn) : undefined;
  const recordingItem = chosenRecording && buildRecordingItem(hymn, chosenRecording);
  const mapDownload = useCurrentDownload(mapItem);
  const recordingDownload = useCurrentDownload(recordingItem);
  const download = combineDownloads([
    isTextSaved ? SAVED : NOT_SAVED,
    mapItem ? mapDownload : SAVED,
    recordingItem ? recordingDownload : SAVED,
  ]);

  function saveHymn() {
    if (!writeHymnFile(detail)) return showStorageFullToast();
    updateSavedEntries((entries) => [
      buildHymnEntry(hymn),
      ...entries.filter(({ id }) => id !== hymn.id),
    ]);
    // A recording that an editor adds later must not replace the downloaded one as the default.
    if (chosenRecording) chooseRecording(chosenRecording.id);
    void startDownloads([mapItem, recordingItem].filter((item) => item !== undefined));
  }

  return { download, saveHymn };
}

/** Returns a function that asks and then deletes everything that was saved of a hymn. */
export function useRemoveOfflineHymn() {
  const { t } = useLocale();
  const manager = useDownloadManager();
  const updateSavedEntries = useStoreUpdater(SAVED_HYMNS_STORE);

  return async (hymnId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('practice.offline.removeTitle'),
      message: t('practice.offline.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    for (const { id } of readHymnFile(hymnId)?.recordings ?? []) {
      manager.removeDownload({ kind: 'recording', id });
    }
    manager.removeDownload({ kind: 'hymnMap', id: hymnId });
    deleteHymnFile(hymnId);
    updateSavedEntries((entries) => entries.filter(({ id }) => id !== hymnId));
  };
}
