import fc from 'fast-check';

import { AlertReplay, buildTrip, delayStops, type StopSpec } from '@/dev/testing/alertJourney';

const POLL_INTERVAL_SECONDS = 45;
const BOARDED_SECONDS = 20;

const pollArbitrary = fc.record({
  /** `repeated` and `outOfOrder` deliver an earlier response again. */
  outcome: fc.constantFrom('fresh', 'fresh', 'offline', 'notInFeed', 'repeated', 'outOfOrder'),
  isRestarted: fc.nat(9).map((value) => value === 9),
});

const journeyArbitrary = fc.record({
  direction: fc.constantFrom('up', 'down'),
  legs: fc.array(
    fc.record({
      runSeconds: fc.integer({ min: 60, max: 600 }),
      dwellSeconds: fc.integer({ min: 0, max: 60 }),
    }),
    { minLength: 2, maxLength: 6 },
  ),
  destinationSelector: fc.nat(),
  /** The feed shows the delay only from the moment that it happens. */
  delay: fc.record({ atSeconds: fc.integer({ min: 30, max: 2_000 }), seconds: fc.nat(900) }),
  /** Repeats for the length of the journey. */
  polls: fc.array(pollArbitrary, { minLength: 1, maxLength: 25, size: 'max' }),
  /** No app code runs from this time on. */
  lockedAtSeconds: fc.option(fc.nat(2_000), { freq: 3, nil: Infinity }),
  clockOffsetMs: fc.integer({ min: -300_000, max: 300_000 }),
});
type GeneratedJourney = typeof journeyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function buildStops({ legs, direction }: GeneratedJourney): StopSpec[] {
  const stationIds = Array.from(direction === 'down' ? 'ABCDEFG' : 'GFEDCBA');
  const stops = [{ stationId: stationIds[0]!, arrival: 0, departure: 30 }];
  for (const { runSeconds, dwellSeconds } of legs) {
    const arrival = stops.at(-1)!.departure + runSeconds;
    stops.push({
      stationId: stationIds[stops.length]!,
      arrival,
      departure: arrival + dwellSeconds,
    });
  }
  return stops;
}

async function replayJourney(journey: GeneratedJourney) {
  const { direction, delay, polls } = journey;
  const timetable = buildStops(journey);
  const actualStops = delayStops(timetable, delay.seconds, delay.atSeconds);
  const destinationIndex = 1 + (journey.destinationSelector % journey.legs.length);
  const { stationId, arrival } = actualStops[destinationIndex]!;
  const previousDeparture = actualStops[destinationIndex - 1]!.departure;
  const observeTrip = (seconds: number) =>
    buildTrip(seconds >= delay.atSeconds ? actualStops : timetable, seconds, { direction });

  const replay = new AlertReplay(journey.clockOffsetMs);
  let seconds = BOARDED_SECONDS;
  let pollIndex = 0;
  let hasSeenFinalLeg = false;

  /** Resolves with the kinds of notification that were displayed before `endSeconds`. */
  async function pollUntil(endSeconds: number) {
    const lastSeconds = Math.min(endSeconds, journey.lockedAtSeconds);
    for (; seconds < lastSeconds; seconds += POLL_INTERVAL_SECONDS) {
      const { outcome, isRestarted } = polls[pollIndex++ % polls.length]!;
      const trip = {
        fresh: observeTrip(seconds),
        offline: null,
        notInFeed: buildTrip(timetable, seconds, { state: 'scheduled', hasPosition: false }),
        repeated: observeTrip(Math.max(seconds - POLL_INTERVAL_SECONDS, 0)),
        outOfOrder: observeTrip(Math.max(seconds - 4 * POLL_INTERVAL_SECONDS, 0)),
      }[outcome];
      if (isRestarted) await replay.restart();
      await replay.send(trip ? { type: 'tripLoaded', trip } : { type: 'clockTicked' }, seconds);
      hasSeenFinalLeg ||= outcome === 'fresh' && seconds >= previousDeparture && seconds < arrival;
    }
    replay.advanceTo(endSeconds - 1);
    return replay.shownKinds;
  }

  await replay.board(stationId, observeTrip(0));
  const kindsBeforeFinalLeg = await pollUntil(previousDeparture);
  const kindsBeforeArrival = await pollUntil(arrival);
  const allKinds = await pollUntil(arrival + 180);
  return { kindsBeforeFinalLeg, kindsBeforeArrival, allKinds, hasSeenFinalLeg };
}

test('on 1,000 generated journeys, the rider is warned before arrival, and by position at most once', async () => {
  const property = fc.asyncProperty(journeyArbitrary, async (journey) => {
    const result = await replayJourney(journey);

    const expectedKind = result.hasSeenFinalLeg ? /warning/ : /warning|estimate/;
    expect(result.kindsBeforeArrival).toContainEqual(expect.stringMatching(expectedKind));
    expect(result.kindsBeforeFinalLeg).not.toContain('warning');
    expect(result.allKinds.filter((kind) => kind === 'warning').length).toBeLessThanOrEqual(1);
  });

  await fc.assert(property, { seed: 20270111, numRuns: 1_000 });
});
