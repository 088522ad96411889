import fc from 'fast-check';

import { LineGraph } from './LineGraph';
import type { StationDetails } from './stations';

/** `positions` are the kilometres east and north of stations 0, 1 and so on. */
function buildGraph(positions: [east: number, north: number][], sequences: number[][]) {
  const stations = positions.map(
    ([east, north], id) =>
      ({ id: String(id), lat: north / 111, lon: east / 111 }) as StationDetails,
  );
  return new LineGraph(sequences.map((ids) => ids.map((id) => stations[id]!)));
}

const listStationIds = (graph: LineGraph) => graph.listStations().map(({ id }) => Number(id));

test('orders a loop on which two stations have the same coordinates', () => {
  const graph = buildGraph(
    [
      [2, 1],
      [9, 0],
      [5, 1],
      [2, 1],
    ],
    [
      [3, 2],
      [0, 1],
      [1, 2, 0, 3],
    ],
  );

  expect(listStationIds(graph).sort()).toEqual([0, 1, 2, 3]);
});

test('lists each station once, whatever the patterns and positions', () => {
  const position = fc.tuple(fc.nat(11), fc.nat(1));
  const positions = fc.array(position, { minLength: 5, maxLength: 5 });
  const sequence = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 2 });

  fc.assert(
    fc.property(positions, fc.array(sequence, { minLength: 1, maxLength: 4 }), (...args) => {
      const expectedIds = [...new Set(args[1].flat())].sort();
      expect(listStationIds(buildGraph(...args)).sort()).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
