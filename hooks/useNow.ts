import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { useServices } from './useServices';

const TICK_INTERVAL_MS = 1_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
    appStateSubscription = AppState.addEventListener('change', notifyListeners);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    appStateSubscription?.remove();
  };
}

/** Derives a primitive from the server's time each second, and re-renders only when it changes. */
export function useTimeSelector<Value extends string | number | boolean | null | undefined>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNowMs()));
}

/**
 * The server's time, rounded up to `resolutionMs` so that a countdown never overstates. Call it in
 * the smallest component that shows time.
 */
export function useNowMs(resolutionMs = 5_000): number {
  return useTimeSelector((nowMs) => Math.ceil(nowMs / resolutionMs) * resolutionMs);
}
