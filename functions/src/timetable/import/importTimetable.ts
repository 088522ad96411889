import { groupBy } from '@ekimae/contract/collections';
import type { ImportReport } from '@ekimae/contract/releases';

import type { Backend } from '../../backend';
import { getServiceDateInZone } from '../../gtfs/timeZone';
import { HttpError } from '../../http/HttpError';
import { addRelease, type Catalog, describeCatalog, getReleaseState } from '../catalog';
import type { ReleaseData } from '../releaseData';
import { buildRelease } from './buildRelease';

interface ImportOptions {
  networkYaml?: string;
  dryRun?: boolean;
  allowExpired?: boolean;
}

export async function importTimetable(
  { releases, clock }: Pick<Backend, 'releases' | 'clock'>,
  zip: Buffer,
  { networkYaml, dryRun = false, allowExpired = false }: ImportOptions = {},
): Promise<ImportReport> {
  const nowMs = clock.getNowMs();
  const previous = (await releases.findActive())?.release.data;
  const previousStationIds = new Set(previous?.network.stations.map(({ id }) => id));
  const built = await buildRelease({ zip, networkYaml, nowMs, previousStationIds });
  const { data, summary } = built;
  if (!allowExpired && summary.endDate < getServiceDateInZone(nowMs, summary.timeZone)) {
    const message = `The feed expired on ${summary.endDate}. Add --allow-expired to import it anyway.`;
    throw new HttpError(422, 'feed_expired', message);
  }

  const catalog = dryRun
    ? addRelease(await releases.readCatalog(), { summary, chunkCount: 0 }, nowMs)
    : await releases.add(data, summary);
  return {
    release: summary,
    state: getReleaseState(catalog, summary, nowMs),
    dryRun,
    ...compareReleases(previous, data),
    warnings: [
      ...built.warnings,
      ...listReplacementWarnings(catalog, previous, summary, nowMs),
      ...describeCatalog(catalog, nowMs).warnings,
    ],
  };
}

function compareReleases(previous: ReleaseData | undefined, current: ReleaseData) {
  const [tripsByLineId, previousTripsByLineId] = [current, previous].map(
    (release) => release && groupBy(release.trips, (trip) => trip.lineId),
  );
  const removedLines = previous ? subtractById(previous.network.lines, current.network.lines) : [];
  const previousStations = previous?.network.stations ?? current.network.stations;
  return {
    addedStations: subtractById(current.network.stations, previousStations),
    removedStations: subtractById(previousStations, current.network.stations),
    lines: [...current.network.lines, ...removedLines].map(({ id, name }) => ({
      id,
      name,
      tripCount: tripsByLineId?.get(id)?.length ?? 0,
      previousTripCount: previous ? (previousTripsByLineId?.get(id)?.length ?? 0) : null,
    })),
  };
}

function subtractById(items: { id: string; name: string }[], excluded: { id: string }[]) {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return items.filter(({ id }) => !excludedIds.has(id)).map(({ id, name }) => ({ id, name }));
}

function listReplacementWarnings(
  catalog: Catalog,
  previous: ReleaseData | undefined,
  summary: ImportReport['release'],
  nowMs: number,
): string[] {
  const { releases } = describeCatalog(catalog, nowMs);
  const warnings = releases
    .filter(({ state, startDate }) => state === 'scheduled' && startDate > summary.startDate)
    .map(({ id, startDate }) => `Release ${id} is scheduled to replace this one on ${startDate}.`);
  const previousSummary = releases.find(({ id }) => id === previous?.network.releaseId);
  if (previousSummary?.hasNetworkFile && !summary.hasNetworkFile) {
    warnings.push('The previous release had a network file, and its settings do not carry over.');
  }
  return warnings;
}
