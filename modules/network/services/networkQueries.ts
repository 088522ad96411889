import { networkSchema } from '@ekimae/contract/network';
import { calendarSchema } from '@ekimae/contract/timetable';
import { millisecondsInHour } from 'date-fns/constants';

import { createCachedQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';

export const RAILWAY_KEY = ['railway'] as const;
export const NETWORK_KEY = [...RAILWAY_KEY, 'network'] as const;
export const CALENDAR_KEY = [...RAILWAY_KEY, 'calendar'] as const;

export function createNetworkQuery(services: Services) {
  return createCachedQuery(services, {
    queryKey: NETWORK_KEY,
    schema: networkSchema,
    fetchValue: () => services.api.get('/v1/network', networkSchema),
    staleTimeMs: millisecondsInHour,
  });
}

export function createCalendarQuery(services: Services) {
  return createCachedQuery(services, {
    queryKey: CALENDAR_KEY,
    schema: calendarSchema,
    fetchValue: () => services.api.get('/v1/calendar', calendarSchema),
    staleTimeMs: millisecondsInHour,
  });
}
