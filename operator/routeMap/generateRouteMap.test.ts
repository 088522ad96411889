import { getNetworkFingerprint, type RouteMap, routeMapSchema } from '@ekimae/contract/routeMap';

import { buildLine, buildNetwork } from '@/dev/testing/buildNetwork';

import { generateRouteMap } from './generateRouteMap';
import { getClearance, getDistance } from './geometry';
import { formatPreviewSvg, formatRouteMapAsset } from './outputFormats';
import { buildTrackGraph } from './trackGraph';
import { getLanePoint, TRACK_WIDTH } from './tracks';

function getCentre({ targets }: RouteMap, stationId: string) {
  return targets.find((target) => target.stationId === stationId)!.centre;
}

function listOverlappingPairs({ targets }: RouteMap): string[] {
  return targets.flatMap((a, index) =>
    targets
      .slice(index + 1)
      .filter((b) => a.areas.some((area) => b.areas.some((other) => getClearance(area, other) < 0)))
      .map((b) => `${a.stationId} ${b.stationId}`),
  );
}

describe('generateRouteMap', () => {
  it('writes an asset that the app accepts, with a tap target for each station', () => {
    const network = buildNetwork([buildLine('Main', 'A B C')]);

    const asset = formatRouteMapAsset(generateRouteMap(network).routeMap);

    const routeMap = routeMapSchema.parse(JSON.parse(asset));
    expect(routeMap.targets.map((target) => target.stationId)).toEqual(['A', 'B', 'C']);
    expect(routeMap.networkFingerprint).toBe(getNetworkFingerprint(network));
  });

  it('follows schematic coordinates instead of geography', () => {
    const schematic = { stations: { A: { x: 0, y: 2 }, B: { x: 0, y: 0 } } };

    const { routeMap } = generateRouteMap(buildNetwork([buildLine('Main', 'A B')]), schematic);

    expect(getCentre(routeMap, 'A').x).toBe(getCentre(routeMap, 'B').x);
    expect(getCentre(routeMap, 'A').y).toBeGreaterThan(getCentre(routeMap, 'B').y);
  });

  it('puts a label on the side that the schematic names', () => {
    const stations = { A: { x: 0, y: 0, label: 'left' as const }, B: { x: 0, y: 1 } };

    const { routeMap } = generateRouteMap(buildNetwork([buildLine('Main', 'A B')]), { stations });

    const label = routeMap.texts.find(({ text }) => text === 'A');
    expect(label?.x).toBeLessThan(getCentre(routeMap, 'A').x);
  });

  it('spaces stations evenly when their distances on the ground differ 50-fold', () => {
    const network = buildNetwork([buildLine('Main', 'A B C')], {
      B: { lon: 139.001 },
      C: { lon: 139.051 },
    });

    const { routeMap } = generateRouteMap(network);

    const [a, b, c] = ['A', 'B', 'C'].map((id) => getCentre(routeMap, id));
    expect(getDistance(a!, b!)).toBeCloseTo(getDistance(b!, c!), 0);
  });

  it.each([
    ['long', 'International Exhibition Centre'],
    ['Japanese', '羽田空港第１・第２ターミナル'],
  ])('keeps %s labels apart on a horizontal line', (_kind, name) => {
    const line = buildLine('Main', 'A B C D E F');
    const names = Object.fromEntries(line.stationIds.map((id) => [id, { name }]));

    const { routeMap, crowdedStations } = generateRouteMap(buildNetwork([line], names));

    expect(listOverlappingPairs(routeMap)).toEqual([]);
    expect(crowdedStations).toEqual([]);
  });

  it('separates stations that share their coordinates', () => {
    const network = buildNetwork([buildLine('Main', 'A B C')], {
      B: { lon: 139 },
      C: { lon: 139 },
    });

    const { routeMap } = generateRouteMap(network);

    expect(listOverlappingPairs(routeMap)).toEqual([]);
  });

  it('keeps the map compact when one station is at latitude and longitude 0', () => {
    const network = buildNetwork([buildLine('Main', 'A B C D')], { D: { lat: 0, lon: 0 } });

    const { routeMap } = generateRouteMap(network);

    expect(Math.max(routeMap.width, routeMap.height)).toBeLessThan(600);
  });

  it('reports the stations that a schematic leaves no room for', () => {
    const line = buildLine('Main', 'A B C D E F G H I J K L');
    const stations = Object.fromEntries(line.stationIds.map((id, x) => [id, { x: x / 100, y: 0 }]));

    const { crowdedStations } = generateRouteMap(buildNetwork([line]), { stations });

    expect(crowdedStations.length).toBeGreaterThan(0);
  });

  it('shows station numbers, and a legend of lines and interchanges', () => {
    const network = buildNetwork([buildLine('Main', 'X Y'), buildLine('Hill', 'Y Z')], {
      Y: { stationCodes: ['M02', 'H-01'] },
    });

    const { routeMap } = generateRouteMap(network);

    expect(routeMap.texts.map(({ text }) => text)).toEqual(
      expect.arrayContaining(['02', '01', 'Main Line', 'Hill Line', 'Interchange']),
    );
  });

  it('keeps markup in a name as text in the preview', () => {
    const network = buildNetwork([buildLine('Main', 'A B')], { A: { name: '<b>&' } });

    const svg = formatPreviewSvg(generateRouteMap(network).routeMap);

    expect(svg).toContain('>&lt;b&gt;&amp;</text>');
  });
});

describe('shared track', () => {
  it('draws lines side by side, whichever way each is numbered', () => {
    const network = buildNetwork([buildLine('Red', 'A B C'), buildLine('Blue', 'C B A')]);
    const middleNode = buildTrackGraph(network).nodes[1]!;

    const [red, blue] = network.lines.map((line) =>
      getLanePoint(middleNode, line, (node) => node.position),
    );

    expect(getDistance(red!, blue!)).toBeGreaterThan(TRACK_WIDTH);
  });

  it('runs a line that skips stations beside the line that serves them', () => {
    const network = buildNetwork([buildLine('Local', 'A B C'), buildLine('Express', 'A C')]);

    const { edges } = buildTrackGraph(network);

    expect(edges.map((edge) => edge.lines.length)).toEqual([2, 2]);
  });

  it('keeps a direct line apart from one that makes a detour', () => {
    const lines = [buildLine('Hill', 'A B C'), buildLine('Direct', 'A C')];

    const { edges } = buildTrackGraph(buildNetwork(lines, { B: { lat: 35.02 } }));

    expect(edges.map((edge) => edge.lines.length)).toEqual([1, 1, 1]);
  });
});
