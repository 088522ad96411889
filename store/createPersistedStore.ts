import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { addDeviceStateListener, deviceStateStorage } from '@/services/storage/deviceState';

interface PersistedStoreOptions<State> {
  /** The storage key. Never rename it. */
  name: string;
  /** The stored format's version. Raise it together with `migrate`. */
  version: number;
  /** Validates stored state. Give a field `.catch()` so that one bad value does not reset the rest. */
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
}

/**
 * A zustand store of plain data, kept on the device. It is hydrated before the first render.
 * `setState` resolves with whether the state reached storage.
 */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
  migrate = (storedState) => storedState,
}: PersistedStoreOptions<State>) {
  const useStore = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name,
      version,
      migrate,
      storage: createJSONStorage(() => deviceStateStorage),
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );
  addDeviceStateListener(() => void useStore.persist.rehydrate());
  return useStore;
}
