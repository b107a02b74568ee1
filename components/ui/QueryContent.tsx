import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { useNetwork } from '@/hooks/useNetwork';
import { isConnectionError } from '@/lib/errors';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

/** The members of a TanStack query result that decide what is shown. */
interface QueryState<Data> {
  data: Data | undefined;
  /** The error of the latest attempt. It is set while the query is still retrying. */
  failureReason: Error | null;
  errorUpdateCount: number;
  refetch(): unknown;
}

/** Shown while the phone has no connection or `query` cannot reach the server. */
export function OfflineBanner({ query }: { query?: Pick<QueryState<unknown>, 'failureReason'> }) {
  const { t } = useLocale();
  const { isOnline } = useNetwork();
  if (isOnline && !isConnectionError(query?.failureReason)) return null;
  return <Banner icon="cloud-offline-outline" title={t('common.offline')} />;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Replaces the default state for a result that is neither saved nor reachable. */
  unavailable?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, even if it is a saved copy, or else its loading or error state. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  unavailable,
  children,
}: QueryContentProps<Data>) {
  const { t } = useLocale();
  const { isOnline } = useNetwork();

  if (query.data !== undefined) return children(query.data);

  const hasFailed = query.failureReason !== null || query.errorUpdateCount > 0;
  if (isOnline && !hasFailed) {
    return (
      <View accessible aria-busy aria-label={t('common.loading')}>
        {skeleton}
      </View>
    );
  }

  const state = isOnline ? 'loadFailed' : 'notSaved';
  return (
    unavailable ?? (
      <EmptyState
        icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
        title={t(`common.${state}.title`)}
        message={t(`common.${state}.message`)}
        action={{ label: t('common.tryAgain'), onPress: query.refetch }}
      />
    )
  );
}
