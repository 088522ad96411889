import type { Backend } from '@/functions/src/backend';

import type { MailSink } from '../backend/mailSink';
import type { SampleTarget } from '../sample/SampleTarget';
import type { TrainSimulator } from '../simulator/TrainSimulator';

export interface ControlContext {
  target: SampleTarget;
  /** Reads the Firestore project that the APIs serve. */
  backend: Backend;
  simulator: TrainSimulator;
  mailSink: MailSink;
  isSampleNetwork: boolean;
  advanceClock(durationMs: number): void;
  /** Resolves once every instance of the APIs has reloaded what was published before the call. */
  waitUntilVisible(): Promise<void>;
}
