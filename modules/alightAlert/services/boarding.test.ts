import { AlertReplay, BEACON_ID, buildTrip } from '@/dev/testing/alertJourney';

const STOPS = [
  { stationId: 'A', arrival: 0, departure: 60 },
  { stationId: 'B', arrival: 300, departure: 330 },
  { stationId: 'C', arrival: 600, departure: 630 },
  { stationId: 'D', arrival: 870, departure: 900 },
];
const OTHER_BEACON_ID = 'b'.repeat(32);
const TRAIN = { vehicleId: 'unit-1', beaconIds: [BEACON_ID], trip: buildTrip(STOPS, 0) };
const OTHER_TRAIN = {
  vehicleId: 'unit-2',
  beaconIds: [OTHER_BEACON_ID],
  trip: buildTrip(STOPS.slice(0, 2), 0, { tripId: 'trip-2' }),
};

let replay: AlertReplay;
beforeEach(() => {
  replay = new AlertReplay();
});

describe('boarding', () => {
  test('boards after 20 s of one train', async () => {
    await replay.start('D', [TRAIN]);

    await replay.hear(20);

    expect(replay.alert?.state).toBe('onBoard');
  });

  test('keeps waiting after 18 s of one train', async () => {
    await replay.start('D', [TRAIN]);

    await replay.hear(18);

    expect(replay.alert?.state).toBe('waiting');
  });

  test('does not add up two passes of a train', async () => {
    await replay.start('D', [TRAIN]);
    await replay.hear(12);

    replay.advanceTo(25);
    await replay.hear(12);

    expect(replay.alert?.state).toBe('waiting');
  });

  test('does not add up two different trains', async () => {
    await replay.start('B', [TRAIN, OTHER_TRAIN]);
    await replay.hear(12);

    await replay.hear(12, [OTHER_BEACON_ID]);

    expect(replay.alert?.state).toBe('waiting');
  });

  test('counts the beacons of all cars of a train together', async () => {
    const beaconIds = Array.from('123456', (digit) => digit.repeat(32));
    await replay.start('D', [{ ...TRAIN, beaconIds }]);

    await replay.hear(20, beaconIds);

    expect(replay.alert?.state).toBe('onBoard');
  });

  test('ignores a beacon that belongs to no supported train', async () => {
    await replay.start('D', [TRAIN]);

    await replay.hear(60, [OTHER_BEACON_ID]);

    expect(replay.alert).toMatchObject({ state: 'waiting', lastBeaconAt: null });
  });

  test('boards in a tunnel from the mapping stored before a restart', async () => {
    await replay.start('D', [TRAIN]);
    replay.advanceTo(400);
    await replay.restart();

    await replay.hear(20);

    expect(replay.scheduledSeconds).toEqual({ estimate: 630 });
  });

  test('warns at once when the destination is the next stop', async () => {
    replay.advanceTo(100);

    await replay.board('B', buildTrip(STOPS, 100));

    expect([replay.alert?.state, replay.shownKinds]).toEqual(['approaching', ['warning']]);
  });

  test('takes the call that is still ahead on a loop', async () => {
    const loopStops = [...STOPS, { stationId: 'A', arrival: 1200, departure: 1200 }];

    await replay.board('A', buildTrip(loopStops, 0));

    expect(replay.alert?.journey?.destinationStopIndex).toBe(4);
  });

  test('refuses a second alert while one is active', async () => {
    await replay.start('D', [TRAIN]);

    await replay.start('B', [TRAIN]);

    expect(replay.alert?.destinationStationId).toBe('D');
  });
});

