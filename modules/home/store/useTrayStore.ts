import { z } from 'zod';

import { createPersistedStore } from '@/store/createPersistedStore';

export const useTrayStore = createPersistedStore({
  name: 'tray',
  version: 1,
  schema: z.object({ trayOpen: z.boolean() }),
  initialState: { trayOpen: true },
});

export function setTrayOpen(trayOpen: boolean): void {
  useTrayStore.setState({ trayOpen });
}
