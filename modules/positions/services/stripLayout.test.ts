import type { Line } from '@ekimae/contract/network';

import { buildLine } from '@/dev/testing/buildNetwork';

import { createStrip } from './strip';
import { layOutStrip, type StripLayout } from './stripLayout';

function layOutLine(line: Line): StripLayout {
  return layOutStrip(createStrip(line));
}

function getLanes({ rows }: StripLayout) {
  return Object.fromEntries(rows.map((row) => [row.stationId, row.lane]));
}

describe('layOutStrip', () => {
  it('draws a plain line in one lane that ends at its termini', () => {
    const { rows, laneCount } = layOutLine(buildLine('Main', 'A B C'));

    expect(laneCount).toBe(1);
    expect(rows.map((row) => [row.incomingLanes, row.outgoingLanes])).toEqual([
      [[], [0]],
      [[0], [0]],
      [[0], []],
    ]);
  });

  it('moves a short branch aside, and runs the main line past it', () => {
    const layout = layOutLine(buildLine('Main', 'A B X', 'B C D'));

    expect(getLanes(layout)).toEqual({ A: 0, B: 0, X: 1, C: 0, D: 0 });
    expect(layout.rows[2]).toMatchObject({ passingLanes: [0], outgoingLanes: [] });
  });

  it('joins two branches at their junction', () => {
    const line = { ...buildLine('Main', 'A C D', 'X C'), stationIds: ['A', 'X', 'C', 'D'] };

    const layout = layOutLine(line);

    expect(getLanes(layout)).toEqual({ A: 0, X: 1, C: 0, D: 0 });
    expect(layout.rows[2]?.incomingLanes).toEqual([0, 1]);
  });

  it.each([
    ['a loop', 'A B C A'],
    ['a loop with a tail after it', 'A B C A X Y'],
    ['a loop with a tail before it', 'X Y A B C A'],
  ])('unrolls %s into one lane', (_shape, route) => {
    const { rows, laneCount } = layOutLine(buildLine('Loop', route));

    expect(rows.map((row) => row.stationId).join(' ')).toBe(route);
    expect(laneCount).toBe(1);
  });

  it('uses a lane again after its branch ends', () => {
    const layout = layOutLine(buildLine('Main', 'A X', 'A B Y', 'B C D'));

    expect(layout.laneCount).toBe(2);
  });
});
