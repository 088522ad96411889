import type { CalendarDay } from '@ekimae/contract/timetable';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { createTimetableQuery } from '@/modules/departures/services/timetableQuery';
import type { DayTimetable } from '@/modules/departures/services/upcomingDepartures';
import { useRailwayQuery } from '@/modules/network/hooks/useRailway';
import { getErrorCode } from '@/services/api/ApiError';

/** A station's timetable on `day`. A day without a schedule makes no request. */
export function useDayTimetable(stationId: string, day: CalendarDay | undefined) {
  const scheduleId = day?.scheduleId ?? '';
  const query = useScreenQuery({
    ...createTimetableQuery(useServices(), stationId, scheduleId),
    enabled: scheduleId !== '',
  });
  const { refetch: refetchRailway } = useRailwayQuery();
  const isReplaced = getErrorCode(query.error) === 'unknown_schedule';
  const refreshCalendar = useEffectEvent(refetchRailway);

  // A stored calendar can name a schedule that a newer release has replaced.
  useEffect(() => {
    if (isReplaced) void refreshCalendar();
  }, [isReplaced]);

  const entries = query.data;
  const timetable = useMemo(
    (): DayTimetable | undefined => day && entries && { day, entries },
    [day, entries],
  );
  return { query, timetable };
}
