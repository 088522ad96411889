import type { Router } from 'express';

/** A feature's routes. Paths are complete, starting with `/v1`. */
export interface FeatureRoutes {
  rider?: Router;
  /** Reached only with the operator role. */
  operator?: Router;
}
