import { z } from 'zod';

import { createPersistedStore } from '@/store/createPersistedStore';

export const useTrayStore = createPersistedStore({
  name: 'tray',
  version: 1,
  schema: z.object({
    /** Null until the rider first opens or closes the tray. */
    trayOpen: z.boolean().nullable(),
  }),
  initialState: { trayOpen: null },
});

export function setTrayOpen(trayOpen: boolean): void {
  useTrayStore.setState({ trayOpen });
}
