import {
  type ImportReport,
  type ImportRequest,
  MAX_FEED_ZIP_BYTES,
  MAX_YAML_BYTES,
  type ReleaseList,
} from '@ekimae/contract/releases';
import type { AxiosInstance } from 'axios';
import type { Command } from 'commander';

import type { CliContext } from '../CliContext';
import { readInputFile } from '../readInputFile';

const WARNING_TIMEOUT_MS = 5000;

interface ImportOptions {
  network?: string;
  dryRun?: boolean;
  allowExpired?: boolean;
}

export function addTimetableCommands(program: Command, context: CliContext): void {
  async function requestReleaseList(method: 'get' | 'post', url: string): Promise<void> {
    const client = await context.getClient();
    const { data } = await client.request<ReleaseList>({ method, url });
    formatReleaseList(data).forEach((line) => context.print(line));
  }

  program
    .command('import-timetable')
    .description('import a GTFS Schedule feed as a new release')
    .argument('<zip>', 'the GTFS zip')
    .option('--network <yaml>', 'the network file: lines, train types, holidays and more')
    .option('--dry-run', 'validate the feed and list what would change, without storing it')
    .option('--allow-expired', 'accept a feed whose last service date has passed')
    .action(async (zipPath: string, { network, dryRun, allowExpired }: ImportOptions) => {
      const request: ImportRequest = {
        feedBase64: (await readInputFile(zipPath, MAX_FEED_ZIP_BYTES)).toString('base64'),
        networkYaml: network && (await readInputFile(network, MAX_YAML_BYTES)).toString(),
        dryRun,
        allowExpired,
      };
      const client = await context.getClient();
      const { data } = await context.showProgress(
        `${dryRun ? 'Checking' : 'Importing'} ${zipPath}`,
        () => client.post<ImportReport>('/v1/releases', request),
      );
      formatImportReport(data).forEach((line) => context.print(line));
    });

  program
    .command('list-releases')
    .description('list the stored timetable releases')
    .action(() => requestReleaseList('get', '/v1/releases'));

  program
    .command('activate-release')
    .description('reactivate a stored release')
    .argument('<id>', 'an id from list-releases')
    .action((id: string) =>
      requestReleaseList('post', `/v1/releases/${encodeURIComponent(id)}/activate`),
    );

  program
    .command('cancel-release')
    .description('stop a scheduled release from becoming active')
    .argument('<id>', 'an id from list-releases')
    .action((id: string) =>
      requestReleaseList('post', `/v1/releases/${encodeURIComponent(id)}/cancel`),
    );
}

/** Never rejects: it follows a command that has already succeeded. */
export function fetchCoverageWarnings(client: AxiosInstance): Promise<string[]> {
  return client.get<ReleaseList>('/v1/releases', { timeout: WARNING_TIMEOUT_MS }).then(
    ({ data }) => formatWarnings(data.warnings),
    (error: Error) =>
      formatWarnings([`The timetable's end date was not checked. ${error.message}`]),
  );
}

function formatImportReport(report: ImportReport): string[] {
  const { release, state, dryRun } = report;
  const timing = state === 'scheduled' ? `from 02:00 on ${release.startDate}` : 'now';
  return [
    `${release.name}, ${release.startDate} to ${release.endDate}`,
    `Stations: ${release.stationCount}, lines: ${release.lineCount}, trips: ${release.tripCount}`,
    ...report.lines.map(({ id, name, tripCount, previousTripCount }) => {
      const change = previousTripCount === null ? '' : ` (was ${previousTripCount})`;
      return `  ${name} [${id}], trips: ${tripCount}${change}`;
    }),
    ...report.addedStations.map(({ id, name }) => `Added station: ${name} [${id}]`),
    ...report.removedStations.map(({ id, name }) => `Removed station: ${name} [${id}]`),
    ...formatWarnings(report.warnings),
    dryRun
      ? `Dry run: nothing was stored. The release would be active ${timing}.`
      : `Release ${release.id} is active ${timing}.`,
  ];
}

function formatReleaseList({ releases, warnings }: ReleaseList): string[] {
  if (releases.length === 0) return ['No timetable has been imported yet.'];
  const rows = releases.map(({ id, state, startDate, endDate, tripCount, feedVersion }) =>
    [id, state.padEnd(9), `${startDate} to ${endDate}`, `${tripCount} trips`, feedVersion ?? '']
      .join('  ')
      .trimEnd(),
  );
  return [...rows, ...formatWarnings(warnings)];
}

function formatWarnings(warnings: string[]): string[] {
  return warnings.map((warning) => `Warning: ${warning}`);
}
