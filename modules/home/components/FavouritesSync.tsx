import { shiftDate } from '@ekimae/contract/serviceTime';
import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { createBoardQuery, getBoardKey } from '@/modules/departures/services/boardQuery';
import {
  createTimetableQuery,
  getTimetableKey,
} from '@/modules/departures/services/timetableQuery';
import { useFavouriteStations } from '@/modules/favourites/hooks/useFavouriteStations';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { useServiceDate } from '@/modules/network/hooks/useServiceDate';
import { STATUS_KEY } from '@/modules/status/services/statusQuery';

const STORED_DAY_COUNT = 28;
const MAX_STORED_SCHEDULE_COUNT = 8;

/** Keeps every favourite's board current, and stores its timetables for the coming weeks. */
export function FavouritesSync() {
  const services = useServices();
  const stations = useFavouriteStations();
  const { calendar } = useRailway();
  const serviceDate = useServiceDate();
  const isOnline = useIsOnline();

  const boards = useQueries({
    queries: stations.map(({ id }) => createBoardQuery(services, id)),
    subscribed: useIsFocused(),
  });
  // Each board response restarts the downloads, so one that failed is retried.
  const lastResponseAtMs = Math.max(0, ...boards.map(({ dataUpdatedAt }) => dataUpdatedAt));

  useEffect(() => {
    const firstDate = shiftDate(serviceDate, -1);
    const endDate = shiftDate(serviceDate, STORED_DAY_COUNT);
    const scheduleIds = calendar.days
      .filter(({ date }) => date >= firstDate && date < endDate)
      .flatMap(({ scheduleId }) => scheduleId ?? []);
    const timetables = [...new Set(scheduleIds)]
      .slice(0, MAX_STORED_SCHEDULE_COUNT)
      .flatMap((scheduleId) => stations.map(({ id }) => [id, scheduleId] as const));
    const boardKeys = stations.map(({ id }) => getBoardKey(id));
    services.cache.pin('favourites', [
      STATUS_KEY,
      ...boardKeys,
      ...timetables.map((ids) => getTimetableKey(...ids)),
    ]);

    let isCancelled = !isOnline || lastResponseAtMs === 0;
    async function storeTimetables() {
      for (const ids of timetables) {
        if (isCancelled) return;
        if (services.cache.has(getTimetableKey(...ids))) continue;
        await services.queryClient.prefetchQuery(createTimetableQuery(services, ...ids));
      }
    }
    void storeTimetables();
    return () => {
      isCancelled = true;
    };
  }, [services, stations, calendar, serviceDate, isOnline, lastResponseAtMs]);

  return null;
}
