import { shiftDate } from '@ekimae/contract/serviceTime';
import type { CalendarDay } from '@ekimae/contract/timetable';
import { useMemo } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { ScrollContent } from '@/components/ScrollContent';
import { ListSkeleton } from '@/components/Skeleton';
import { useRailway, useRailwayQuery } from '@/modules/network/hooks/useRailway';
import { useServiceDate } from '@/modules/network/hooks/useServiceDate';
import { formatDate } from '@/utils/formatTime';

import { EndOfService } from './EndOfService';
import { TimetableList } from './TimetableList';
import { useDayTimetable } from '../hooks/useDayTimetable';
import {
  getDayOffsetMs,
  type LineDirection,
  listTrains,
  mergeTrains,
} from '../services/timetableRows';

interface DayTimetableViewProps extends LineDirection {
  stationId: string;
  day: CalendarDay | undefined;
  isSuspended: boolean;
  /** The way on from a date without trains. */
  otherDayAction?: { label: string; onPress(): void };
}

export function DayTimetableView({
  stationId,
  lineId,
  direction,
  day,
  isSuspended,
  otherDayAction,
}: DayTimetableViewProps) {
  const { daysByDate, utcOffsets } = useRailway();
  const railwayQuery = useRailwayQuery();
  const today = useServiceDate();
  const isToday = day?.date === today;
  const getAdjacentDay = (dayCount: number) =>
    isToday ? daysByDate.get(shiftDate(today, dayCount)) : undefined;
  const { query, timetable } = useDayTimetable(stationId, day);
  const previous = useDayTimetable(stationId, getAdjacentDay(-1)).timetable;
  const next = useDayTimetable(stationId, getAdjacentDay(1)).timetable;
  const trains = useMemo(() => {
    const adjacent = [previous, next].flatMap((other) => other ?? []);
    return timetable && mergeTrains(timetable, adjacent, { lineId, direction }, utcOffsets);
  }, [timetable, previous, next, lineId, direction, utcOffsets]);
  const nextDayTrains = useMemo(
    () => next && listTrains(next, { lineId, direction }, utcOffsets),
    [next, lineId, direction, utcOffsets],
  );

  if (!day?.scheduleId) {
    return (
      <ScrollContent>
        <EmptyState
          icon="calendar-outline"
          title="Timetable not available"
          message={`The railway hasn't published a timetable for ${formatDate(day?.date ?? today)}.`}
          action={{ label: 'Check again', onPress: railwayQuery.refetch }}
        />
      </ScrollContent>
    );
  }
  if (!trains) {
    return (
      <ScrollContent>
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={9} />} />
      </ScrollContent>
    );
  }
  const lastTrain = trains.at(-1);
  if (!lastTrain) {
    return (
      <ScrollContent>
        <EmptyState
          icon="moon-outline"
          title="No trains on this day"
          message={`No trains leave here in this direction on ${formatDate(day.date)}.`}
          action={otherDayAction}
        />
      </ScrollContent>
    );
  }

  const firstTrain = nextDayTrains?.find((train) => train.departureMs > lastTrain.departureMs);
  return (
    <TimetableList
      // A new list opens at the current time again.
      key={[lineId, direction, day.date, trains[0]?.departureMs].join()}
      trains={trains}
      dayOffsetMs={getDayOffsetMs(daysByDate.get(today) ?? day, day)}
      hasCountdowns={isToday && !isSuspended}
      footer={<EndOfService lastTrain={lastTrain} firstTrain={firstTrain} />}
    />
  );
}
