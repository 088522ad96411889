import type { Express } from 'express';

import { createAlertRoutes } from './alerts/routes';
import type { Backend } from './backend';
import { createBusRoutes } from './buses/routes';
import { createCertificateRoutes } from './certificates/routes';
import { createContentRoutes } from './content/routes';
import { createEventRoutes } from './events/routes';
import { requireOperator } from './http/authentication';
import { createApi } from './http/createApi';
import { createMemberRoutes } from './members/routes';
import { createPushRoutes } from './push/routes';
import { createRealtimeRoutes } from './realtime/routes';
import { createStationRoutes } from './stations/routes';
import { createStatusRoutes } from './status/routes';
import { createTimetableRoutes } from './timetable/routes';

const MAX_RIDER_BODY_BYTES = 16 * 1024;
const MAX_OPERATOR_BODY_BYTES = 30 * 1024 * 1024;

const ROUTE_FACTORIES = [
  createRealtimeRoutes,
  createStatusRoutes,
  createTimetableRoutes,
  createStationRoutes,
  createBusRoutes,
  createCertificateRoutes,
  createContentRoutes,
  createPushRoutes,
  createAlertRoutes,
  createMemberRoutes,
  createEventRoutes,
];

export function createApis(backend: Backend): { riderApi: Express; operatorApi: Express } {
  const routes = ROUTE_FACTORIES.map((createRoutes) => createRoutes(backend));
  return {
    riderApi: createApi(backend, {
      maxBodyBytes: MAX_RIDER_BODY_BYTES,
      handlers: routes.flatMap(({ rider }) => rider ?? []),
    }),
    operatorApi: createApi(backend, {
      maxBodyBytes: MAX_OPERATOR_BODY_BYTES,
      authorize: requireOperator(backend.auth),
      handlers: routes.flatMap(({ operator }) => operator ?? []),
    }),
  };
}
