import { buildLine } from '@/dev/testing/buildNetwork';

import { layOutStrip, type StripLayout } from './stripLayout';

function getLanes({ rows }: StripLayout) {
  return Object.fromEntries(rows.map((row) => [row.stationId, row.lane]));
}

describe('layOutStrip', () => {
  it('draws a plain line in one lane that ends at its termini', () => {
    const { rows, laneCount } = layOutStrip(buildLine('Main', 'A B C'));

    expect(laneCount).toBe(1);
    expect(rows.map((row) => [row.incomingLanes, row.outgoingLanes])).toEqual([
      [[], [0]],
      [[0], [0]],
      [[0], []],
    ]);
  });

  it('moves a short branch aside, and runs the main line past it', () => {
    const layout = layOutStrip(buildLine('Main', 'A B X', 'B C D'));

    expect(getLanes(layout)).toEqual({ A: 0, B: 0, X: 1, C: 0, D: 0 });
    expect(layout.rows[2]).toMatchObject({ passingLanes: [0], outgoingLanes: [] });
  });

  it('joins two branches at their junction', () => {
    const line = { ...buildLine('Main', 'A C D', 'X C'), stationIds: ['A', 'X', 'C', 'D'] };

    const layout = layOutStrip(line);

    expect(getLanes(layout)).toEqual({ A: 0, X: 1, C: 0, D: 0 });
    expect(layout.rows[2]?.incomingLanes).toEqual([0, 1]);
  });

  it('closes a loop with a second track from the last station to the first', () => {
    const { rows } = layOutStrip(buildLine('Loop', 'A B C A'));

    expect(rows).toMatchObject([
      { lane: 0, outgoingLanes: [0, 1] },
      { lane: 0, passingLanes: [1] },
      { lane: 0, incomingLanes: [0, 1], outgoingLanes: [] },
    ]);
  });

  it('uses a lane again after its branch ends', () => {
    const layout = layOutStrip(buildLine('Main', 'A X', 'A B Y', 'B C D'));

    expect(layout.laneCount).toBe(2);
  });
});
