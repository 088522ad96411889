import type { BusDeparture, BusStop } from '@ekimae/contract/bus';
import { getCivilDate, shiftDate } from '@ekimae/contract/serviceTime';
import type { UtcOffset } from '@ekimae/contract/timetable';

import {
  type Countdown,
  describeCountdown,
  toCountdown,
} from '@/modules/departures/services/departureDisplay';
import { formatDate, getMinutesUntil } from '@/utils/formatTime';

const WALKING_METRES_PER_MINUTE = 80;
/** A bus just after midnight keeps its countdown. */
const MIN_DAY_LABEL_WAIT_MIN = 180;

export interface BusWait {
  countdown: Countdown;
  /** In place of the countdown, for a bus on a later date that is hours away. */
  day: string | null;
}

export function getBusWait(
  { departsAt }: BusDeparture,
  nowMs: number,
  utcOffsets: readonly UtcOffset[],
): BusWait {
  const departsAtMs = Date.parse(departsAt);
  const minuteCount = getMinutesUntil(departsAtMs, nowMs);
  const date = getCivilDate(departsAtMs, utcOffsets);
  const today = getCivilDate(nowMs, utcOffsets);
  if (date === today || minuteCount < MIN_DAY_LABEL_WAIT_MIN) {
    return { countdown: toCountdown(minuteCount), day: null };
  }
  const day = date === shiftDate(today, 1) ? 'Tomorrow' : formatDate(date, 'EEE d');
  return { countdown: { kind: 'hidden' }, day };
}

/** One sentence for a screen reader. */
export function describeBus({ route, destination, time }: BusDeparture, wait: BusWait): string {
  const bus = route ? `bus ${route}` : 'bus';
  return `${time} ${bus} to ${destination}, ${wait.day ?? describeCountdown(wait.countdown)}`;
}

export function formatStopName({ name, bay }: BusStop): string {
  return bay === null ? name : `${name} · Bay ${bay}`;
}

/** Such as `About 240 m · 3 min walk`. */
export function describeWalk({ walkMetres, isWalkEstimated }: BusStop): string {
  const minuteCount = Math.max(1, Math.ceil(walkMetres / WALKING_METRES_PER_MINUTE));
  return `${isWalkEstimated ? 'About ' : ''}${walkMetres} m · ${minuteCount} min walk`;
}

/** Nearby stops are lettered, so that they are not mistaken for bay numbers. */
export function getStopLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}
