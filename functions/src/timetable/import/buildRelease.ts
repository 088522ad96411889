import { randomBytes } from 'node:crypto';

import type { ReleaseSummary } from '@ekimae/contract/releases';
import { formatInstant } from '@ekimae/contract/serviceTime';

import { openFeed } from '../../gtfs/Feed';
import { createFeedError } from '../../gtfs/feedError';
import { readServices, type Service } from '../../gtfs/services';
import {
  readAgency,
  readFeedInfo,
  readFrequencies,
  readRoutes,
  readStops,
} from '../../gtfs/tables';
import { getServiceDateInZone } from '../../gtfs/timeZone';
import { readStopNameTranslations } from '../../gtfs/translations';
import type { ReleaseData, ReleaseSettings } from '../releaseData';
import { buildCalendar } from './calendar';
import { isAlightAlertEnabled, type LinePlan, planLines, toLines, toStations } from './lines';
import { type NetworkFile, parseNetworkFile } from './networkFile';
import { findNetworkFileProblems } from './networkFileChecks';
import { buildPatterns } from './patterns';
import { type FeedTrip, isRailRoute, readRailTrips, warnOfTrips } from './railTrips';
import { applyStationSettings, buildStations, listServedStops } from './stations';
import { createTripClassifier, listTrainTypes } from './trainTypes';
import { buildTripTable } from './tripTable';
import { getStartDate } from '../../gtfs/dateRange';

export interface ReleaseInput {
  zip: Buffer;
  networkYaml?: string;
  nowMs: number;
  previousStationIds?: ReadonlySet<string>;
}

export interface BuiltRelease {
  data: ReleaseData;
  summary: ReleaseSummary;
  warnings: string[];
}

/** Validates a feed and turns it into a release, in memory. */
export async function buildRelease(input: ReleaseInput): Promise<BuiltRelease> {
  const { zip, networkYaml, nowMs, previousStationIds = new Set() } = input;
  const { value: file, rejectProblems } = parseNetworkFile(networkYaml);
  const warnings: string[] = [];
  const tables = await readTables(zip, warnings);
  const { agency, info, routes, stops, frequencies, getTranslations } = tables;
  const countDailyRuns = (trip: FeedTrip) => frequencies.get(trip.id)?.length ?? 1;

  const tripCountsByService = new Map<Service, number>();
  for (const trip of tables.trips) {
    const tripCount = tripCountsByService.get(trip.service) ?? 0;
    tripCountsByService.set(trip.service, tripCount + countDailyRuns(trip));
  }
  const today = getServiceDateInZone(nowMs, agency.timeZone);
  const { holidays } = file;
  const { calendar, serviceUsage } = buildCalendar(
    tripCountsByService,
    { today, holidays },
    warnings,
  );
  const countRuns = (trip: FeedTrip) =>
    countDailyRuns(trip) * serviceUsage.get(trip.service)!.dayCount;
  const trips = tables.trips.filter((trip) => countRuns(trip) > 0);
  if (trips.length === 0) throw createFeedError('No rail trip runs on any date.');
  warnOfTrips(
    warnings,
    tables.trips.filter((trip) => countRuns(trip) === 0).map(({ id }) => id),
    `left out for running on no date from ${calendar.firstDate} to ${calendar.lastDate}`,
  );

  const servedStops = listServedStops(trips);
  const stationsByStop = buildStations({ stops, servedStops, getTranslations, previousStationIds });
  applyStationSettings(stationsByStop.values(), file.stations);
  const plans = planLines(file, routes, buildPatterns(trips, stationsByStop, countRuns));
  rejectProblems([...findNetworkFileProblems(file, { routes, plans })]);

  const classifyTrip = createTripClassifier(file);
  const data: ReleaseData = {
    network: {
      releaseId: createReleaseId(nowMs),
      name: file.name ?? agency.name,
      timeZone: agency.timeZone,
      publisher: info?.publisher || agency.name,
      outingsUrl: file.outingsUrl ?? null,
      stations: toStations(plans),
      lines: toLines(plans),
      trainTypes: listTrainTypes(file),
    },
    settings: toSettings(file, plans),
    calendar,
    ...buildTripTable({ plans, stationsByStop, frequencies, serviceUsage, classifyTrip }),
  };
  const { network } = data;
  const summary: ReleaseSummary = {
    id: network.releaseId,
    name: network.name,
    timeZone: network.timeZone,
    feedVersion: info?.version ?? null,
    importedAt: formatInstant(nowMs),
    startDate: getStartDate(calendar, info),
    endDate: calendar.lastDate,
    hasNetworkFile: networkYaml !== undefined,
    stationCount: network.stations.length,
    lineCount: network.lines.length,
    tripCount: data.trips.length,
  };
  return { data, summary, warnings: [...warnings, ...listUnusedSettings(file, data)] };
}

async function readTables(zip: Buffer, warnings: string[]) {
  const feed = await openFeed(zip);
  const tables = {
    agency: await readAgency(feed),
    info: await readFeedInfo(feed),
    routes: await readRoutes(feed),
    stops: await readStops(feed),
    services: await readServices(feed),
    frequencies: await readFrequencies(feed),
    getTranslations: await readStopNameTranslations(feed),
  };
  const routes = [...tables.routes.values()];
  if (!routes.some(isRailRoute)) {
    const routeTypes = [...new Set(routes.map((route) => route.type))].join(', ') || 'none';
    throw createFeedError(
      `routes.txt has no rail route. Its route_type values are: ${routeTypes}.`,
    );
  }
  const trips = await readRailTrips(feed, tables, warnings);
  if (trips.length === 0) throw createFeedError('stop_times.txt has no times for any rail trip.');
  return { ...tables, trips };
}

function createReleaseId(nowMs: number): string {
  const date = formatInstant(nowMs).slice(0, 10).replaceAll('-', '');
  return `${date}-${randomBytes(4).toString('hex')}`;
}

function toSettings(file: NetworkFile, plans: readonly LinePlan[]): ReleaseSettings {
  return {
    certificateTimeBands: file.certificates.timeBands,
    certificateIssueDeadlineMin: file.certificates.issueDeadlineMin,
    alightAlertLines: plans
      .map((plan) => plan.settings)
      .filter(isAlightAlertEnabled)
      .map((line) => ({ lineId: line.id, trainTypes: line.alightAlertTrainTypes ?? null })),
    holidays: file.holidays,
  };
}

function listUnusedSettings(file: NetworkFile, { network, trips }: ReleaseData): string[] {
  const lineIds = new Set(network.lines.map(({ id }) => id));
  const usedTypeNames = new Set(trips.map((trip) => trip.trainType));
  return [
    ...file.lines
      .filter(({ id }) => !lineIds.has(id))
      .map(({ id }) => `Line "${id}" has no trips and is left out.`),
    ...network.trainTypes
      .filter(({ name }) => !usedTypeNames.has(name))
      .map(({ name }) => `Train type "${name}" matches no trip.`),
  ];
}
