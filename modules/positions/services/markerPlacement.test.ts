import type { TrainPosition } from '@ekimae/contract/live';
import type { Line } from '@ekimae/contract/network';

import { buildLine } from '@/dev/testing/buildNetwork';

import { placeMarkers } from './markerPlacement';

const LINE = buildLine('Main', 'A B C D E');

function buildPosition(overrides: Partial<TrainPosition>): TrainPosition {
  return {
    trainId: 'train',
    serviceDate: '2027-01-12',
    vehicleId: null,
    lineId: 'Main',
    direction: 'down',
    fromStationId: 'A',
    toStationId: null,
    fromStopIndex: 0,
    progress: 0,
    trainType: null,
    destination: 'E',
    delayMin: 0,
    observedAt: '2027-01-12T05:07:00Z',
    ...overrides,
  };
}

function describePlacements(line: Line, overrides: Partial<TrainPosition>): string[] {
  return placeMarkers(line, [buildPosition(overrides)]).flatMap((row, index) => [
    ...row.atStation.map(() => `at ${line.stationIds[index]}`),
    ...row.belowStation.map(({ headingStationId }) =>
      [`below ${line.stationIds[index]}`, headingStationId].filter(Boolean).join(' heading to '),
    ),
  ]);
}

describe('placeMarkers', () => {
  it('puts a standing train at its station', () => {
    expect(describePlacements(LINE, { fromStationId: 'C' })).toEqual(['at C']);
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

    expect(placements).toEqual(['below C heading to A']);
  });

  it('follows a loop in the direction of travel, not the shorter way', () => {
    const line = buildLine('Loop', 'A B C D A');

    expect(describePlacements(line, { toStationId: 'D', progress: 0.5 })).toEqual(['below B']);
  });

  it('lists trains in one gap separately, the leading one lowest', () => {
    const positions = [
      buildPosition({ trainId: 'leading', toStationId: 'B', progress: 0.9 }),
      buildPosition({ trainId: 'following', toStationId: 'B', progress: 0.1 }),
    ];

    const [row] = placeMarkers(LINE, positions);

    expect(row?.belowStation.map(({ position }) => position.trainId)).toEqual([
      'following',
      'leading',
    ]);
  });

  it('leaves out a train at a station that the line does not have', () => {
    expect(describePlacements(LINE, { fromStationId: 'Z', toStationId: 'A' })).toEqual([]);
  });
});
