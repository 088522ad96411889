import { generateRouteMap } from '@/operator/routeMap/generateRouteMap';

import { createSampleFeed } from './sampleFeed';
import { createSampleNetworkYaml } from './sampleNetworkFile';
import { SAMPLE_STATIONS } from './stations';
import { buildTestRelease } from '../testing/buildTestRelease';

/** The sample's stations and lines are the same on every date. */
const SERVICE_DATE = '2027-01-11';

export async function generateSampleRouteMap() {
  const { active } = await buildTestRelease(createSampleFeed(Date.parse(SERVICE_DATE)), {
    networkYaml: createSampleNetworkYaml(),
    serviceDate: SERVICE_DATE,
  });
  const entries = SAMPLE_STATIONS.map(
    ({ id, schematic: { x, y, labelSide } }) => [id, { x, y, label: labelSide }] as const,
  );
  return generateRouteMap(active.network, { stations: Object.fromEntries(entries) });
}
