import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isError' | 'isPaused'> & { refetch(): unknown };
  skeleton?: ReactNode;
}

/** What a query without data shows: its skeleton, or the offline or error state. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: QueryFallbackProps) {
  if (!query.isError && !query.isPaused) return skeleton;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
}
