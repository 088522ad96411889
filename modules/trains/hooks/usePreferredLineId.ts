import { useLocalSearchParams } from 'expo-router';

import { useFavouritesStore } from '@/modules/favourites/store/useFavouritesStore';

/** The route's `lineId`, else the line chosen on the station's Home card. */
export function usePreferredLineId(stationId: string | undefined): string | undefined {
  const { lineId } = useLocalSearchParams<{ lineId?: string }>();
  const favourite = useFavouritesStore((state) =>
    state.favourites.find((candidate) => candidate.stationId === stationId),
  );
  return lineId ?? favourite?.lineId ?? undefined;
}
