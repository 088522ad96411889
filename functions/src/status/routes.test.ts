import { statusResponseSchema } from '@ekimae/contract/status';

import { startDirectBackend } from '@/dev/backend/directBackend';
import { importFeed } from '@/dev/testing/buildFeed';
import { runTestCli } from '@/dev/testing/runTestCli';

import { STATUS_CHANGES_COLLECTION } from './StatusStore';

let server;

beforeEach(async () => {
  server = await startDirectBackend({ time: '2027-01-11T05:07:08Z' });
  await importFeed(server);
});
afterEach(() => server.stop());

const setStatus = (body, lineId = 'L1') => server.operator.put(`/v1/lines/${lineId}/status`, body);
const getStatus = async () =>
  statusResponseSchema.parse((await server.rider.get('/v1/status')).data);

async function listChanges() {
  const { docs } = await server.backend.firestore.collection(STATUS_CHANGES_COLLECTION).get();
  return docs.map((document) => ({ id: document.id, ...document.data() }));
}

test('a line with no published status is absent', async () => {
  expect(await getStatus()).toEqual({ observedAt: '2027-01-11T05:07:00Z', statuses: [] });
});

test('riders get the published state, cause and time', async () => {
  await getStatus();

  await setStatus({ state: 'delayed', cause: ' 強風 <b> ' });

  expect((await getStatus()).statuses).toMatchObject([
    { lineId: 'L1', state: 'delayed', cause: '強風 <b>', updatedAt: '2027-01-11T05:07:08Z' },
  ]);
});

test('a change is recorded under its message id, with an expiry', async () => {
  const { data } = await setStatus({ state: 'suspended', cause: 'Flooding' });

  const [change] = await listChanges();

  expect(change).toMatchObject({ ...data.status, id: data.status.messageId, lineName: 'Line L1' });
  expect(change.expiresAt.toDate()).toEqual(new Date('2027-01-18T05:07:08Z'));
});

test('publishing the same status three times is one change', async () => {
  const body = { state: 'delayed', cause: 'Wind' };
  const first = await setStatus(body);
  server.clock.advanceBy(60_000);

  await setStatus(body);
  const third = await setStatus(body);

  expect(third.data).toEqual({ status: first.data.status, isChanged: false });
  expect(await listChanges()).toHaveLength(1);
});

test('a new cause, and a return to normal, are each a change', async () => {
  await setStatus({ state: 'delayed', cause: 'Wind' });

  await setStatus({ state: 'delayed', cause: 'Snow' });
  await setStatus({ state: 'normal' });

  expect(await listChanges()).toHaveLength(3);
  expect((await getStatus()).statuses).toMatchObject([{ state: 'normal', cause: '' }]);
});

test('a first status of normal records no change', async () => {
  await setStatus({ state: 'normal' });

  expect(await listChanges()).toEqual([]);
});

test.each([
  ['state', { state: 'late' }],
  ['cause', { state: 'delayed', cause: 'x'.repeat(201) }],
])('an invalid %s is refused by name', async (field, body) => {
  const { status, data } = await setStatus(body);

  expect([status, data.error.message]).toEqual([400, expect.stringContaining(`${field}:`)]);
});

test('set-status publishes a status', async () => {
  const result = await runTestCli(server, ['set-status', 'L1', 'partial', '--cause', 'Works']);

  expect(result).toMatchObject({ exitCode: 0, stdout: 'Line L1 is now partial.\n' });
  expect((await getStatus()).statuses).toMatchObject([{ state: 'partial', cause: 'Works' }]);
});

test('set-status fails for an unknown line, and lists the lines', async () => {
  const { exitCode, stderr } = await runTestCli(server, ['set-status', 'L9', 'normal']);

  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('Lines: L1 (Line L1)')]);
});
