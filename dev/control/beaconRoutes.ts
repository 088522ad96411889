import { Router } from 'express';

import type { ControlContext } from './ControlContext';

export function createBeaconRoutes(_context: ControlContext): Router {
  return Router();
}
