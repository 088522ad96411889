import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { LOOPBACK_HOST } from '@/dev/backend/emulatorSettings';
import { type MailSink, startMailSink } from '@/dev/backend/mailSink';
import { createTestMember } from '@/dev/backend/testMembers';
import { createTestUser, fetchIdToken } from '@/dev/backend/testUsers';

const PROFILE = { password: 'platform9', nickname: 'Rider', birthYear: 1990, consent: true };
const MINUTE_MS = 60_000;

const failingSmtpServer = createServer((socket) => socket.end('421 Service not available\r\n'));

let failingSmtpUrl: string;
let sink: MailSink;
let server: DirectBackend;
let email: string;
let clientConfig: object;

beforeAll(async () => {
  await once(failingSmtpServer.listen(0, LOOPBACK_HOST), 'listening');
  failingSmtpUrl = `smtp://${LOOPBACK_HOST}:${(failingSmtpServer.address() as AddressInfo).port}`;
  sink = await startMailSink();
  server = await startDirectBackend({
    time: '2027-01-11T05:07:00Z',
    config: { mailFrom: 'Ekimae <members@example.test>', codeHashKey: 'test-key' },
    logger: { info() {}, warn() {}, error() {} },
  });
});
afterAll(() => Promise.all([server.stop(), sink.stop(), failingSmtpServer.close()]));
beforeEach(() => {
  server.backend.config.smtpUrl = sink.smtpUrl;
  email = createEmail();
  const clientAddress = `2001:db8:${randomBytes(2).toString('hex')}::1`;
  clientConfig = { headers: { 'X-Forwarded-For': clientAddress } };
});
afterEach(() => jest.restoreAllMocks());

const createEmail = () => `${randomUUID()}@example.test`;
const getOutcome = ({ status, data }) => data.error?.code ?? status;
const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');

function requestCode(address = email) {
  return server.rider.post('/v1/registration/code', { email: address }, clientConfig);
}

async function receiveCode(): Promise<string> {
  await requestCode();
  return (await sink.waitForMessage(email)).code!;
}

function register(code: string, overrides = {}) {
  const body = { ...PROFILE, email, code, ...overrides };
  return server.rider.post('/v1/registration', body, clientConfig);
}

async function submitWrongCodes(code: string, count: number) {
  for (let index = 0; index < count; index += 1) await register(getWrongCode(code));
}

async function findUsers() {
  return (await server.backend.auth.getUsers([{ email }])).users;
}

async function fetchMember(idToken: string) {
  return server.rider.get('/v1/member', { headers: { Authorization: `Bearer ${idToken}` } });
}

describe('requesting a code', () => {
  test('mails six digits and creates no user', async () => {
    const code = await receiveCode();

    expect(code).toMatch(/^\d{6}$/);
    expect(await findUsers()).toEqual([]);
  });

  test('stores neither the code nor the address', async () => {
    const code = await receiveCode();

    const snapshot = await server.backend.firestore.collection('registrationCodes').get();

    const stored = JSON.stringify(snapshot.docs.map((document) => [document.id, document.data()]));
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });

  test('answers the same for a member, at both steps', async () => {
    const member = await createTestMember(server.backend);
    const unregisteredResponse = await requestCode();
    const { code } = await sink.waitForMessage(email);

    const memberResponse = await requestCode(member.email);
    const memberTry = await register(getWrongCode(code!), { email: member.email });

    expect(memberResponse).toMatchObject({ status: 202, data: unregisteredResponse.data });
    expect(memberTry.data).toEqual((await register(getWrongCode(code!))).data);
  });

  test.each([
    ['a member', () => createTestMember(server.backend)],
    ['an operator', () => createTestUser({ isOperator: true })],
  ])('mails %s a sign-in reminder without a code', async (_kind, createUser) => {
    const user = await createUser();

    await requestCode(user.email);

    const mail = await sink.waitForMessage(user.email);
    expect(mail).toMatchObject({ subject: 'You already have an Ekimae account', code: null });
  });

  test('keeps markup in a nickname as text', async () => {
    const member = await createTestMember(server.backend, '<b>Aki</b> & co');

    await requestCode(member.email);

    const mail = await sink.waitForMessage(member.email);
    expect(mail).toMatchObject({ text: expect.stringContaining('<b>Aki</b> & co'), html: null });
  });

  test.each(['a@example.test, b@example.test', 'a@example.test\r\nBcc: b@example.test', ''])(
    'refuses the address %j',
    async (address) => {
      expect(getOutcome(await requestCode(address))).toBe('invalid_request');
    },
  );

  test('refuses a resend within a minute, and says how long to wait', async () => {
    await requestCode();
    server.clock.advanceBy(45_000);

    const response = await requestCode();

    expect([getOutcome(response), response.headers['retry-after']]).toEqual([
      'resend_too_soon',
      '15',
    ]);
  });

  test('refuses the ninth mail to one address in a day', async () => {
    for (let index = 0; index < 8; index += 1) {
      await requestCode();
      server.clock.advanceBy(MINUTE_MS);
    }

    expect(getOutcome(await requestCode())).toBe('rate_limited');
  });

  test('refuses the 31st request of one client in an hour', async () => {
    for (let index = 0; index < 30; index += 1) await requestCode();

    expect(getOutcome(await requestCode(createEmail()))).toBe('rate_limited');
  });

  test('answers 503 and stores no code while SMTP is down', async () => {
    server.backend.config.smtpUrl = failingSmtpUrl;

    const response = await requestCode();

    expect([response.status, getOutcome(response)]).toEqual([503, 'mail_unavailable']);
    expect(getOutcome(await register('123456'))).toBe('code_expired');
  });

  test('needs no resend wait after SMTP was down', async () => {
    server.backend.config.smtpUrl = failingSmtpUrl;
    await requestCode();
    server.backend.config.smtpUrl = sink.smtpUrl;

    expect(getOutcome(await requestCode())).toBe(202);
  });
});

