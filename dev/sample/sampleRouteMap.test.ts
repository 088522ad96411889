import { formatRouteMapAsset } from '@/operator/routeMap/outputFormats';

import bundledRouteMap from './routeMap.json';
import { generateSampleRouteMap } from './sampleRouteMap';

let generated: Awaited<ReturnType<typeof generateSampleRouteMap>>;

beforeAll(async () => {
  generated = await generateSampleRouteMap();
});

test('routeMap.json is up to date (npm run generate:sample-route-map)', () => {
  expect(bundledRouteMap).toEqual(JSON.parse(formatRouteMapAsset(generated.routeMap)));
});

test("no label on the sample's route map overlaps anything", () => {
  expect(generated.crowdedStations).toEqual([]);
});
