import { createContext, useEffect, useState, type PropsWithChildren } from 'react';

import { DATA_USAGE_STORE } from '@/lib/downloads/dataUsage';
import { DownloadManager } from '@/lib/downloads/downloadManager';
import { DOWNLOADS_STORE } from '@/lib/downloads/downloadRecords';

import { useServices } from './ServicesContext';
import { usePersistedStore } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

const DownloadsContext = createContext<DownloadManager | undefined>(undefined);

export function DownloadsProvider({ children }: PropsWithChildren) {
  const { documentDirectoryUri } = useServices();
  const recordsStore = usePersistedStore(DOWNLOADS_STORE);
  const dataUsageStore = usePersistedStore(DATA_USAGE_STORE);
  const [manager] = useState(
    () => new DownloadManager(recordsStore, dataUsageStore, documentDirectoryUri),
  );

  useEffect(() => manager.startMonitoring(), [manager]);

  return <DownloadsContext value={manager}>{children}</DownloadsContext>;
}

export function useDownloadManager(): DownloadManager {
  return useRequiredContext(DownloadsContext, 'DownloadsProvider');
}
