import type { Line, Network, Station } from '@ekimae/contract/network';

/** A line from routes such as `'A B C'` and `'B X'`, each in the order of `down` travel. */
export function buildLine(id: string, ...routes: string[]): Line {
  const stationIdLists = routes.map((route) => route.split(' '));
  return {
    id,
    name: `${id} Line`,
    code: id.charAt(0),
    colour: '#0B7A75',
    stationIds: [...new Set(stationIdLists.flat())],
    segments: stationIdLists.flatMap((stationIds) =>
      stationIds.slice(1).map((to, index): [string, string] => [stationIds[index] ?? to, to]),
    ),
    alightAlertSupported: false,
  };
}

/** A network of the stations on `lines`, west to east unless `overrides` places them. */
export function buildNetwork(
  lines: Line[],
  overrides: Record<string, Partial<Station>> = {},
): Network {
  const stationIds = [...new Set(lines.flatMap((line) => line.stationIds))];
  return {
    releaseId: 'release',
    name: 'Test Railway',
    timeZone: 'Asia/Tokyo',
    publisher: 'Test Railway',
    outingsUrl: null,
    lines,
    trainTypes: [],
    stations: stationIds.map((id, index) => ({
      id,
      name: id,
      reading: '',
      translations: [],
      stationCodes: [],
      lineIds: lines.filter((line) => line.stationIds.includes(id)).map((line) => line.id),
      directions: [],
      lat: 35,
      lon: 139 + index * 0.01,
      ...overrides[id],
    })),
  };
}
