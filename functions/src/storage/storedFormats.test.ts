import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';

// Written by the functions in format version 1. Every later release must read it: never regenerate it.
import version1Documents from './version1Documents.json';

let server: DirectBackend;

beforeAll(async () => {
  server = await startDirectBackend({ time: '2027-01-11T13:00:00+09:00' });
  const documents: Record<string, object> = JSON.parse(
    JSON.stringify(version1Documents),
    (_key, value) => (value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64')),
  );
  for (const [path, data] of Object.entries(documents)) {
    await server.backend.firestore.doc(path).set(data);
  }
});
afterAll(() => server.stop());

describe('data stored in format version 1', () => {
  test('gives its trains', async () => {
    const { data } = await server.rider.get('/v1/boards?stationIds=A');

    expect(data.boards[0].departures[0]).toMatchObject({ time: '14:00', destination: 'Station C' });
  });

  test('gives its content', async () => {
    const { data } = await server.rider.get('/v1/stations/A');

    expect(data.shops).toMatchObject([{ name: 'Kiosk' }]);
  });

  test('gives its buses', async () => {
    const { data } = await server.rider.get('/v1/stations/A/buses');

    expect(data.stops[0].departures[0]).toMatchObject({ time: '15:00', route: '11' });
  });
});
