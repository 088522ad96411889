import { writeFile } from 'node:fs/promises';

import { errorResponseSchema } from '@ekimae/contract/errors';
import { type Network, networkSchema } from '@ekimae/contract/network';
import axios from 'axios';
import { Command, Option } from 'commander';

import { readInputFile } from '../readInputFile';
import { generateRouteMap } from './generateRouteMap';
import { formatRouteMapAsset, formatPreviewSvg } from './outputFormats';
import { parseSchematic } from './schematic';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_SCHEMATIC_BYTES = 1024 * 1024;

interface Options {
  riderApiUrl: string;
  schematic?: string;
  output: string;
  preview?: string;
}

async function fetchNetwork(riderApiUrl: string): Promise<Network> {
  const url = `${riderApiUrl.replace(/\/+$/, '')}/v1/network`;
  const { status, data } = await axios
    .get<unknown>(url, { timeout: REQUEST_TIMEOUT_MS, validateStatus: null })
    .catch((error: Error) => {
      throw new Error(`Cannot reach ${url}: ${error.message}`);
    });
  const network = networkSchema.safeParse(data);
  if (network.success) return network.data;
  const reason = errorResponseSchema.safeParse(data).data?.error.message;
  throw new Error(`${url} answered ${status}: ${reason ?? 'the body is not a network.'}`);
}

async function readSchematic(path: string, network: Network) {
  const bytes = await readInputFile(path, MAX_SCHEMATIC_BYTES);
  return parseSchematic(path, bytes.toString('utf8'), network.stations);
}

async function writeRouteMap(options: Options, print: (line: string) => void): Promise<void> {
  const network = await fetchNetwork(options.riderApiUrl);
  const schematic = options.schematic ? await readSchematic(options.schematic, network) : undefined;
  const { routeMap, crowdedStations } = generateRouteMap(network, schematic);
  if (options.preview) await writeFile(options.preview, formatPreviewSvg(routeMap));
  await writeFile(options.output, formatRouteMapAsset(routeMap));
  print(
    `Wrote ${options.output}: ${network.name}, ${network.stations.length} stations, ` +
      `${routeMap.width} x ${routeMap.height} points.`,
  );
  for (const { id, name } of crowdedStations) {
    print(`Warning: the label of "${id}" (${name}) overlaps. Give it more room in a schematic.`);
  }
}

export function createRouteMapCommand(print: (line: string) => void): Command {
  return new Command('generate:route-map')
    .description('Draws the active network as the route map that the app bundles.')
    .addOption(
      new Option('--rider-api-url <url>', 'address of riderApi')
        .env('RIDER_API_URL')
        .makeOptionMandatory(),
    )
    .option('--schematic <yaml>', 'station coordinates; without them, geography is used')
    .option('--output <json>', 'the asset to write', 'assets/routeMap.json')
    .option('--preview <svg>', 'also write the map as an SVG file')
    .action((options: Options) => writeRouteMap(options, print));
}
