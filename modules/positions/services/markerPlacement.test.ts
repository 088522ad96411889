import type { TrainPosition } from '@ekimae/contract/live';
import type { Line } from '@ekimae/contract/network';

import { buildLine } from '@/dev/testing/buildNetwork';
import { createPosition } from '@/dev/testing/trainFixture';

import { placeMarkers } from './markerPlacement';
import { createStrip } from './strip';

const LINE = buildLine('Main', 'A B C D E');

function buildPosition(overrides: Partial<TrainPosition>): TrainPosition {
  return createPosition({ fromStationId: 'A', toStationId: null, ...overrides });
}

function describePlacements(line: Line, overrides: Partial<TrainPosition>): string[] {
  const strip = createStrip(line);
  return placeMarkers(strip, line.segments, [buildPosition(overrides)]).flatMap((row, index) => [
    ...row.atStation.map(() => `at row ${index}`),
    ...row.belowStation.map(({ headingStationId }) =>
      [`below ${strip.stationIds[index]}`, headingStationId].filter(Boolean).join(' heading to '),
    ),
  ]);
}

describe('placeMarkers', () => {
  it('puts a standing train at its station', () => {
    expect(describePlacements(LINE, { fromStationId: 'C' })).toEqual(['at row 2']);
  });

  it('puts an up train in the gap above the station that it left', () => {
    const position = { direction: 'up', fromStationId: 'C', toStationId: 'B' } as const;

    expect(describePlacements(LINE, position)).toEqual(['below B']);
  });

  it.each([
    [0, 'below A'],
    [0.5, 'below C'],
    [1, 'below D'],
  ])('puts an express with progress %p between distant stops %s', (progress, expected) => {
    expect(describePlacements(LINE, { toStationId: 'E', progress })).toEqual([expected]);
  });

  it('keeps a main-line express off a branch that is listed between its stops', () => {
    const line = buildLine('Main', 'A B X Y', 'B C D');

    const placements = describePlacements(line, { toStationId: 'D', progress: 0.5 });

    expect(placements).toEqual(['below Y heading to C']);
  });

  it('puts a train on the closing segment of a loop below the last station', () => {
    const line = buildLine('Loop', 'A B C A');

    const placements = describePlacements(line, { fromStationId: 'C', toStationId: 'A' });

    expect(placements).toEqual(['below C']);
  });

  it.each([
    ['down', 0, 'at row 0'],
    ['down', 3, 'at row 3'],
    ['up', 1, 'at row 3'],
    ['up', 4, 'at row 0'],
  ] as const)(
    "puts a %s train at stop %p of a loop's junction %s",
    (direction, fromStopIndex, expected) => {
      const line = buildLine('Loop', 'A B C A X');

      expect(describePlacements(line, { direction, fromStopIndex })).toEqual([expected]);
    },
  );

  it('follows a loop in the direction of travel, not the shorter way', () => {
    const line = buildLine('Loop', 'A B C D A');

    expect(describePlacements(line, { toStationId: 'D', progress: 0.5 })).toEqual(['below B']);
  });

  it('lists trains in one gap separately, the leading one lowest', () => {
    const positions = [
      buildPosition({ trainId: 'leading', toStationId: 'B', progress: 0.9 }),
      buildPosition({ trainId: 'following', toStationId: 'B', progress: 0.1 }),
    ];

    const [row] = placeMarkers(createStrip(LINE), LINE.segments, positions);

    expect(row?.belowStation.map(({ position }) => position.trainId)).toEqual([
      'following',
      'leading',
    ]);
  });

  it('leaves out a train at a station that the line does not have', () => {
    expect(describePlacements(LINE, { fromStationId: 'Z', toStationId: 'A' })).toEqual([]);
  });
});
