import { randomBytes } from 'node:crypto';

import { DEVICE_SECRET_HEADER } from '@ekimae/contract/push';
import { DocumentReference, GrpcStatus } from 'firebase-admin/firestore';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { createTestUser } from '@/dev/backend/testUsers';

const logger = { info: jest.fn(), warn: jest.fn(), error: jest.fn() };
let server: DirectBackend;

beforeAll(async () => {
  const config = { smtpUrl: 'smtp://unused.invalid', mailFrom: 'a@example.test', codeHashKey: 'k' };
  server = await startDirectBackend({ config, logger });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

async function createUserHeaders() {
  return { Authorization: `Bearer ${(await createTestUser()).idToken}` };
}

function failReads(): Error {
  const error = Object.assign(new Error('No connection'), { code: GrpcStatus.UNAVAILABLE });
  jest.spyOn(DocumentReference.prototype, 'get').mockRejectedValue(error);
  return error;
}

test('uncached endpoints answer 503 while Firestore does not answer', async () => {
  const { rider, operator } = server;
  const headers = {
    ...(await createUserHeaders()),
    [DEVICE_SECRET_HEADER]: randomBytes(32).toString('hex'),
  };
  jest.spyOn(DocumentReference.prototype, 'get').mockReturnValue(new Promise(() => {}));

  const responses = await Promise.all([
    rider.get('/v1/wallet', { headers }),
    rider.post('/v1/registration/code', { email: 'rider@example.test' }),
    rider.put('/v1/device/lines', { lineIds: [] }, { headers }),
    rider.delete('/v1/device/alert-watch', { headers }),
    operator.get('/v1/releases'),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503, 503]);
});

test('a read that Firestore refuses as unavailable is a 503, logged with its cause', async () => {
  const cause = failReads();

  const { status } = await server.rider.get('/v1/member', { headers: await createUserHeaders() });

  expect(status).toBe(503);
  expect(logger.error.mock.lastCall[1].cause).toBe(cause);
});

test('deleting an account succeeds without Firestore, since the trigger removes the data', async () => {
  jest.spyOn(server.backend.firestore, 'recursiveDelete').mockRejectedValue(new Error('Down'));

  const response = await server.rider.delete('/v1/member', { headers: await createUserHeaders() });

  expect(response.status).toBe(200);
});
