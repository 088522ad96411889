import { statusResponseSchema } from '@ekimae/contract/status';

import { createStatus, TEST_NETWORK, TEST_TIME } from '@/dev/testing/railwayFixture';

import { summariseStatus } from './summariseStatus';

const getSummary = (statuses, selectedLineId = 'main') =>
  summariseStatus(TEST_NETWORK.lines, statuses, selectedLineId).text;

test('reads "Normal service" when every line is normal', () => {
  expect(getSummary([createStatus(), createStatus({ lineId: 'airport' })])).toBe('Normal service');
});

test('a line with no published status never reads as normal', () => {
  expect(getSummary([createStatus()], 'airport')).toBe('No service status published');
});

test('names the line when only the selected one is known to be normal', () => {
  expect(getSummary([createStatus()])).toBe('Normal service on Main Line');
});

test("shows a disruption on the station's other line", () => {
  const statuses = [
    createStatus(),
    createStatus({ lineId: 'airport', state: 'partial', cause: 'Wind' }),
  ];

  expect(getSummary(statuses)).toBe('Airport Line partly suspended · Wind');
});

test('counts further disruptions', () => {
  const statuses = [
    createStatus({ state: 'delayed' }),
    createStatus({ lineId: 'airport', state: 'suspended' }),
  ];

  expect(getSummary(statuses)).toBe('Main Line delayed (+1 more)');
});

test('a state and a field from a later server give a service notice', () => {
  const body = {
    observedAt: TEST_TIME,
    statuses: [createStatus({ state: 'diverted', cause: 'Works', severity: 2 })],
  };

  expect(getSummary(statusResponseSchema.parse(body).statuses)).toBe(
    'Main Line service notice · Works',
  );
});
