import type { ServiceState } from '@ekimae/contract/status';

export interface ControlLine {
  id: string;
  name: string;
  /** Null until a status is published. */
  state: ServiceState | null;
}

/** The response to `GET /state` and to every command. */
export interface ControlState {
  /** The backend's time. */
  nowMs: number;
  timeZone: string;
  lines: ControlLine[];
  /** Null when the loaded feed is not the sample network. */
  areSampleEventsEnabled: boolean | null;
  lastEmailCode: string | null;
}
