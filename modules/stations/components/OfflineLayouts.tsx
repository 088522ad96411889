import { useQueries } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useFavouritesStore } from '@/modules/favourites/store/useFavouritesStore';

import { useFloorMapDownloads } from '../hooks/useFloorMapDownloads';
import { getFloorMapFileName } from '../services/floorMapQuery';
import { selectImagesToEvict } from '../services/selectImagesToEvict';
import { createStationDetailQuery, getStationDetailKey } from '../services/stationDetailQuery';

/** Keeps the favourites' details and floor maps on the phone, and bounds the other floor maps. */
export function OfflineLayouts() {
  const services = useServices();
  const { cache, imageStore } = services;
  const favourites = useFavouritesStore((state) => state.favourites);
  const images = useQueries({
    queries: favourites.map(({ stationId }) =>
      createStationDetailQuery(services, stationId, millisecondsInDay),
    ),
    combine: (results) => results.flatMap(({ data }) => data?.value.layoutImages ?? []),
  });
  useFloorMapDownloads(images);

  useEffect(() => {
    const keys = favourites.map(({ stationId }) => getStationDetailKey(stationId));
    cache.pin('stationDetails', keys);
  }, [cache, favourites]);

  useEffect(() => {
    const fileNames = selectImagesToEvict(imageStore.list(), images.map(getFloorMapFileName));
    for (const fileName of fileNames) imageStore.remove(fileName);
  }, [imageStore, images]);

  return null;
}
