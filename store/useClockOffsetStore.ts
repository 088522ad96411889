import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

/** Smaller changes are network latency. */
const MIN_OFFSET_CHANGE_MS = 1_000;

/** The server's time minus the phone's. Stored, so that countdowns are right after an offline start. */
export const useClockOffsetStore = createPersistedStore({
  name: 'clockOffset',
  version: 1,
  schema: z.object({ offsetMs: z.number() }),
  initialState: { offsetMs: 0 },
});

export function recordClockOffset(offsetMs: number): void {
  const changeMs = Math.abs(offsetMs - useClockOffsetStore.getState().offsetMs);
  if (changeMs >= MIN_OFFSET_CHANGE_MS) useClockOffsetStore.setState({ offsetMs });
}
