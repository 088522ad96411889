import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

import { readRows } from './readRows';

const KEY_PREFIX = 'state:';

interface WriteFailureHandlers {
  /** Frees storage before the one retry. */
  freeSpace(): Promise<void>;
  reportFailure(error: unknown): void;
}

let rows = new Map<string, string>();
let failureHandlers: WriteFailureHandlers | undefined;
const loadListeners: (() => void)[] = [];

/** Resolves with whether the row was written. */
async function writeRow(key: string): Promise<boolean> {
  // Reads `rows` at each attempt, so a retry never overwrites a later value.
  const writeCurrentValue = () => {
    const value = rows.get(key);
    return value === undefined ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value);
  };
  try {
    await writeCurrentValue().catch(async () => {
      await failureHandlers?.freeSpace();
      await writeCurrentValue();
    });
    return true;
  } catch (error) {
    failureHandlers?.reportFailure(error);
    return false;
  }
}

/**
 * The rider's own state in AsyncStorage, read once at launch so that stores hydrate synchronously.
 * Writes before the load are dropped: they would replace stored state with defaults.
 */
export const deviceStateStorage: StateStorage = {
  getItem: (name) => rows.get(KEY_PREFIX + name) ?? null,
  async setItem(name, value) {
    if (!failureHandlers) return false;
    rows.set(KEY_PREFIX + name, value);
    return writeRow(KEY_PREFIX + name);
  },
  async removeItem(name) {
    rows.delete(KEY_PREFIX + name);
    await writeRow(KEY_PREFIX + name);
  },
};

export function addDeviceStateListener(listener: () => void): void {
  loadListeners.push(listener);
}

export async function loadDeviceState(handlers: WriteFailureHandlers): Promise<void> {
  rows = await readRows(KEY_PREFIX);
  failureHandlers = handlers;
  loadListeners.forEach((listener) => listener());
}
