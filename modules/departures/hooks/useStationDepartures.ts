import { shiftDate } from '@ekimae/contract/serviceTime';
import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useDataAge } from '@/hooks/useDataAge';
import { useNowMs } from '@/hooks/useNow';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { useServiceDate } from '@/modules/network/hooks/useServiceDate';
import { useSuspendedLineIds } from '@/modules/status/hooks/useSuspendedLineIds';

import { createBoardQuery } from '../services/boardQuery';
import type { DisplayContext } from '../services/departureDisplay';
import { createTimetableQuery } from '../services/timetableQuery';
import { listUpcomingDepartures } from '../services/upcomingDepartures';

/** The stored timetables of the previous, current and next service dates. */
function useAdjacentTimetables(stationId: string, serviceDate: string) {
  const services = useServices();
  const { daysByDate } = useRailway();
  const days = [-1, 0, 1].flatMap(
    (dayCount) => daysByDate.get(shiftDate(serviceDate, dayCount)) ?? [],
  );
  const scheduleIds = [...new Set(days.flatMap(({ scheduleId }) => scheduleId ?? []))];
  const queries = useQueries({
    queries: scheduleIds.map((scheduleId) => createTimetableQuery(services, stationId, scheduleId)),
    subscribed: useIsFocused(),
  });
  return days.flatMap((day) => {
    const entries = day.scheduleId && queries[scheduleIds.indexOf(day.scheduleId)]?.data;
    return entries ? { day, entries } : [];
  });
}

/** A station's upcoming trains, from its live board and its stored timetables. */
export function useStationDepartures(stationId: string) {
  const { utcOffsets, daysByDate } = useRailway();
  const serviceDate = useServiceDate();
  const query = useScreenQuery(createBoardQuery(useServices(), stationId));
  const timetables = useAdjacentTimetables(stationId, serviceDate);
  const age = useDataAge(query);
  const suspendedLineIds = useSuspendedLineIds();
  const nowMs = useNowMs();

  const isStale = age?.freshness === 'stale';
  const departures = listUpcomingDepartures(query.data?.value.departures ?? [], timetables, nowMs);
  const isTimetablePublished = Boolean(daysByDate.get(serviceDate)?.scheduleId);
  const hasTodaysTimetable = timetables.some(({ day }) => day.date === serviceDate);
  const hasCurrentBoard = age !== undefined && (!isStale || age.problem === 'feed');
  const context: DisplayContext = { nowMs, utcOffsets, isStale, suspendedLineIds };
  return {
    query,
    age,
    context,
    departures,
    isTimetablePublished,
    /** False while an empty list would only mean that nothing has been loaded. */
    isLoaded:
      hasCurrentBoard ||
      hasTodaysTimetable ||
      departures.some((departure) => departure.serviceDate <= serviceDate),
  };
}
