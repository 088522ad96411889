import { useIsOnline } from '@/hooks/useIsOnline';

import { DataAgeNotice } from './DataAgeNotice';

interface StoredCopyNoticeProps {
  query: { data?: { fetchedAtMs: number }; isError: boolean };
}

/** For data that is not live: says when it was fetched, while it cannot be refreshed. */
export function StoredCopyNotice({ query: { data, isError } }: StoredCopyNoticeProps) {
  const isOnline = useIsOnline();
  if (!data || (isOnline && !isError)) return null;
  const problem = isOnline ? 'server' : 'offline';
  return <DataAgeNotice age={{ freshness: 'scheduled', updatedAtMs: data.fetchedAtMs, problem }} />;
}
