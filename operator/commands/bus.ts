import type { BusImportReport, BusStopList } from '@ekimae/contract/bus';
import { MAX_FEED_ZIP_BYTES } from '@ekimae/contract/releases';
import type { Command } from 'commander';

import type { CliContext } from '../CliContext';
import { readInputFile } from '../readInputFile';

interface ImportOptions {
  dryRun: boolean;
  allowExpired: boolean;
}

function describeImport(report: BusImportReport, { dryRun }: ImportOptions): string[] {
  const { publisher, startDate, endDate, stationCount, stationsWithoutStops } = report;
  const outcome = report.isScheduled
    ? `Imported. The current bus timetable stays in use until ${startDate}.`
    : 'Imported.';
  return [
    `${publisher}, ${startDate} to ${endDate}`,
    `Stops kept: ${report.stopCount}, with ${report.departureCount} departures`,
    `Stations with a stop in range: ${stationCount - stationsWithoutStops.length} of ${stationCount}`,
    ...(stationsWithoutStops.length > 0 ? [`Without one: ${stationsWithoutStops.join(', ')}`] : []),
    ...report.warnings.map((warning) => `Warning: ${warning}`),
    dryRun ? 'Dry run: nothing was imported.' : outcome,
  ];
}

function describeStop(stop: BusStopList['stops'][number]): string {
  const distance = `${stop.isWalkEstimated ? 'about ' : ''}${stop.walkMetres} m`;
  const name = stop.bay ? `${stop.name}, bay ${stop.bay}` : stop.name;
  return `${stop.isShown ? 'shown ' : 'hidden'}  ${distance.padStart(12)}  ${stop.id}  ${name}`;
}

export function addBusCommands(program: Command, context: CliContext): void {
  program
    .command('import-buses')
    .description('replace the bus timetable with the stops of a bus feed that are near stations')
    .argument('<zip>', 'a GTFS Schedule zip')
    .option('--dry-run', 'check the feed and report, without importing', false)
    .option('--allow-expired', 'accept a feed whose last date has passed', false)
    .action(async (zipPath: string, options: ImportOptions) => {
      const zip = await readInputFile(zipPath, MAX_FEED_ZIP_BYTES);
      const client = await context.getClient();
      const { data } = await context.showProgress(`Importing ${zipPath}`, () =>
        client.post<BusImportReport>('/v1/buses', zip, {
          params: options,
          headers: { 'Content-Type': 'application/octet-stream' },
        }),
      );
      for (const line of describeImport(data, options)) context.print(line);
    });

  program
    .command('list-bus-stops')
    .description('list the imported bus stops around a station, with their ids')
    .argument('<stationId>', 'a station of the active timetable')
    .action(async (stationId: string) => {
      const client = await context.getClient();
      const path = `/v1/stations/${encodeURIComponent(stationId)}/bus-stops`;
      const { stops } = (await client.get<BusStopList>(path)).data;
      if (stops.length === 0) context.print('No bus stops are near this station.');
      for (const stop of stops) context.print(describeStop(stop));
    });
}
