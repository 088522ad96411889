import type { BusImportReport } from '@ekimae/contract/bus';
import { sumBy } from '@ekimae/contract/collections';
import { countDaysBetween } from '@ekimae/contract/serviceTime';

import type { Backend } from '../backend';
import type { BusTimetable } from './busTimetable';
import { readBusTimetable } from './readBusTimetable';
import { listStationStops, listUnmatchedSettings, selectShownStops } from './stationStops';
import { HttpError } from '../http/HttpError';
import { stationSection } from '../stations/contentSections';
import { findEntryForDate } from '../timetable/timeline';

const EXPIRY_WARNING_DAY_COUNT = 14;

export async function importBuses(
  backend: Backend,
  zip: Buffer,
  { dryRun, allowExpired }: { dryRun: boolean; allowExpired: boolean },
): Promise<BusImportReport> {
  const { network, serviceDate: today } = await backend.releases.getActive();
  const timetable = await readBusTimetable(zip, network.stations, today);
  const { publisher, startDate, endDate, stops } = timetable;
  if (endDate < today && !allowExpired) {
    const message = `The bus feed ended on ${endDate}. To import it anyway, pass --allow-expired.`;
    throw new HttpError(422, 'feed_expired', message);
  }
  const settingsByStationId = await backend.content.getItems(stationSection);
  const previous = await backend.buses.getTimetables();
  const current = findEntryForDate(previous, today);
  const isScheduled = current !== undefined && current.startDate <= today && startDate > today;
  await backend.buses.replace(isScheduled ? [current, timetable] : [timetable], {
    isDryRun: dryRun,
  });

  const stationsWithoutStops = network.stations.filter((station) => {
    const settings = settingsByStationId.get(station.id);
    const shown = selectShownStops(listStationStops(station, timetable, settings), settings);
    return shown.stops.length === 0;
  });
  return {
    publisher,
    startDate,
    endDate,
    isScheduled,
    stopCount: stops.length,
    departureCount: countDepartures(timetable),
    stationCount: network.stations.length,
    stationsWithoutStops: stationsWithoutStops.map(({ name }) => name),
    warnings: [
      ...listDateWarnings(timetable, today, isScheduled),
      ...previous
        .filter((other) => other.startDate > today && other.startDate !== startDate)
        .map(
          (other) =>
            `This replaces the feed that was scheduled from ${other.startDate}. Import it again if it still applies.`,
        ),
      ...network.stations.flatMap((station) =>
        listUnmatchedSettings(station, timetable, settingsByStationId.get(station.id)),
      ),
    ],
  };
}

function countDepartures({ stops }: BusTimetable): number {
  const patterns = stops.flatMap((stop) => stop.patterns);
  return sumBy(patterns, ({ departureSeconds }) => departureSeconds.length);
}

function listDateWarnings(
  { startDate, endDate }: BusTimetable,
  today: string,
  isScheduled: boolean,
) {
  if (startDate > today && !isScheduled) return [`No buses run before ${startDate}.`];
  const isEnding = countDaysBetween(today, endDate) <= EXPIRY_WARNING_DAY_COUNT;
  return isEnding ? [`No buses run after ${endDate}. Import a newer bus feed.`] : [];
}