describe('registering', () => {
  test('returns a custom token for the new member', async () => {
    const response = await register(await receiveCode());

    const claims = Buffer.from(response.data.customToken.split('.')[1], 'base64url').toString();
    const member = await fetchMember(await fetchIdToken(email, PROFILE.password));
    expect(member.data).toEqual({
      userId: JSON.parse(claims).uid,
      email,
      nickname: 'Rider',
      birthYear: 1990,
      createdAt: expect.any(String),
    });
  });

  test('accepts spaces and capitals in the address, and full-width digits in the code', async () => {
    const code = await receiveCode();
    const fullWidthCode = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!);

    const response = await register(fullWidthCode, { email: ` ${email.toUpperCase()} ` });

    expect(response.status).toBe(201);
  });

  test('keeps the code valid after an invalid profile', async () => {
    const code = await receiveCode();

    const refusal = await register(code, { password: 'lettersonly' });

    expect(refusal.data.error.message).toBe('password: Include at least one digit');
    expect(getOutcome(await register(code))).toBe(201);
  });

  test('refuses a wrong code and creates no user', async () => {
    const response = await register(getWrongCode(await receiveCode()));

    expect(getOutcome(response)).toBe('code_incorrect');
    expect(await findUsers()).toEqual([]);
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await receiveCode();
    server.clock.advanceBy(10 * MINUTE_MS);

    expect(getOutcome(await register(code))).toBe('code_expired');
  });

  test('refuses the correct code after 5 wrong tries', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 5);

    expect(getOutcome(await register(code))).toBe('code_locked');
  });

  test('judges only 5 of 12 concurrent wrong tries', async () => {
    const wrongCode = getWrongCode(await receiveCode());

    const responses = await Promise.all(Array.from({ length: 12 }, () => register(wrongCode)));

    expect(responses.map(getOutcome).sort()).toEqual([
      ...Array(5).fill('code_incorrect'),
      ...Array(7).fill('code_locked'),
    ]);
  });

  test('locks the address for a day after 10 wrong tries across resends', async () => {
    let code = '';
    for (const wrongTryCount of [4, 4, 2]) {
      code = await receiveCode();
      await submitWrongCodes(code, wrongTryCount);
      server.clock.advanceBy(MINUTE_MS);
    }

    const outcomes = [getOutcome(await register(code)), getOutcome(await requestCode())];
    server.clock.advanceBy(24 * 60 * MINUTE_MS);

    expect(outcomes).toEqual(['address_locked', 'address_locked']);
    expect(getOutcome(await register(await receiveCode()))).toBe(201);
  });

  test('accepts one of concurrent requests with the correct code', async () => {
    const code = await receiveCode();

    const responses = await Promise.all([register(code), register(code), register(code)]);

    expect(responses.map(getOutcome).sort()).toEqual([201, 'code_used', 'code_used']);
  });

  test('leaves a password sign-in when the response is lost', async () => {
    const code = await receiveCode();
    await register(code);

    const retry = await register(code);

    expect(getOutcome(retry)).toBe('code_used');
    expect((await fetchMember(await fetchIdToken(email, PROFILE.password))).status).toBe(200);
  });

  test('keeps the code valid when Auth fails', async () => {
    const code = await receiveCode();
    jest.spyOn(server.backend.auth, 'createUser').mockRejectedValueOnce(new Error('unavailable'));

    const outcomes = [getOutcome(await register(code)), getOutcome(await register(code))];

    expect(outcomes).toEqual(['internal', 201]);
  });

  test('replaces a user that was created through the public Auth API', async () => {
    const previousUser = await createTestUser({ email });

    const response = await register(await receiveCode());

    expect(response.status).toBe(201);
    expect((await fetchMember(previousUser.idToken)).status).toBe(401);
  });

  test('does not replace a user that became an operator after the code was sent', async () => {
    const code = await receiveCode();
    const operator = await createTestUser({ email, isOperator: true });

    const response = await register(code);

    expect(getOutcome(response)).toBe('already_registered');
    expect(await findUsers()).toMatchObject([{ uid: operator.userId }]);
  });
});
