import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import type { Railway } from '../services/railway';

export interface RailwayQuery extends Pick<UseQueryResult, 'error' | 'isError' | 'isPaused'> {
  /** Undefined until the first successful load on this phone. */
  railway: Railway | undefined;
  refetch(): Promise<unknown>;
}

export const RailwayContext = createContext<RailwayQuery | null>(null);

export function useRailwayQuery(): RailwayQuery {
  const query = useContext(RailwayContext);
  if (!query) throw new Error('useRailwayQuery was called outside RailwayProvider.');
  return query;
}

/** For components that render only once the railway is loaded, as under `RailwayScreen`. */
export function useRailway(): Railway {
  const { railway } = useRailwayQuery();
  if (!railway) throw new Error('useRailway was called before the railway was loaded.');
  return railway;
}
