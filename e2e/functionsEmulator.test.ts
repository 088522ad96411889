import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { boardsResponseSchema } from '@ekimae/contract/live';
import { statusResponseSchema } from '@ekimae/contract/status';
import axios from 'axios';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getEmulatorAdminApp } from '@/dev/backend/adminApp';
import { PROJECT_ID, SMTP_PORT } from '@/dev/backend/emulatorSettings';
import { getLocalUrls } from '@/dev/backend/localUrls';
import { type MailSink, startMailSink } from '@/dev/backend/mailSink';
import { SharedClock } from '@/dev/backend/SharedClock';
import { createTestUser, fetchIdToken } from '@/dev/backend/testUsers';
import { CLOCK_OFFSET_FILE, EMULATOR_DIRECTORY, REPOSITORY_ROOT } from '@/dev/scripts/paths';
import { buildFeed } from '@/dev/testing/buildFeed';
import { TEST_OPERATOR } from '@/dev/testLogins';
import { getMemberReference } from '@/functions/src/members/memberRecords';

const POLL_ATTEMPT_COUNT = 120;
const POLL_INTERVAL_MS = 500;

const { riderApiUrl, operatorApiUrl } = getLocalUrls();
const http = axios.create({ baseURL: riderApiUrl, proxy: false, validateStatus: null });
const adminApp = getEmulatorAdminApp(PROJECT_ID);
let mailSink: MailSink;

/** What `npm run dev:operator` runs. */
function runOperatorCli(...cliArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/scripts/runOperator.ts', ...cliArguments],
    { cwd: REPOSITORY_ROOT },
  );
}

/** Reads until `isSettled`, since other processes apply changes, and returns the last value. */
async function pollUntil<Value>(read: () => Promise<Value>, isSettled: (value: Value) => boolean) {
  let value = await read();
  for (let attempt = 1; attempt < POLL_ATTEMPT_COUNT && !isSettled(value); attempt += 1) {
    await sleep(POLL_INTERVAL_MS);
    value = await read();
  }
  return value;
}

async function registerMember() {
  const login = { email: `${randomUUID()}@example.test`, password: 'member-pass-1' };
  await http.post('/v1/registration/code', { email: login.email });
  const { code } = await mailSink.waitForMessage(login.email);
  await http.post('/v1/registration', {
    ...login,
    code,
    nickname: 'Rider',
    birthYear: 1990,
    consent: true,
  });
  const idToken = await fetchIdToken(login.email, login.password);
  return http.get('/v1/member', { headers: { Authorization: `Bearer ${idToken}` } });
}

beforeAll(async () => {
  mailSink = await startMailSink(SMTP_PORT);
  new SharedClock(CLOCK_OFFSET_FILE).runFrom(Date.parse('2027-01-11T13:45:00+09:00'));
  await createTestUser({ ...TEST_OPERATOR, isOperator: true });
  const feedFile = path.join(EMULATOR_DIRECTORY, 'feed.zip');
  await writeFile(feedFile, buildFeed());
  await runOperatorCli('import-timetable', feedFile);
});

afterAll(() => mailSink.stop());

test('riderApi serves the board of a timetable that the CLI imported', async () => {
  const response = await http.get('/v1/boards', { params: { stationIds: 'A' } });

  const { boards } = boardsResponseSchema.parse(response.data);
  expect(boards[0]?.departures[0]).toMatchObject({ time: '14:00', destination: 'Station C' });
});

test('riderApi serves a status that the CLI published', async () => {
  await runOperatorCli('set-status', 'L1', 'delayed', '--cause', 'Signal check');

  const { statuses } = await pollUntil(
    async () => statusResponseSchema.parse((await http.get('/v1/status')).data),
    (response) => response.statuses.length > 0,
  );
  expect(statuses).toMatchObject([{ lineId: 'L1', state: 'delayed', cause: 'Signal check' }]);
});

test('the CLI fails and names a line that does not exist', async () => {
  const result = runOperatorCli('set-status', 'L9', 'delayed');

  await expect(result).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('L9') });
});

test('operatorApi answers 401 without a token', async () => {
  const response = await http.get('/v1/releases', { baseURL: operatorApiUrl });

  expect(response.status).toBe(401);
});

test('a rider registers with the code that arrives by SMTP', async () => {
  const response = await registerMember();

  expect(response.data).toMatchObject({ nickname: 'Rider', birthYear: 1990 });
});

test('deleting the Auth user triggers the removal of the member record', async () => {
  const { userId } = (await registerMember()).data;
  const reference = getMemberReference(getFirestore(adminApp), userId);

  await getAuth(adminApp).deleteUser(userId);

  const snapshot = await pollUntil(
    () => reference.get(),
    ({ exists }) => !exists,
  );
  expect(snapshot.exists).toBe(false);
});
