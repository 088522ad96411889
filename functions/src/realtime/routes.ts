import { Router } from 'express';

import type { Backend } from '../backend';
import type { FeatureRoutes } from '../http/FeatureRoutes';

export function createRealtimeRoutes(_backend: Backend): FeatureRoutes {
  return { rider: Router(), operator: Router() };
}
