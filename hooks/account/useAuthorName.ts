import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { userSchema } from '@/domain/account/user';
import { fetchDocument } from '@/lib/firebase/reads';

import { useLocale } from '../useLocale';

export const AUTHOR_NAMES_KEY = ['publicProfiles'];
const NAME_STALE_TIME_MS = 2 * 60_000;

const publicProfileSchema = userSchema.pick({ displayName: true });

/**
 * The name to show beside a post, or `undefined` while it loads. Names are never saved on the
 * phone, so that a deleted member's name does not stay on other people's devices.
 */
export function useAuthorName(userId: string | null | undefined): string | undefined {
  const { t } = useLocale();
  const { firestore } = useServices();
  const { profile } = useSession();
  const ownName = profile?.id === userId ? profile?.displayName : undefined;

  const { data, isError, isPaused } = useQuery({
    queryKey: [...AUTHOR_NAMES_KEY, userId],
    queryFn: () => fetchDocument(firestore, `publicProfiles/${userId}`, publicProfileSchema),
    enabled: Boolean(userId) && ownName === undefined,
    staleTime: NAME_STALE_TIME_MS,
  });

  if (ownName !== undefined) return ownName;
  if (!userId || data === null) return t('account.deletedUser');
  if (data) return data.displayName;
  return isError || isPaused ? t('account.member') : undefined;
}
