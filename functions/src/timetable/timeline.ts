import { shiftDate } from '@ekimae/contract/serviceTime';

/** A release applies from 02:00 on `startDate` until the next entry's `startDate`. */
export interface TimelineEntry {
  releaseId: string;
  startDate: string;
}

/** How many days after its service date a train can still be running. */
const MAX_OVERRUN_DAY_COUNT = 2;

/** `timeline` is ascending by `startDate`. Its first entry also applies to earlier dates. */
export function findEntryForDate<Entry extends { startDate: string }>(
  timeline: readonly Entry[],
  date: string,
): Entry | undefined {
  return timeline.findLast((entry) => entry.startDate <= date) ?? timeline[0];
}

/**
 * Adds `added` to `timeline`. It replaces every entry that would hide it, leaves later scheduled
 * entries alone, and drops those whose last trains have finished.
 */
export function addTimelineEntry(
  timeline: readonly TimelineEntry[],
  added: TimelineEntry,
  today: string,
): TimelineEntry[] {
  const effectiveDate = added.startDate > today ? added.startDate : today;
  const entries = [
    ...timeline.filter((entry) => entry.startDate < added.startDate),
    added,
    ...timeline.filter((entry) => entry.startDate > effectiveDate),
  ];
  const earliestRunningDate = shiftDate(today, -MAX_OVERRUN_DAY_COUNT);
  const firstIndex = entries.findLastIndex((entry) => entry.startDate <= earliestRunningDate);
  return entries.slice(Math.max(firstIndex, 0));
}
