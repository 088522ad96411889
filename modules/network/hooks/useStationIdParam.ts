import { useLocalSearchParams } from 'expo-router';

import { useFavouritesStore } from '@/modules/favourites/store/useFavouritesStore';

import { useRailwayQuery } from './useRailway';

/** The route's `stationId`, else the station shown on Home. */
export function useStationIdParam(): string | undefined {
  const { stationId } = useLocalSearchParams<{ stationId?: string }>();
  const { railway } = useRailwayQuery();
  const homeStationId = useFavouritesStore((state) => state.currentStationId);
  return (
    stationId ??
    (homeStationId && railway?.stationsById.has(homeStationId) ? homeStationId : undefined)
  );
}
