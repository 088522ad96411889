import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';
import type { CommonZoomState } from 'react-native-zoom-toolkit';

const SETTLE_DELAY_MS = 100;

/**
 * The zoom state once it has stopped changing. `onGestureEnd` would miss the end of an animation
 * that a button starts.
 */
export function useSettledZoom() {
  const [settledState, setSettledState] = useState<CommonZoomState<number>>();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const restartTimer = useCallback((state: CommonZoomState<number>) => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      // The library reports its state again after every render, which must not cause another.
      () => setSettledState((previous) => replaceEqualDeep(previous, state)),
      SETTLE_DELAY_MS,
    );
  }, []);

  const handleUpdate = useCallback(
    (state: CommonZoomState<number>) => {
      'worklet';
      scheduleOnRN(restartTimer, state);
    },
    [restartTimer],
  );

  return { settledState, handleUpdate };
}
