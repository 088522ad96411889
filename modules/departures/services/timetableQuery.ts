import { type TimetableEntry, timetableSchema } from '@ekimae/contract/timetable';

import { createCachedQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';
import type { Fetched } from '@/services/storage/ResponseCache';

import {
  type PackedTimetable,
  packedTimetableSchema,
  packTimetable,
  unpackTimetable,
} from './packedTimetable';

export function getTimetableKey(stationId: string, scheduleId: string) {
  return ['timetable', stationId, scheduleId] as const;
}

function selectEntries({ value }: Fetched<PackedTimetable>): TimetableEntry[] {
  return unpackTimetable(value);
}

/** One station's entries on one schedule. A schedule never changes, so it is fetched once. */
export function createTimetableQuery(services: Services, stationId: string, scheduleId: string) {
  const path = `/v1/stations/${encodeURIComponent(stationId)}/timetables/${encodeURIComponent(scheduleId)}`;
  const query = createCachedQuery(services, {
    queryKey: getTimetableKey(stationId, scheduleId),
    schema: packedTimetableSchema,
    fetchValue: async () => packTimetable((await services.api.get(path, timetableSchema)).entries),
    staleTimeMs: Infinity,
  });
  return { ...query, select: selectEntries };
}
