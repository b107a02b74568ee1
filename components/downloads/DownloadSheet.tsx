import { ItemArtwork } from '@/components/playback/ItemArtwork';
import { Button, ListGroup, ListItem, ProgressBar, Sheet } from '@/components/ui';
import { useDownloadManager } from '@/contexts/DownloadsContext';
import { useDownload } from '@/hooks/downloads/useDownload';
import { useDownloadActions } from '@/hooks/downloads/useDownloadActions';
import { useDownloadSummary } from '@/hooks/downloads/useDownloadSummary';
import { useLocale } from '@/hooks/useLocale';
import type { DownloadItem } from '@/lib/downloads/downloadRecords';

/** The state of one download, with retry, cancel and remove. */
export function DownloadSheet({ item, onClose }: { item: DownloadItem; onClose(): void }) {
  const { t, language } = useLocale();
  const manager = useDownloadManager();
  const { startDownloads } = useDownloadActions();
  const download = useDownload(item);
  const summary = useDownloadSummary(download);
  const { status } = download;
  if (status === 'none') return null;

  function closeAndRun(action: () => unknown) {
    onClose();
    action();
  }

  const isSettled = status === 'completed' || status === 'failed';
  const title = t(`downloads.statuses.${status}`);
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <ListGroup>
        <ListItem
          title={item.title[language]}
          titleLineCount={3}
          subtitle={summary === title ? item.subtitle[language] : summary}
          leading={<ItemArtwork item={item} />}
        />
      </ListGroup>
      {status === 'downloading' && <ProgressBar fraction={download.fraction} />}
      {status === 'failed' && (
        <Button
          label={t('common.retry')}
          onPress={() => closeAndRun(() => startDownloads([item]))}
        />
      )}
      {status === 'waitingForWifi' && (
        <Button
          label={t('downloads.useMobileData')}
          onPress={() =>
            closeAndRun(() => manager.enqueueDownload(item, { canUseMobileData: true }))
          }
        />
      )}
      <Button
        label={t(isSettled ? 'downloads.remove' : 'downloads.cancel')}
        variant={status === 'completed' ? 'destructive' : 'secondary'}
        onPress={() => closeAndRun(() => manager.removeDownload(item))}
      />
    </Sheet>
  );
}
