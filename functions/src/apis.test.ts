import { startDirectBackend } from '@/dev/backend/directBackend';
import { createTestUser } from '@/dev/backend/testUsers';

const TIME = '2027-01-11T05:07:00Z';
let server;

beforeAll(async () => {
  server = await startDirectBackend({ time: TIME });
});
afterAll(() => server.stop());

function getWithAuthorization(authorization) {
  return server.operator.get('/v1/releases', { headers: { Authorization: authorization } });
}

describe('operatorApi', () => {
  test('answers 401 without a token', async () => {
    const response = await getWithAuthorization(null);

    expect([response.status, response.data.error.code]).toEqual([401, 'unauthenticated']);
  });

  test('answers 401 to a malformed token', async () => {
    const response = await getWithAuthorization('Bearer malformed');

    expect(response.status).toBe(401);
  });

  test('answers 403 to a user without the operator role', async () => {
    const { idToken } = await createTestUser();

    const response = await getWithAuthorization(`Bearer ${idToken}`);

    expect([response.status, response.data.error.code]).toEqual([403, 'forbidden']);
  });
});

describe('riderApi', () => {
  test('sends the server time with an error response', async () => {
    const response = await server.rider.get('/v1/unknown');

    expect(response.headers['x-server-time']).toBe(String(Date.parse(TIME)));
  });

  test('refuses a body over the limit and names the limit', async () => {
    const response = await server.rider.post('/v1/unknown', { text: 'x'.repeat(20_000) });

    expect(response.status).toBe(413);
    expect(response.data.error.message).toContain('the limit is 16384');
  });

  test('answers 400 to a malformed path', async () => {
    const response = await server.rider.get('/v1/trips/%E0%A4%A');

    expect([response.status, response.data.error.code]).toEqual([400, 'invalid_request']);
  });
});
