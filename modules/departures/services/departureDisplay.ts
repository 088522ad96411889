import type { Departure } from '@ekimae/contract/live';
import { formatClockTime, getServiceDate } from '@ekimae/contract/serviceTime';
import type { UtcOffset } from '@ekimae/contract/timetable';
import { millisecondsInHour, minutesInHour } from 'date-fns/constants';

import { formatCount } from '@/utils/formatCount';
import { getMinutesUntil } from '@/utils/formatTime';

const ROWS_PER_SECTION = 3;
const MAX_COUNTDOWN_MIN = 99;
/** The small hours after the 02:00 rollover still count as the end of the previous day's service. */
const OVERNIGHT_DURATION_MS = 3 * millisecondsInHour;
const MIN_OVERNIGHT_WAIT_MIN = 30;

export type Countdown =
  | { kind: 'due' | 'cancelled' | 'suspended' | 'hidden' }
  | { kind: 'minutes' | 'hours'; count: number };

export interface DepartureDisplay {
  departure: Departure;
  /** The time to show, which includes any delay. */
  time: string;
  /** The scheduled time of a late train, to strike through. */
  replacedTime: string | null;
  countdown: Countdown;
  /** Marks a timetable row among live ones. */
  isMarkedScheduled: boolean;
  /** The first train of its section that runs. */
  isNext: boolean;
}

export interface SectionDisplay {
  rows: DepartureDisplay[];
  /** `stale`: the rows hold estimates from data over 5 minutes old. */
  source: 'live' | 'scheduled' | 'stale';
  /** Set between the last train of a day and the first of the next. */
  firstTrainTime: string | null;
}

export interface DisplayContext {
  nowMs: number;
  utcOffsets: readonly UtcOffset[];
  isStale: boolean;
  suspendedLineIds: readonly string[];
}

const isRunning = ({ state }: Departure) => state !== 'cancelled';
const hasEstimate = ({ state, delayMin }: Departure) => state === 'live' || delayMin > 0;

function getCountdown(
  departure: Departure,
  source: SectionDisplay['source'],
  context: DisplayContext,
): Countdown {
  if (!isRunning(departure)) return { kind: 'cancelled' };
  if (context.suspendedLineIds.includes(departure.lineId)) return { kind: 'suspended' };
  // All of a section or none of it: a countdown on a later row only would draw the eye to it.
  if (source === 'stale') return { kind: 'hidden' };
  return toCountdown(getMinutesUntil(Date.parse(departure.expectedAt), context.nowMs));
}

export function toCountdown(minuteCount: number): Countdown {
  if (minuteCount < 1) return { kind: 'due' };
  if (minuteCount <= MAX_COUNTDOWN_MIN) return { kind: 'minutes', count: minuteCount };
  return { kind: 'hours', count: Math.floor(minuteCount / minutesInHour) };
}

/** Three rows, and more only if that is needed to reach a train that runs. */
function selectRows(departures: readonly Departure[]): Departure[] {
  const rows = departures.slice(0, ROWS_PER_SECTION);
  const next = departures.find(isRunning);
  return next && !rows.includes(next) ? [...rows, next] : rows;
}

function hasServiceEnded(next: Departure, { nowMs, utcOffsets }: DisplayContext): boolean {
  return (
    next.serviceDate > getServiceDate(nowMs - OVERNIGHT_DURATION_MS, utcOffsets) &&
    getMinutesUntil(Date.parse(next.expectedAt), nowMs) >= MIN_OVERNIGHT_WAIT_MIN
  );
}

/** Decides what one direction's or platform's upcoming departures look like, for every screen. */
export function getSectionDisplay(
  departures: readonly Departure[],
  context: DisplayContext,
): SectionDisplay {
  const selected = selectRows(departures);
  const next = selected.find(isRunning);
  const estimateSource = context.isStale ? 'stale' : 'live';
  const source = selected.some(hasEstimate) ? estimateSource : 'scheduled';
  const rows = selected.map((departure) => {
    const isLate = isRunning(departure) && departure.delayMin > 0;
    return {
      departure,
      time: formatClockTime(Date.parse(departure.expectedAt), context.utcOffsets),
      replacedTime: isLate ? departure.time : null,
      countdown: getCountdown(departure, source, context),
      isMarkedScheduled: source !== 'scheduled' && isRunning(departure) && !hasEstimate(departure),
      isNext: departure === next,
    };
  });
  const firstTrain = rows.find(
    ({ isNext, departure }) => isNext && hasServiceEnded(departure, context),
  );
  return { rows, source, firstTrainTime: firstTrain?.time ?? null };
}

export function describeCountdown(countdown: Countdown): string | null {
  switch (countdown.kind) {
    case 'minutes':
      return `in ${formatCount(countdown.count, 'minute')}`;
    case 'hours':
      return `in ${formatCount(countdown.count, 'hour')}`;
    case 'due':
      return 'due now';
    case 'suspended':
      return 'line suspended';
    case 'cancelled':
      return 'cancelled';
    case 'hidden':
      return null;
  }
}

/** One sentence for a screen reader. */
export function describeDeparture({
  departure,
  time,
  replacedTime,
  countdown,
  isMarkedScheduled,
}: DepartureDisplay): string {
  return [
    `${time} ${departure.trainType ?? 'train'} to ${departure.destination}`,
    describeCountdown(countdown),
    replacedTime && `${formatCount(departure.delayMin, 'minute')} late`,
    isMarkedScheduled && 'scheduled',
    departure.isLastTrain && 'last train',
    departure.platform && `platform ${departure.platform}`,
  ]
    .filter(Boolean)
    .join(', ');
}
