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

/** The line shown on Home's current card. */
export function useHomeLineId(): string | undefined {
  const { railway } = useRailwayQuery();
  const favourite = useFavouritesStore(({ favourites, currentStationId }) =>
    favourites.find(({ stationId }) => stationId === currentStationId),
  );
  return (
    favourite && (favourite.lineId ?? railway?.stationsById.get(favourite.stationId)?.lineIds[0])
  );
}
