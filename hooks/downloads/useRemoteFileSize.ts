import { useQuery } from '@tanstack/react-query';

import { fetchRemoteFileSize } from '@/lib/downloads/remoteFileSize';

/** The size in bytes that a download of `url` would have, once its server has stated it. */
export function useRemoteFileSize(url: string, { enabled }: { enabled: boolean }) {
  return useQuery({
    queryKey: ['remoteFileSize', url],
    queryFn: () => fetchRemoteFileSize(url),
    enabled,
    staleTime: Infinity,
    retry: false,
    refetchInterval: false,
  }).data;
}
