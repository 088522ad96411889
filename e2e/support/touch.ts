import { setTimeout as sleep } from 'node:timers/promises';

import type { CDPSession, Locator } from 'playwright-core';

const STEP_COUNT = 12;
const STEP_INTERVAL_MS = 16;

export interface DragOptions {
  deltaX?: number;
  deltaY?: number;
  /** How long the finger rests before it moves, for gestures that start with a long press. */
  holdMs?: number;
  /** Where the finger lands, in points from the screen's left. By default, the element's centre. */
  startX?: number;
}

/** Gesture handlers lose mouse drags in Chromium, so this sends touch events. */
export async function dragByTouch(
  session: CDPSession,
  locator: Locator,
  { deltaX = 0, deltaY = 0, holdMs = 0, startX }: DragOptions,
): Promise<void> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`Cannot drag ${locator}: it is not visible.`);
  const originX = startX ?? box.x + box.width / 2;
  const originY = box.y + box.height / 2;
  const startedAtMs = Date.now();

  // Explicit timestamps make the gesture's velocity independent of how busy the machine is.
  async function sendTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', step: number) {
    const progress = step / STEP_COUNT;
    const point = { x: originX + deltaX * progress, y: originY + deltaY * progress };
    const elapsedMs = step === 0 ? 0 : holdMs + step * STEP_INTERVAL_MS;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [point],
      timestamp: (startedAtMs + elapsedMs) / 1000,
    });
  }

  await sendTouch('touchStart', 0);
  await sleep(holdMs);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await sleep(STEP_INTERVAL_MS);
    await sendTouch('touchMove', step);
  }
  await sendTouch('touchEnd', STEP_COUNT);
}
