import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '@/api';
import { useTranslation } from '@/locales';
import { useIsOnline } from '@/store';

import { SkeletonGroup, SkeletonRows } from './Skeleton';
import { StatusMessage } from './StatusMessage';

/** The part of an RTK Query result that the loading and error states need. */
export interface QueryResult<Data = unknown> {
  data?: Data;
  error?: unknown;
  isFetching?: boolean;
  refetch: () => unknown;
}

interface ErrorStateProps {
  error?: unknown;
  onRetry: () => unknown;
  isRetrying?: boolean;
}

function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <StatusMessage
      icon={isOnline ? 'cloud-alert' : 'wifi-off'}
      title={t(isOnline ? 'common.loadFailed' : 'common.connection.offlineTitle')}
      message={isOnline ? getErrorMessage(error) : t('common.connection.offlineMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', loading: isRetrying, onPress: onRetry }}
    />
  );
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders data whenever there is any, cached data included; otherwise an error or a skeleton. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (query.error || !isOnline) {
    return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  }
  return <SkeletonGroup>{skeleton ?? <SkeletonRows />}</SkeletonGroup>;
}
