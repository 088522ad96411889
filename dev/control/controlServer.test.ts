import type { PositionsResponse } from '@ekimae/contract/live';
import type { Network } from '@ekimae/contract/network';
import axios, { type AxiosInstance } from 'axios';

import { startTestRailway, type TestRailway } from '@/e2e/support/TestRailway';

import type { ControlState } from './controlState';

let railway: TestRailway;
let control: AxiosInstance;

async function fetchMainLinePositions(): Promise<PositionsResponse> {
  return (await railway.target.rider.get('/v1/lines/main/positions')).data;
}

beforeAll(async () => {
  // Far from the default time, since the sample must be valid around any date.
  railway = await startTestRailway({ time: '2031-07-16T08:30:00+09:00' });
  control = axios.create({ baseURL: railway.controlUrl, proxy: false, validateStatus: null });
});
afterAll(() => railway.stop());

test('the sample network supports the alighting alert on the Main Line only', async () => {
  const { data: network } = await railway.target.rider.get<Network>('/v1/network');

  const supportedLines = network.lines.filter((line) => line.alightAlertSupported);
  expect(supportedLines.map(({ name }) => name)).toEqual(['Main Line']);
});

test('/line-status changes one line and leaves the others normal', async () => {
  const { data } = await control.post<ControlState>('/line-status', {
    lineId: 'airport',
    state: 'delayed',
  });

  expect(data.lines.map(({ state }) => state)).toEqual(['normal', 'delayed', 'normal', 'normal']);
});

test('/clock moves the backend and its trains forward', async () => {
  const expectedMs = railway.server.clock.getNowMs() + 6 * 60_000;

  await control.post('/clock', { advanceMin: 6 });

  const { observedAt } = await fetchMainLinePositions();
  expect(Date.parse(observedAt ?? '')).toBe(expectedMs);
});

test('/train-delay delays the trains that are running on the line', async () => {
  await control.post('/train-delay', { lineId: 'main', delayMin: 15 });

  const { positions } = await fetchMainLinePositions();
  expect(positions.map(({ delayMin }) => delayMin)).toContain(15);
});

test('/sample-events switches the events on', async () => {
  const { data } = await control.post<ControlState>('/sample-events', { isEnabled: true });

  expect(data.areSampleEventsEnabled).toBe(true);
});

test('/state has the last e-mailed code', async () => {
  const email = `${railway.server.firestoreProjectId}@example.test`;
  await railway.target.rider.post('/v1/registration/code', { email });
  const { code } = await railway.mailSink.waitForMessage(email);

  const { data } = await control.get<ControlState>('/state');

  expect(data.lastEmailCode).toBe(code);
});

test('a command with an invalid value answers 400 and names the field', async () => {
  const response = await control.post('/clock', { advanceMin: -1 });

  expect([response.status, response.data]).toEqual([400, expect.stringContaining('advanceMin')]);
});
