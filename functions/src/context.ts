import type { Clock } from '@ekimae/contract/clock';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { BackendConfig } from './config';

/** Pass an error as `details` itself: Cloud Functions logs one inside an object as `{}`. */
export interface Logger {
  info(message: string, details?: unknown): void;
  warn(message: string, details?: unknown): void;
  error(message: string, details?: unknown): void;
}

/** Everything that the backend takes from its host. */
export interface BackendContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  config: BackendConfig;
  logger: Logger;
}
