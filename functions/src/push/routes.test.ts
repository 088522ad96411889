import { createHash, randomBytes } from 'node:crypto';

import { DEVICE_LIFETIME_DAYS, DEVICE_SECRET_HEADER } from '@ekimae/contract/push';
import { millisecondsInDay } from 'date-fns/constants';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';

import { authenticateDevice, getDevices } from './devices';
import { MAX_DEVICE_UPDATES_PER_HOUR, MAX_NEW_DEVICES_PER_HOUR } from './routes';

const TOKEN = { platform: 'android', value: 'fcm:token-1' };
let server: DirectBackend;

beforeAll(async () => {
  server = await startDirectBackend({ time: '2027-01-11T05:07:00Z' });
});
afterAll(() => server.stop());

const createSecret = () => randomBytes(32).toString('hex');
const hashSecret = (secret: string) => createHash('sha256').update(secret).digest('hex');

function putDevice(secret: string, field: string, body: object, clientAddress = '203.0.113.1') {
  const headers = { [DEVICE_SECRET_HEADER]: secret, 'X-Forwarded-For': clientAddress };
  return server.rider.put(`/v1/device/${field}`, body, { headers });
}

async function readDevice(secret: string) {
  return (await getDevices(server.backend).doc(hashSecret(secret)).get()).data();
}

function authenticateSecret(secret: string) {
  return authenticateDevice(server.backend, { get: () => secret });
}

describe('device registration', () => {
  test('stores the token and lines under the hash of the secret', async () => {
    const secret = createSecret();

    await putDevice(secret, 'token', TOKEN);
    await putDevice(secret, 'lines', { lineIds: ['main'] });

    expect(await readDevice(secret)).toEqual({
      version: 1,
      token: TOKEN,
      lineIds: ['main'],
      expiresAt: expect.anything(),
    });
  });

  test('replaces the lines on an opt-out', async () => {
    const secret = createSecret();
    await putDevice(secret, 'lines', { lineIds: ['main', 'hill'] });

    await putDevice(secret, 'lines', { lineIds: [] });

    expect(await readDevice(secret)).toMatchObject({ lineIds: [] });
  });

  test('leaves a registration unchanged when another secret sends its token or id', async () => {
    const ownerSecret = createSecret();
    await putDevice(ownerSecret, 'token', TOKEN);
    await putDevice(ownerSecret, 'lines', { lineIds: ['main'] });

    await putDevice(createSecret(), 'token', TOKEN);
    await putDevice(hashSecret(ownerSecret), 'lines', { lineIds: [] });

    expect(await readDevice(ownerSecret)).toMatchObject({ token: TOKEN, lineIds: ['main'] });
  });

  test.each(['', 'short', 'Z'.repeat(64)])('answers 401 to the secret "%s"', async (secret) => {
    const response = await putDevice(secret, 'token', TOKEN);

    expect([response.status, response.data.error.code]).toEqual([401, 'unauthenticated']);
  });

  test.each([
    ['token', { platform: 'web', value: 'a' }, 'platform'],
    ['token', { platform: 'ios', value: '' }, 'value'],
    ['token', { platform: 'ios', value: 'a'.repeat(513) }, 'value'],
    ['lines', { lineIds: Array(201).fill('main') }, 'lineIds'],
  ])('answers 400 to an invalid %s body (%#) and names the field', async (path, body, field) => {
    const response = await putDevice(createSecret(), path, body);

    expect(response.status).toBe(400);
    expect(response.data.error.message).toContain(field);
  });
});

describe('authenticateDevice', () => {
  test('rejects an unregistered secret', async () => {
    await expect(authenticateSecret(createSecret())).rejects.toMatchObject({ status: 401 });
  });

  test('rejects a registration that was not renewed', async () => {
    const secret = createSecret();
    await putDevice(secret, 'token', TOKEN);

    server.clock.advanceBy(DEVICE_LIFETIME_DAYS * millisecondsInDay);

    await expect(authenticateSecret(secret)).rejects.toMatchObject({ code: 'unknown_device' });
  });

  test('accepts a registration that a later write renewed', async () => {
    const secret = createSecret();
    await putDevice(secret, 'token', TOKEN);
    server.clock.advanceBy((DEVICE_LIFETIME_DAYS - 1) * millisecondsInDay);
    await putDevice(secret, 'lines', { lineIds: ['main'] });

    server.clock.advanceBy(2 * millisecondsInDay);

    await expect(authenticateSecret(secret)).resolves.toBe(hashSecret(secret));
  });
});

describe('rate limits', () => {
  test('past its limit, an address can update devices but not create them', async () => {
    const clientAddress = '203.0.113.2';
    const secrets = Array.from({ length: MAX_NEW_DEVICES_PER_HOUR }, createSecret);
    for (const secret of secrets) await putDevice(secret, 'token', TOKEN, clientAddress);

    const creation = await putDevice(createSecret(), 'token', TOKEN, clientAddress);
    const update = await putDevice(secrets[0], 'token', TOKEN, clientAddress);

    expect([creation.status, update.status]).toEqual([429, 204]);
  });

  test('answers 429 to a device past its update limit', async () => {
    const secret = createSecret();
    for (let count = 0; count <= MAX_DEVICE_UPDATES_PER_HOUR; count++) {
      await putDevice(secret, 'token', TOKEN);
    }

    const response = await putDevice(secret, 'token', TOKEN);

    expect([response.status, response.data.error.code]).toEqual([429, 'rate_limited']);
  });
});
