import { createMessagePoster, TrainSimulator } from './TrainSimulator';
import { startDirectBackend } from '../backend/directBackend';
import { importFeed } from '../testing/buildFeed';

let server;

beforeAll(async () => {
  server = await startDirectBackend({ time: '2027-01-11T14:05:00+09:00' });
  await importFeed(server);
});
afterAll(() => server.stop());

function createSimulator(postMessage = createMessagePoster(server.operator)) {
  return new TrainSimulator({
    releases: server.backend.releases,
    clock: server.clock,
    postMessage,
  });
}

test('a snapshot reaches riders through operatorApi, with its override', async () => {
  const simulator = createSimulator();
  simulator.setOverride('down-1', { delayMin: 3 });

  await simulator.postSnapshot();

  const { data } = await server.rider.get('/v1/lines/L1/positions');
  expect(data.positions).toMatchObject([
    { trainId: 'down-1', vehicleId: 'L1-Train-1', delayMin: 3 },
  ]);
});

test('cancelling the only running train is accepted', async () => {
  const simulator = createSimulator();
  simulator.setOverride('down-1', { isCancelled: true });

  await simulator.postSnapshot();

  expect((await server.rider.get('/v1/trips/down-1')).data.state).toBe('cancelled');
});

test('the loop reports a failed post and continues', async () => {
  const errors = [];
  const simulator = createSimulator(() => Promise.reject(new Error('refused')));

  await new Promise((resolve) => {
    const onError = (error) => errors.push(error.message) === 2 && resolve(stop());
    const stop = simulator.start({ intervalMs: 1, onError });
  });

  expect(errors).toEqual(['refused', 'refused']);
});
