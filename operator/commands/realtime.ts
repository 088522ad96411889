import {
  type AcceptedIngest,
  FEED_KINDS,
  type FeedHealth,
  type FeedKind,
  type HealthResponse,
  type IngestResponse,
  MAX_MESSAGE_BYTES,
} from '@ekimae/contract/realtimeFeed';
import { type Command, InvalidArgumentError, Option } from 'commander';

import type { CliContext } from '../CliContext';
import { readInputFile } from '../readInputFile';

interface SourceOptions extends Partial<Record<FeedKind, string>> {
  header?: Record<string, string>;
}

export function addRealtimeCommands(program: Command, context: CliContext): void {
  program
    .command('post-realtime')
    .description('publish a GTFS Realtime message')
    .argument('<file>', 'a FeedMessage in protocol buffer format')
    .addOption(new Option('--kind <kind>', 'use only this kind of entity').choices([...FEED_KINDS]))
    .action((file: string, { kind }: { kind?: FeedKind }) => postMessage(context, file, kind));

  program
    .command('set-realtime-urls')
    .description('replace the GTFS Realtime URLs that are polled every minute, and poll them now')
    .option('--trip-updates <url>', 'the trip updates feed')
    .option('--vehicle-positions <url>', 'the vehicle positions feed')
    .option('--header <name:value>', 'a request header, such as an API key (repeatable)', addHeader)
    .action((options: SourceOptions) => setSources(context, options));

  program
    .command('poll-realtime')
    .description('poll the GTFS Realtime URLs now')
    .action(() => pollSources(context));

  program
    .command('realtime-health')
    .description("show each realtime feed's age, its last success and its last failure")
    .action(async () => {
      const client = await context.getClient();
      const { data } = await client.get<HealthResponse>('/v1/realtime/health');
      for (const line of data.feeds.flatMap(formatHealth)) context.print(line);
    });

  program
    .command('remove-realtime')
    .description('stop polling and delete the live data, so that boards show the timetable')
    .action(async () => {
      const client = await context.getClient();
      await client.put('/v1/realtime/sources', {});
      await client.delete('/v1/realtime/messages');
      context.print('Polling is off, and the live data is deleted.');
    });
}

function addHeader(text: string, headers: Record<string, string> = {}): Record<string, string> {
  const [, name, value] = text.match(/^([^:]+):(.*)$/) ?? [];
  if (!name || !value) throw new InvalidArgumentError('Expected name:value.');
  return { ...headers, [name.trim()]: value.trim() };
}

async function postMessage(context: CliContext, file: string, kind?: FeedKind): Promise<void> {
  const message = await readInputFile(file, MAX_MESSAGE_BYTES);
  const client = await context.getClient();
  const { data } = await client.post<IngestResponse>('/v1/realtime/messages', message, {
    params: { kind },
    headers: { 'Content-Type': 'application/octet-stream' },
  });
  printResults(context, data);
}

async function setSources(context: CliContext, { header, ...urls }: SourceOptions): Promise<void> {
  if (!urls.tripUpdates && !urls.vehiclePositions) {
    throw new Error('Pass --trip-updates or --vehicle-positions. remove-realtime stops polling.');
  }
  const client = await context.getClient();
  await client.put('/v1/realtime/sources', { ...urls, headers: header });
  context.print('The URLs are saved.');
  await pollSources(context);
}

async function pollSources(context: CliContext): Promise<void> {
  const client = await context.getClient();
  const { data } = await context.showProgress('Polling', () =>
    client.post<IngestResponse>('/v1/realtime/polls'),
  );
  if (data.results.length === 0) throw new Error('No URL is set. Run set-realtime-urls first.');
  printResults(context, data);
}

/** Throws if any kind was rejected, so that the command's exit status is non-zero. */
function printResults(context: CliContext, { results }: IngestResponse): void {
  const rejections: string[] = [];
  for (const result of results) {
    const label = `${result.kind}: ${result.outcome}.`;
    if (result.outcome === 'accepted') context.print(`${label} ${formatAcceptance(result)}`);
    else if (result.outcome === 'ignored') context.print(`${label} ${result.message}`);
    else rejections.push(`${label} ${result.message}`);
  }
  if (rejections.length > 0) throw new Error(rejections.join('\n'));
}

function formatAcceptance(result: AcceptedIngest): string {
  const { observedAt, matchedCount, skippedCount, skipReasons } = result;
  const summary = `Stamped ${observedAt}; ${matchedCount} matched, ${skippedCount} skipped.`;
  return [summary, ...skipReasons].join('\n    ');
}

function formatHealth(feed: FeedHealth): string[] {
  const { kind, source, ageSeconds, isLive, lastSuccess, lastFailure } = feed;
  const state =
    ageSeconds === null ? 'no data' : `${isLive ? 'live' : 'stale'}, ${ageSeconds} s old`;
  const success = lastSuccess && `${lastSuccess.receivedAt}  ${formatAcceptance(lastSuccess)}`;
  const failure = lastFailure && `${lastFailure.receivedAt}  ${lastFailure.message}`;
  return [
    `${kind}: ${state}`,
    `  Polled URL:   ${source ?? 'none'}`,
    `  Last success: ${success ?? 'none'}`,
    `  Last failure: ${failure ?? 'none'}`,
  ];
}
