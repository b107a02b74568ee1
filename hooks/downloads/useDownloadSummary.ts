import { useLocale } from '@/hooks/useLocale';

import type { DownloadState } from './useDownload';

/** One line that states the size, the progress, or why the download waits or failed. */
export function useDownloadSummary({
  status,
  fraction,
  byteCount,
  failure,
}: DownloadState): string {
  const { t, formatFileSize } = useLocale();
  if (status === 'none') return '';
  if (failure) return t(`downloads.failures.${failure}`);
  if (byteCount === undefined) return t(`downloads.statuses.${status}`);

  const size = formatFileSize(byteCount);
  if (status === 'completed') return size;
  return t('downloads.progress', { percent: Math.round(fraction * 100), size });
}
