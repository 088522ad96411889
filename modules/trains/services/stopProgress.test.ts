import type { Trip } from '@ekimae/contract/live';

import { TEST_TIME } from '@/dev/testing/railwayFixture';
import { createPosition, createTrip, createTripStop } from '@/dev/testing/trainFixture';

import { findRiderStop, getFirstRelevantIndex, listTimelineStops } from './stopProgress';

const NOW_MS = Date.parse(TEST_TIME);

function listPhases(trip: Trip, nowMs = NOW_MS): string[] {
  return listTimelineStops(trip, nowMs).map((stop) => stop.phase);
}

function listScheduledStops(calls: string[]) {
  const stops = calls.map((call) => createTripStop(call));
  return listTimelineStops(createTrip({ stops, position: null }), NOW_MS);
}

describe('listTimelineStops', () => {
  it('follows the reported position, whatever the time', () => {
    const phases = listPhases(createTrip(), NOW_MS + 3_600_000);

    expect(phases).toEqual(['passed', 'passed', 'next', 'upcoming']);
  });

  it('marks the stop where the train stands', () => {
    const trip = createTrip({ position: createPosition({ toStationId: null }) });

    expect(listPhases(trip)).toEqual(['passed', 'current', 'upcoming', 'upcoming']);
  });

  it('uses the expected times when there is no position', () => {
    const trip = createTrip({ position: null }, 10);

    expect(listPhases(trip)).toEqual(['passed', 'next', 'upcoming', 'upcoming']);
  });

  it('has no next stop before the train starts', () => {
    expect(listPhases(createTrip({ position: null }), NOW_MS - 3_600_000)).not.toContain('next');
  });

  it('does not call a skipped stop the next one', () => {
    const stops = createTrip().stops.map((stop) =>
      stop.stationId === 'sakuragaoka' ? { ...stop, state: 'cancelled' as const } : stop,
    );

    expect(listPhases(createTrip({ stops }))).toEqual(['passed', 'passed', 'upcoming', 'next']);
  });
});

describe('findRiderStop', () => {
  it('chooses the call still to come when a loop visits the station twice', () => {
    const stops = listScheduledStops(['A 14:00', 'B 14:05', 'A 14:10', 'C 14:15']);

    expect(findRiderStop(stops, 'A')?.index).toBe(2);
  });
});

describe('getFirstRelevantIndex', () => {
  const stops = listScheduledStops([
    'A 13:00',
    'B 13:10',
    'C 13:20',
    'D 13:30',
    'E 14:00',
    'F 14:10',
  ]);

  it('starts at the stop that the train last left', () => {
    expect(getFirstRelevantIndex(stops, stops[5])).toBe(4);
  });

  it("never hides the rider's stop", () => {
    expect(getFirstRelevantIndex(stops, stops[3])).toBe(3);
  });
});
