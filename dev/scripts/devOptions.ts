import { statSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { instantSchema } from '@ekimae/contract/primitives';
import { Command, InvalidArgumentError } from 'commander';

import type { NetworkSource } from '../sample/publishNetwork';

export interface DevOptions extends NetworkSource {
  time?: number;
  lan?: boolean;
  backendOnly?: boolean;
}

/** npm runs scripts in the repository's root, and passes the caller's directory as INIT_CWD. */
export function parseFileOption(value: string): string {
  const file = path.resolve(process.env.INIT_CWD ?? '', value);
  if (statSync(file, { throwIfNoEntry: false })?.isFile()) return file;
  throw new InvalidArgumentError(`No file at ${file}.`);
}

/** Returns epoch milliseconds. The offset is required, since the railway's zone is not yet known. */
export function parseTimeOption(value: string): number {
  const valueWithSeconds = value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
  if (instantSchema.safeParse(valueWithSeconds).success) return Date.parse(valueWithSeconds);
  throw new InvalidArgumentError(
    'Expected an ISO time with an offset, such as 2027-01-12T14:07+09:00.',
  );
}

export function parseDevOptions(): DevOptions {
  return new Command('npm run dev --')
    .description('Runs the local backend with a published network, the train simulator and Metro.')
    .option('--feed <zip>', 'a GTFS feed to publish in place of the sample', parseFileOption)
    .option('--network <yaml>', "the feed's network file", parseFileOption)
    .option('--time <ISO time>', 'the time from which the clock runs', parseTimeOption)
    .option('--lan', 'listen on the local network, for a real phone')
    .option('--backend-only', 'do not start Metro')
    .parse()
    .opts<DevOptions>();
}

export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanAddress.address;
}
