import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo } from 'react';

import { useServices } from '@/hooks/useServices';

import { RailwayContext } from '../hooks/useRailway';
import {
  CALENDAR_KEY,
  createCalendarQuery,
  createNetworkQuery,
  NETWORK_KEY,
  RAILWAY_KEY,
} from '../services/networkQueries';
import { createRailway } from '../services/railway';

export function RailwayProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const networkQuery = useQuery(createNetworkQuery(services));
  const calendarQuery = useQuery(createCalendarQuery(services));
  const network = networkQuery.data?.value;
  const calendar = calendarQuery.data?.value;
  const error = networkQuery.error ?? calendarQuery.error;
  const isPaused = networkQuery.isPaused || calendarQuery.isPaused;

  useEffect(() => services.cache.pin('railway', [NETWORK_KEY, CALENDAR_KEY]), [services]);

  const railway = useMemo(
    () => network && calendar && createRailway(network, calendar),
    [network, calendar],
  );
  const value = useMemo(
    () => ({
      railway,
      error,
      isError: error !== null,
      isPaused,
      refetch: () => services.queryClient.refetchQueries({ queryKey: RAILWAY_KEY }),
    }),
    [railway, error, isPaused, services],
  );

  return <RailwayContext value={value}>{children}</RailwayContext>;
}
