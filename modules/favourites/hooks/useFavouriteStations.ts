import type { Station } from '@ekimae/contract/network';
import { useMemo } from 'react';

import { useRailway } from '@/modules/network/hooks/useRailway';

import { useFavouritesStore } from '../store/useFavouritesStore';

/** The favourites that are in the current timetable, in order. */
export function useFavouriteStations(): Station[] {
  const { stationsById } = useRailway();
  const favourites = useFavouritesStore((state) => state.favourites);
  return useMemo(
    () => favourites.flatMap(({ stationId }) => stationsById.get(stationId) ?? []),
    [favourites, stationsById],
  );
}
