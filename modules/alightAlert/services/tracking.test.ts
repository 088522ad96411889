import { getJourneyProgress } from '@ekimae/contract/alerts';

import { ALERT_ID, AlertReplay, buildTrip, delayStops } from '@/dev/testing/alertJourney';

/** The run from C to D takes 4 minutes, and the one from D to E takes 10. */
const STOPS = [
  { stationId: 'A', arrival: 0, departure: 60 },
  { stationId: 'B', arrival: 300, departure: 330 },
  { stationId: 'C', arrival: 600, departure: 630 },
  { stationId: 'D', arrival: 870, departure: 900 },
  { stationId: 'E', arrival: 1500, departure: 1500 },
];
const NOT_IN_FEED = { state: 'scheduled', hasPosition: false } as const;

let replay: AlertReplay;

async function boardFor(destination: string, clockOffsetMs = 0) {
  replay = new AlertReplay(clockOffsetMs);
  await replay.board(destination, buildTrip(STOPS, 0));
}

function loadTrip(seconds: number, stops = STOPS, options = {}) {
  return replay.send({ type: 'tripLoaded', trip: buildTrip(stops, seconds, options) }, seconds);
}

function cancelStops(...stationIds: string[]) {
  return STOPS.map((stop) => ({ ...stop, isCancelled: stationIds.includes(stop.stationId) }));
}

const countWarnings = () => replay.shownKinds.filter((kind) => kind === 'warning').length;

describe('on board', () => {
  beforeEach(() => boardFor('D'));

  test('does not warn while the train stands at the previous stop', async () => {
    await loadTrip(615);

    expect([replay.alert?.state, replay.shownKinds]).toEqual(['onBoard', []]);
  });

  test('warns on the vibrating channel when the train leaves the previous stop', async () => {
    await loadTrip(640);

    expect(replay.alert?.state).toBe('approaching');
    expect(replay.notifier.shown.at(-1)).toMatchObject({
      title: 'Approaching D',
      channel: 'alightAlert',
    });
  });

  test('warns one stop earlier when the previous stop is skipped', async () => {
    await loadTrip(340, cancelStops('C'));

    expect(replay.alert?.state).toBe('approaching');
  });

  test('is done on arrival', async () => {
    await loadTrip(640);

    await loadTrip(880);

    expect([replay.alert?.state, countWarnings()]).toEqual(['done', 1]);
  });

  test('warns once after a gap in the data from two stops before to the final approach', async () => {
    await loadTrip(310);
    await loadTrip(500, STOPS, NOT_IN_FEED);

    await loadTrip(840);
    await loadTrip(855);

    expect(countWarnings()).toBe(1);
  });

  test.each([
    ['at', 880, 'Now at D'],
    ['past', 950, 'The train has left D'],
  ])('says so when the first position after a gap is %s the destination', async (_, at, title) => {
    await loadTrip(at);

    expect(replay.notifier.shown.at(-1)?.title).toBe(title);
  });

  test('ignores a position that is older than the latest one', async () => {
    await loadTrip(640);

    await replay.send({ type: 'tripLoaded', trip: buildTrip(STOPS, 100) }, 650);

    expect(replay.alert?.journey?.progress.phase).toBe('finalLeg');
  });

  test('ignores another trip', async () => {
    await loadTrip(640, STOPS, { tripId: 'trip-2' });

    expect(replay.alert?.state).toBe('onBoard');
  });

  test('cannot be dismissed', async () => {
    await replay.send({ type: 'dismissed' });

    expect(replay.alert?.state).toBe('onBoard');
  });

  test('resumes after a restart', async () => {
    await replay.restart();

    await loadTrip(640);

    expect(replay.alert?.state).toBe('approaching');
  });

  test('repeats no notification after a restart', async () => {
    await loadTrip(640);

    await replay.restart();
    await loadTrip(700);

    expect(replay.shownKinds).toEqual(['estimate', 'warning']);
  });

  test.each([
    ['is cancelled', STOPS, { state: 'cancelled' }, 'Your train is cancelled'],
    ['ends early', cancelStops('D', 'E'), {}, 'Your train now ends early'],
    ['skips the destination', cancelStops('D'), {}, "Your train won't stop at D"],
  ])('fails with a notice when the train %s', async (_description, stops, options, title) => {
    await loadTrip(100, stops, options);

    expect(replay.alert?.state).toBe('failed');
    expect(replay.notifier.shown).toMatchObject([{ title }]);
    expect(replay.scheduledSeconds).toEqual({});
  });

  test('fails with a notice when Bluetooth turns off', async () => {
    await replay.send({ type: 'bluetoothChanged', status: 'poweredOff' });

    expect([replay.alert?.state, replay.shownKinds]).toEqual(['failed', ['failure']]);
  });

  test('is done when the feed drops the train after its arrival', async () => {
    await loadTrip(640);

    await loadTrip(1000, STOPS, NOT_IN_FEED);

    expect(replay.alert?.state).toBe('done');
  });

  test('outlasts an hour in a tunnel', async () => {
    await replay.send({ type: 'clockTicked' }, 4500);
    await loadTrip(4510, delayStops(STOPS, 3870, 100));

    expect([replay.alert?.state, countWarnings()]).toEqual(['approaching', 1]);
  });

  test('ends three hours after the expected arrival when no data returns', async () => {
    await replay.send({ type: 'clockTicked' }, 12_000);

    expect(replay.alert?.state).toBe('done');
  });
});

