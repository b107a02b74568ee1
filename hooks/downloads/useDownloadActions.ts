import { useDownloadManager } from '@/contexts/DownloadsContext';
import { usePersistedStore } from '@/contexts/StorageContext';
import { useLocale } from '@/hooks/useLocale';
import { DATA_USAGE_STORE } from '@/lib/downloads/dataUsage';
import type { DownloadItem } from '@/lib/downloads/downloadRecords';
import { playCommitHaptic, requestConfirmation } from '@/lib/feedback';
import { networkStore } from '@/lib/network';

export function useDownloadActions() {
  const { t } = useLocale();
  const manager = useDownloadManager();
  const dataUsageStore = usePersistedStore(DATA_USAGE_STORE);

  /** Queues `items`. On mobile data they wait for Wi-Fi unless the user chooses otherwise. */
  async function startDownloads(items: DownloadItem[]): Promise<void> {
    playCommitHaptic();
    const missingItems = items.filter((item) => !manager.getLocalUri(item));
    for (const item of missingItems) manager.enqueueDownload(item);

    const { isOnline, isWifi } = networkStore.getState();
    const needsConsent = isOnline && !isWifi && !dataUsageStore.getState().canDownloadOnMobileData;
    if (!needsConsent || missingItems.length === 0) return;

    const canUseMobileData = await requestConfirmation({
      title: t('downloads.mobileData.title'),
      message: t('downloads.mobileData.message'),
      confirmLabel: t('downloads.mobileData.confirm'),
      cancelLabel: t('downloads.mobileData.cancel'),
    });
    if (!canUseMobileData) return;
    for (const item of missingItems) manager.enqueueDownload(item, { canUseMobileData });
  }

  return { startDownloads };
}
