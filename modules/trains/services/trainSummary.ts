import type { Trip } from '@ekimae/contract/live';
import { formatClockTime } from '@ekimae/contract/serviceTime';
import { minutesInHour } from 'date-fns/constants';

import type { Railway } from '@/modules/network/services/railway';
import { getMinutesUntil } from '@/utils/formatTime';

import { describeLocation, getStationName } from './describeLocation';
import type { TimelineStop } from './stopProgress';

/** Where the train is, in one sentence. Without a reported position it claims none. */
export function describeProgress(railway: Railway, trip: Trip, stops: readonly TimelineStop[]) {
  const [first] = stops;
  if (trip.state === 'cancelled') return 'This train is cancelled';
  if (trip.position) return describeLocation(railway, trip.position);
  if (stops.every(({ phase }) => phase === 'passed')) return 'This journey has ended';
  if (!first || first.phase === 'passed') return 'No live position for this train';
  const time = formatClockTime(first.expectedMs, railway.utcOffsets);
  return `Starts from ${getStationName(railway, first.stop.stationId)} at ${time}`;
}

/** What the train does at the rider's stop, such as `Leaves Shiomi at 14:10`. */
export function describeRiderStop(railway: Railway, item: TimelineStop, isLastStop: boolean) {
  const name = getStationName(railway, item.stop.stationId);
  const time = formatClockTime(item.expectedMs, railway.utcOffsets);
  if (item.isCancelled) return `Won't stop at ${name}`;
  if (item.phase === 'passed') return `${isLastStop ? 'Reached' : 'Left'} ${name} at ${time}`;
  return `${isLastStop ? 'Reaches' : 'Leaves'} ${name} at ${time}`;
}

/** Null when the train has passed the stop, will not call there, or is an hour or more away. */
export function getCountdownMin(item: TimelineStop, nowMs: number): number | null {
  if (item.isCancelled || item.phase === 'passed') return null;
  const minuteCount = Math.max(0, getMinutesUntil(item.expectedMs, nowMs));
  return minuteCount < minutesInHour ? minuteCount : null;
}
