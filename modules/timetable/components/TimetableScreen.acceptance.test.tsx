import type { TimetableEntry } from '@ekimae/contract/timetable';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createErrorResponse } from '@/dev/testing/FakeRiderApi';
import { createStatus, createTimetableEntries, TEST_CALENDAR } from '@/dev/testing/railwayFixture';
import { TestApp } from '@/dev/testing/TestApp';

const URL = '/timetable?stationId=sakuragaoka';
const TIMETABLE_PATH = /\/timetables\//;

async function openTimetable(options?: ConstructorParameters<typeof TestApp>[0]) {
  const app = new TestApp(options);
  await app.open(URL);
  return app;
}

/** The list renders from its initial scroll index, so the first label is the first visible row's. */
function getRowLabels(): string[] {
  return within(screen.getByTestId('timetable-list'))
    .getAllByRole('button')
    .map((row) => row.props.accessibilityLabel);
}

async function chooseOption(app: TestApp, name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await app.advanceTime(100);
}

test('acceptance check 6: at 14:07 the first visible row is the first train at or after 14:07', async () => {
  await new TestApp().open('/timetable', { favourites: ['sakuragaoka'] });

  const { data, initialScrollIndex } = screen.UNSAFE_getByType(FlatList).props;
  expect(getRowLabels()[0]).toMatch(/^14:10 Local to Minato Central/);
  expect(data[initialScrollIndex].train.time).toBe('14:10');
  expect(data[1].train.time).toBe('05:00');
});

test('at 23:50 the 24:20 is listed as 00:20, in 30 min, and as the last train', async () => {
  await openTimetable({ time: '2027-01-11T23:49:50+09:00' });

  expect(getRowLabels().at(-1)).toBe(
    '00:20 Local to Minato Central, platform 1, in 30 min, last train',
  );
});

test("at 00:40 on Saturday it shows Friday's weekday timetable from 00:40", async () => {
  const app = new TestApp({ time: '2027-01-16T00:40:00+09:00' });
  const entries = createTimetableEntries('sakuragaoka', 'weekday');
  const lateEntry = { ...entries[0], tripId: 'late', time: '00:45', departureSeconds: 89_100 };
  app.server.on('GET', /\/timetables\/weekday$/, () => ({ entries: [...entries, lateEntry] }));

  await app.open(URL);

  expect(screen.getByRole('radio', { name: 'Weekday · today' })).toBeChecked();
  expect(getRowLabels()[0]).toMatch(/^00:45 /);
});

test('after the last train it says that service has ended, and gives the first train', async () => {
  await openTimetable({ time: '2027-01-12T01:30:00+09:00' });

  expect(screen.getByText('Service has ended')).toBeOnTheScreen();
  expect(screen.getByText('The first train is at 05:00 on Tue 12 Jan.')).toBeOnTheScreen();
});

test('a phone that is 4 minutes fast still lists the train that leaves in 2', async () => {
  await openTimetable({ time: '2027-01-11T14:07:30+09:00', clockSkewMs: 4 * 60_000 });

  expect(getRowLabels()[0]).toMatch(/^14:10 .* in 2 min$/);
});

test('the other day type names its next date, and has no countdowns', async () => {
  const app = await openTimetable();

  await chooseOption(app, 'Holiday');

  expect(screen.getByRole('radio', { name: 'Holiday · Sat 16 Jan' })).toBeChecked();
  expect(getRowLabels()[0]).toBe('14:20 Local to Minato Central, platform 1');
});

test('an interchange lists the chosen line and direction', async () => {
  const app = new TestApp();
  await app.open('/timetable?stationId=shiomi');

  await chooseOption(app, 'Airport Line');

  expect(getRowLabels()[0]).toMatch(/^14:10 Local to Airport/);
});

test('a timetable that was seen once opens after a restart without a connection', async () => {
  const app = await openTimetable();

  await app.setOnline(false);
  await app.restart(URL);

  expect(getRowLabels()[0]).toMatch(/^14:10 /);
});

test('it offers a way back to now when the app resumes hours later', async () => {
  const app = await openTimetable();

  await app.jumpTime(5 * 3_600_000);

  expect(screen.getByRole('button', { name: 'Back to now' })).toBeOnTheScreen();
});

test('a suspended line shows no countdowns', async () => {
  const app = new TestApp();
  app.statuses = [createStatus({ state: 'suspended', cause: 'Typhoon' })];

  await app.open(URL);

  expect(screen.getByText('Main Line suspended · Typhoon')).toBeOnTheScreen();
  expect(screen.queryByText(/^in \d+ min$/)).toBeNull();
});

test('a date outside the timetable says so', async () => {
  const app = new TestApp();
  const days = TEST_CALENDAR.days.map((day) => ({ ...day, scheduleId: null }));
  app.server.on('GET', '/v1/calendar', () => ({ ...TEST_CALENDAR, days }));

  await app.open(URL);

  expect(screen.getByText('Timetable not available')).toBeOnTheScreen();
});

test('a schedule that a new release replaced is looked up again in the calendar', async () => {
  const app = await openTimetable({ time: '2027-01-13T14:07:00+09:00' });
  const days = TEST_CALENDAR.days.map((day) => ({ ...day, scheduleId: `new-${day.dayType}` }));
  app.server.on('GET', '/v1/calendar', () => ({ ...TEST_CALENDAR, days }));
  app.server.on('GET', /\/timetables\/holiday$/, () =>
    createErrorResponse(404, 'unknown_schedule'),
  );

  await chooseOption(app, 'Holiday');
  await app.advanceTime(100);

  expect(getRowLabels()[0]).toMatch(/^14:20 /);
});

test('of 1,500 trains only one screenful is rendered', async () => {
  const app = new TestApp();
  const [entry] = createTimetableEntries('sakuragaoka', 'weekday') as [TimetableEntry];
  const entries = Array.from({ length: 1500 }, (_, index) => {
    const departureSeconds = 18_000 + index * 45;
    const time = new Date(departureSeconds * 1000).toISOString().slice(11, 16);
    return { ...entry, tripId: `trip-${index}`, departureSeconds, time };
  });
  app.server.on('GET', TIMETABLE_PATH, () => ({ entries }));

  await app.open(URL);

  expect(getRowLabels()[0]).toMatch(/^14:07 /);
  expect(getRowLabels().length).toBeLessThan(30);
});
