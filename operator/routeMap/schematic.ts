import type { Station } from '@ekimae/contract/network';
import { z } from 'zod';

import { parseStaffYaml, type YamlProblem } from '@/functions/src/yaml/parseStaffYaml';
import { yamlNumberSchema } from '@/functions/src/yaml/scalars';

import { LABEL_SIDES } from './labelCandidates';
import type { TrackGraph } from './trackGraph';

const MAX_COORDINATE = 200;
const coordinateSchema = yamlNumberSchema.pipe(z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE));

const schematicSchema = z.strictObject({
  stations: z.record(
    z.string(),
    z.strictObject({
      x: coordinateSchema,
      y: coordinateSchema,
      label: z.enum(LABEL_SIDES).optional(),
    }),
  ),
});
export type Schematic = z.infer<typeof schematicSchema>;

function listMismatches(schematic: Schematic, stations: readonly Station[]): YamlProblem[] {
  const problems = stations
    .filter(({ id }) => !Object.hasOwn(schematic.stations, id))
    .map(({ id, name }) => ({
      path: ['stations'],
      message: `Station "${id}" (${name}) has no coordinates`,
    }));
  const stationIds = new Set(stations.map(({ id }) => id));
  const stationIdsByPosition = new Map<string, string>();
  for (const [id, { x, y }] of Object.entries(schematic.stations)) {
    const path = ['stations', id];
    const otherId = stationIdsByPosition.get(`${x},${y}`);
    if (!stationIds.has(id)) problems.push({ path, message: 'Not a station of the network' });
    else if (otherId) problems.push({ path, message: `Same coordinates as "${otherId}"` });
    else stationIdsByPosition.set(`${x},${y}`, id);
  }
  return problems;
}

/** Throws, with the line of each problem, unless `text` gives all `stations` distinct points. */
export function parseSchematic(
  fileName: string,
  text: string,
  stations: readonly Station[],
): Schematic {
  const { value, rejectProblems } = parseStaffYaml(fileName, text, schematicSchema);
  rejectProblems(listMismatches(value, stations));
  return value;
}

export function applySchematic({ nodes }: TrackGraph, schematic: Schematic): void {
  for (const node of nodes) {
    const entry = schematic.stations[node.station.id];
    if (!entry) throw new Error(`The schematic has no station "${node.station.id}".`);
    node.position = { x: entry.x, y: entry.y };
    node.labelSide = entry.label;
  }
}
