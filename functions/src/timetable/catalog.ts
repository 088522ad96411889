import type { ReleaseList, ReleaseState, ReleaseSummary } from '@ekimae/contract/releases';
import { countDaysBetween, shiftDate } from '@ekimae/contract/serviceTime';

import { RELEASE_FORMAT_VERSION } from './releaseData';
import { addTimelineEntry, findEntryForDate, type TimelineEntry } from './timeline';
import { getServiceDateInZone } from '../gtfs/timeZone';
import { HttpError } from '../http/HttpError';

/** Kept in addition to the releases on the timeline and those that have just left it. */
const MAX_OLDER_RELEASE_COUNT = 3;
const MAX_SCHEDULED_RELEASE_COUNT = 3;
const EXPIRY_WARNING_DAY_COUNT = 14;

export interface StoredRelease {
  summary: ReleaseSummary;
  chunkCount: number;
}

/** The one document that says which releases exist and when each applies. */
export interface Catalog {
  version: number;
  /** Newest first. */
  releases: StoredRelease[];
  timeline: TimelineEntry[];
}

export const EMPTY_CATALOG: Catalog = {
  version: RELEASE_FORMAT_VERSION,
  releases: [],
  timeline: [],
};

export function getStoredRelease(catalog: Catalog, releaseId: string): StoredRelease {
  const release = catalog.releases.find(({ summary }) => summary.id === releaseId);
  if (release) return release;
  throw new HttpError(404, 'release_not_found', `Release "${releaseId}" does not exist.`);
}

export function addRelease(catalog: Catalog, release: StoredRelease, nowMs: number): Catalog {
  const releases = [release, ...catalog.releases];
  const activated = activateRelease({ ...catalog, releases }, release.summary.id, nowMs);
  // The release that this one replaces is the one that staff would go back to, however old it is.
  const retainedIds = [...activated.timeline, ...catalog.timeline].map((entry) => entry.releaseId);
  const removed = releases
    .filter(({ summary }) => !retainedIds.includes(summary.id))
    .slice(MAX_OLDER_RELEASE_COUNT);
  return { ...activated, releases: releases.filter((stored) => !removed.includes(stored)) };
}

/** Makes a release active, or schedules it if it starts in the future. */
export function activateRelease(catalog: Catalog, releaseId: string, nowMs: number): Catalog {
  const { startDate, timeZone } = getStoredRelease(catalog, releaseId).summary;
  const today = getServiceDateInZone(nowMs, timeZone);
  const timeline = addTimelineEntry(catalog.timeline, { releaseId, startDate }, today);
  if (timeline.filter((entry) => entry.startDate > today).length > MAX_SCHEDULED_RELEASE_COUNT) {
    const message = `${MAX_SCHEDULED_RELEASE_COUNT} releases are already scheduled, which is the limit. Cancel one first.`;
    throw new HttpError(409, 'too_many_scheduled_releases', message);
  }
  return { ...catalog, timeline };
}

export function cancelRelease(catalog: Catalog, releaseId: string, nowMs: number): Catalog {
  const state = getReleaseState(catalog, getStoredRelease(catalog, releaseId).summary, nowMs);
  if (state !== 'scheduled') {
    const message = `Release "${releaseId}" is ${state}; only a scheduled release can be cancelled.`;
    throw new HttpError(409, 'release_not_scheduled', message);
  }
  const timeline = catalog.timeline.filter((entry) => entry.releaseId !== releaseId);
  return { ...catalog, timeline };
}

export function getReleaseState(
  { timeline }: Catalog,
  { id, startDate, timeZone }: ReleaseSummary,
  nowMs: number,
): ReleaseState {
  const today = getServiceDateInZone(nowMs, timeZone);
  if (!timeline.some((entry) => entry.releaseId === id)) return 'inactive';
  if (startDate > today) return 'scheduled';
  return findEntryForDate(timeline, today)?.releaseId === id ? 'active' : 'inactive';
}

export function describeCatalog(catalog: Catalog, nowMs: number): ReleaseList {
  const releases = catalog.releases.map(({ summary }) => ({
    ...summary,
    state: getReleaseState(catalog, summary, nowMs),
  }));
  const upcoming = releases
    .filter(({ state }) => state !== 'inactive')
    .sort((left, right) => left.startDate.localeCompare(right.startDate));
  return { releases, warnings: listCoverageWarnings(upcoming, nowMs) };
}

/** `upcoming` is the active release and the scheduled ones, ascending by start date. */
function listCoverageWarnings(upcoming: ReleaseSummary[], nowMs: number): string[] {
  const last = upcoming.at(-1);
  if (!last) return [];
  const today = getServiceDateInZone(nowMs, last.timeZone);
  const warnings = upcoming.flatMap(({ startDate }, index) => {
    const previous = upcoming[index - 1];
    const firstUncoveredDate = previous ? shiftDate(previous.endDate, 1) : today;
    if (firstUncoveredDate >= startDate) return [];
    return `No timetable covers ${firstUncoveredDate} to ${shiftDate(startDate, -1)}.`;
  });
  if (countDaysBetween(today, last.endDate) <= EXPIRY_WARNING_DAY_COUNT) {
    const verb = last.endDate < today ? 'ran' : 'runs';
    warnings.push(`The timetable ${verb} out on ${last.endDate}. Import a feed with later dates.`);
  }
  return warnings;
}