describe('the scheduled estimate', () => {
  beforeEach(() => boardFor('D'));

  test('fires on the vibrating channel of a locked phone, worded as an estimate', () => {
    replay.advanceTo(630);

    expect(replay.notifier.shown).toMatchObject([
      { title: 'D should be the next stop', channel: 'alightAlert' },
    ]);
  });

  test('is shown once by an open app, without waiting for an alarm that can be late', async () => {
    await replay.send({ type: 'clockTicked' }, 622);
    await replay.send({ type: 'clockTicked' }, 627);

    expect(replay.shownKinds).toEqual(['estimate']);
    expect(replay.scheduledSeconds).toEqual({});
  });

  test('does not change the state', async () => {
    await replay.send({ type: 'clockTicked' }, 700);

    expect(replay.alert?.state).toBe('onBoard');
  });

  test('moves with a delay', async () => {
    await loadTrip(100, delayStops(STOPS, 240));

    expect(replay.scheduledSeconds).toEqual({ estimate: 870 });
  });

  test('keeps the last known delay while the train is missing from the feed', async () => {
    await loadTrip(100, delayStops(STOPS, 240));

    await loadTrip(130, STOPS, NOT_IN_FEED);

    expect(replay.scheduledSeconds).toEqual({ estimate: 870 });
  });

  test('is scheduled again when a long delay follows its delivery', async () => {
    await loadTrip(640, delayStops(STOPS, 900, 610));

    expect(replay.scheduledSeconds).toEqual({ estimate: 1530 });
  });

  test('is not scheduled again for a short delay after its delivery', async () => {
    await loadTrip(640, delayStops(STOPS, 60, 610));

    expect(replay.scheduledSeconds).toEqual({});
  });

  test('is replaced by the warning when the train leaves early', async () => {
    await loadTrip(620, delayStops(STOPS, -15));

    expect([replay.shownKinds, replay.scheduledSeconds]).toEqual([['warning'], {}]);
  });

  test('is scheduled again at launch after the system has dropped it', async () => {
    replay.notifier.scheduled.clear();

    await replay.restart();

    expect(replay.scheduledSeconds).toEqual({ estimate: 630 });
  });

  test('fires on time on a phone whose clock is 4 minutes fast', async () => {
    await boardFor('D', -240_000);

    expect(replay.scheduledSeconds).toEqual({ estimate: 630 });
  });

  test('is retried on the next event when the system refuses it', async () => {
    jest.spyOn(replay.notifier, 'schedule').mockRejectedValueOnce(new Error('Refused'));
    await expect(loadTrip(100, delayStops(STOPS, 240))).rejects.toThrow('Refused');

    await replay.send({ type: 'clockTicked' });

    expect(replay.scheduledSeconds).toEqual({ estimate: 870 });
  });
});

describe('with more than 5 minutes after the previous stop', () => {
  beforeEach(() => boardFor('E'));

  test('schedules a second reminder 2 minutes before arrival', () => {
    expect(replay.scheduledSeconds).toEqual({ estimate: 900, reminder: 1380 });
  });

  test('keeps the reminder after the warning', async () => {
    await loadTrip(910);

    expect(replay.scheduledSeconds).toEqual({ reminder: 1380 });
  });

  test('removes every scheduled notification on cancel', async () => {
    await replay.send({ type: 'cancelled' });

    expect([replay.alert?.state, replay.scheduledSeconds]).toEqual(['cancelled', {}]);
  });
});

describe('a remote message', () => {
  const progress = getJourneyProgress(buildTrip(STOPS, 640), 3)!;
  beforeEach(() => boardFor('D'));

  test('warns once although the poll reports the same departure', async () => {
    await replay.send({ type: 'messageReceived', alertId: ALERT_ID, progress }, 645);
    await loadTrip(650);

    expect(countWarnings()).toBe(1);
  });

  test('about an earlier alert is ignored', async () => {
    await replay.send({ type: 'messageReceived', alertId: 'earlier', progress });

    expect(replay.alert?.state).toBe('onBoard');
  });
});
