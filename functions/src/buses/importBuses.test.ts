import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { buildBusFeed } from '@/dev/testing/buildBusFeed';
import { importFeed, type TestFeed } from '@/dev/testing/buildFeed';

import { importBuses } from './importBuses';

let server: DirectBackend;

beforeEach(async () => {
  server = await startDirectBackend({ time: '2027-01-11T14:07:00+09:00' });
  await importFeed(server);
  await importBusFeed();
});
afterEach(() => server.stop());

function importBusFeed(feed?: TestFeed) {
  const zip = buildBusFeed([{ id: 's', metres: 80 }], feed);
  return importBuses(server.backend, zip, { dryRun: false, allowExpired: false });
}

test.each([
  [
    'lists past holidays',
    '20270201',
    { 'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20260101,1\n' },
  ],
  ['says so in feed_info.txt', '20260101', { 'feed_info.txt': 'feed_start_date\n20270201\n' }],
])('a feed for next month that %s is scheduled', async (_description, startDate, tables) => {
  const report = await importBusFeed({ startDate, tables });

  expect(report).toMatchObject({ isScheduled: true, startDate: '2027-02-01' });
});

test('staff are told of a scheduled feed that an import replaces', async () => {
  await importBusFeed({ startDate: '20270201' });

  const { warnings } = await importBusFeed();

  expect(warnings).toEqual([expect.stringContaining('scheduled from 2027-02-01')]);
});
