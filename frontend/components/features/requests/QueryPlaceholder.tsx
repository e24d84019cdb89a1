import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { toRequestError } from '@/services/api/errors';

interface QueryPlaceholderProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  rowCount?: number;
}

/** Stands in for a query without data: a skeleton while it loads, a retry after it fails. */
export function QueryPlaceholder({ query, rowCount }: QueryPlaceholderProps): ReactNode {
  if (!query.error) return <Skeleton rowCount={rowCount} />;
  const { code, message } = toRequestError(query.error);
  const isOffline = code === 'network_error';
  return (
    <EmptyState
      symbolId={isOffline ? 'satellite-antenna' : 'toolbox'}
      title={isOffline ? 'No connection' : 'Couldn’t load this'}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', isLoading: query.isFetching, onPress: query.refetch }}
    />
  );
}
