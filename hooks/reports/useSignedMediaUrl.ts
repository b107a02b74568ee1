import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { signMediaDownloadContract } from '@/domain/media/contracts';
import { callFunction } from '@/lib/firebase/callFunction';
import { ACCOUNT_SCOPE } from '@/lib/queries';

// The server signs for 30 minutes.
const RENEWAL_INTERVAL_MS = 20 * 60_000;

/** A temporary address of unpublished media, for its owner or an editor. */
export function useSignedMediaUrl(mediaUrl: string) {
  const { functions } = useServices();
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'signedMediaUrl', mediaUrl],
    queryFn: () => callFunction(functions, signMediaDownloadContract, { mediaUrl }),
    staleTime: RENEWAL_INTERVAL_MS,
    refetchInterval: RENEWAL_INTERVAL_MS,
  });
}