describe('a wrong train', () => {
  const skippingStops = STOPS.map((stop) => ({ ...stop, isCancelled: stop.stationId === 'D' }));

  test.each([
    ['goes the other way', 'A', buildTrip(STOPS, 100), 'This train is heading away from A'],
    ['does not serve the destination', 'X', TRAIN.trip, "This train doesn't go to X"],
    ['skips the destination', 'D', buildTrip(skippingStops, 0), "This train doesn't go to D"],
    ['is cancelled', 'D', buildTrip(STOPS, 0, { state: 'cancelled' }), 'This train is cancelled'],
  ])('is reported at boarding when it %s', async (_description, destination, trip, title) => {
    await replay.board(destination, trip);

    expect(replay.notifier.shown).toMatchObject([{ title }]);
    expect(replay.alert?.state).toBe('waiting');
  });

  test('is reported when an old mapping expects it to be past the destination', async () => {
    await replay.start('B', [TRAIN]);
    replay.advanceTo(500);

    await replay.hear(20);

    expect(replay.shownKinds).toEqual(['wrong-train']);
  });

  test('is reported once for each train, however long both are heard', async () => {
    await replay.start('X', [TRAIN, OTHER_TRAIN]);

    await replay.hear(120, [BEACON_ID, OTHER_BEACON_ID]);

    expect(replay.shownKinds).toEqual(['wrong-train', 'wrong-train']);
  });

  test('does not prevent boarding the right one', async () => {
    await replay.start('D', [TRAIN, OTHER_TRAIN]);
    await replay.hear(20, [OTHER_BEACON_ID]);

    await replay.hear(20);

    expect(replay.alert?.journey?.trip.tripId).toBe('trip-1');
  });

  test('is not reported for a train that stands at the end of its trip', async () => {
    replay.advanceTo(880);

    await replay.board('A', buildTrip(STOPS, 880));

    expect([replay.alert?.state, replay.shownKinds]).toEqual(['waiting', []]);
  });
});

describe('the waiting timeout', () => {
  test('has its notice scheduled at the start', async () => {
    await replay.start('D', [TRAIN]);

    expect(replay.scheduledSeconds).toEqual({ timeout: 1800 });
  });

  test('fails the alert after 30 minutes without a beacon, with one notice', async () => {
    await replay.start('D', [TRAIN]);

    await replay.send({ type: 'clockTicked' }, 1800);

    expect(replay.alert).toMatchObject({ state: 'failed', failure: 'timeout' });
    expect(replay.shownKinds).toEqual(['timeout']);
  });

  test('runs from the last beacon', async () => {
    await replay.start('D', [TRAIN]);

    await replay.send({ type: 'beaconHeard', beaconId: BEACON_ID }, 600);

    expect(replay.scheduledSeconds).toEqual({ timeout: 2400 });
  });

  test('does not apply on board', async () => {
    await replay.board('D', TRAIN.trip);

    await replay.send({ type: 'clockTicked' }, 2400);

    expect(replay.alert?.state).toBe('onBoard');
    expect(replay.shownKinds).not.toContain('timeout');
  });
});

describe('leaving the app while waiting', () => {
  beforeEach(async () => {
    await replay.start('D', [TRAIN]);
    await replay.send({ type: 'suspended' });
  });

  test('asks the rider to open it on board after a minute', () => {
    replay.advanceTo(60);

    expect(replay.notifier.shown).toMatchObject([{ title: "Open Ekimae once you're on board" }]);
  });

  test('gives no notice when the rider returns sooner', async () => {
    await replay.send({ type: 'resumed' }, 30);

    expect(replay.scheduledSeconds).toEqual({ timeout: 1800 });
  });
});

describe('Bluetooth while waiting', () => {
  test.each([
    ['poweredOff', 'Bluetooth was turned off'],
    ['locationServicesOff', "We can't look for your train"],
  ] as const)('fails the alert with a notice on %s', async (status, title) => {
    await replay.start('D', [TRAIN]);

    await replay.send({ type: 'bluetoothChanged', status });

    expect(replay.alert?.state).toBe('failed');
    expect(replay.notifier.shown).toMatchObject([{ title }]);
    expect(replay.scheduledSeconds).toEqual({});
  });
});
