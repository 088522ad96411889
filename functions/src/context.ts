import type { Clock } from '@ekimae/contract/clock';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { BackendConfig } from './config';

export interface Logger {
  info(message: string, details?: object): void;
  warn(message: string, details?: object): void;
  error(message: string, details?: object): void;
}

/** Everything that the backend takes from its host. */
export interface BackendContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  config: BackendConfig;
  logger: Logger;
}
