import { buildTestRelease } from '@/dev/testing/buildTestRelease';

const TRIPS = ['weekday', 'weekend'].map((id) => ({
  id,
  serviceId: id,
  calls: ['A 08:00', 'B 08:10'],
}));
const JANUARY = { trips: TRIPS, startDate: '20270101', endDate: '20270131' };

const formatExceptions = (rows) => ['service_id,date,exception_type', ...rows].join('\n');

function importWithExceptions(rows, { networkYaml, ...feed } = {}) {
  const tables = { 'calendar_dates.txt': formatExceptions(rows), ...feed.tables };
  return buildTestRelease({ ...JANUARY, ...feed, tables }, { networkYaml });
}

const listDayTypes = (active, dates) => dates.map((date) => active.getServiceDay(date).dayType);

describe('a date is a holiday', () => {
  test('on Saturday and Sunday only, where the same trains run every day', async () => {
    const { active } = await buildTestRelease();

    const dayTypes = listDayTypes(active, ['2027-01-15', '2027-01-16', '2027-01-17']);

    expect(dayTypes).toEqual(['weekday', 'holiday', 'holiday']);
  });

  test('when the feed runs its weekend service, whose schedule it then shares', async () => {
    const { active } = await importWithExceptions(['weekday,20270111,2', 'weekend,20270111,1']);

    const [monday, sunday] = ['2027-01-11', '2027-01-10'].map((date) => active.getServiceDay(date));

    expect([monday.dayType, monday.scheduleId]).toEqual(['holiday', sunday.scheduleId]);
  });

  test('when a feed without calendar.txt runs its weekend service', async () => {
    const rows = [
      ...['09', '10', '11', '16', '17'].map((day) => `weekend,202701${day},1`),
      ...['08', '12', '13', '14', '15'].map((day) => `weekday,202701${day},1`),
    ];

    const { active } = await importWithExceptions(rows, { tables: { 'calendar.txt': null } });

    expect(listDayTypes(active, ['2027-01-11', '2027-01-12'])).toEqual(['holiday', 'weekday']);
  });

  test('when the operator lists it, with a warning if weekday trains run', async () => {
    const { active, warnings } = await importWithExceptions([], {
      networkYaml: 'holidays: [2027-01-11]',
    });

    expect(active.getServiceDay('2027-01-11').dayType).toBe('holiday');
    expect(warnings).toEqual([
      '2027-01-11 is listed as a holiday, but the feed runs weekday trains on it.',
    ]);
  });
});

test('extra trains on Friday and Saturday nights do not make Friday a holiday', async () => {
  const trips = ['daily', 'late'].map((id) => ({
    id,
    serviceId: id,
    calls: ['A 23:00', 'B 23:10'],
  }));
  const days = ['01', '02', '08', '09', '15', '16'];

  const { active } = await importWithExceptions(
    days.map((day) => `late,202701${day},1`),
    { trips },
  );

  expect(active.getServiceDay('2027-01-15').dayType).toBe('weekday');
});

test('dates share a scheduleId exactly when they run the same trains', async () => {
  const { active } = await importWithExceptions(['weekday,20270113,2']);

  const [monday, tuesday, wednesday] = ['11', '12', '13'].map(
    (day) => active.getServiceDay(`2027-01-${day}`).scheduleId,
  );

  expect(tuesday).toBe(monday);
  expect(wednesday).not.toBe(monday);
});

describe('the range of dates', () => {
  const getRange = ({ summary }) => [summary.startDate, summary.endDate];

  test('ignores holiday exceptions of other years', async () => {
    const imported = await importWithExceptions(['weekend,20201230,1', 'weekend,20300101,1']);

    expect(getRange(imported)).toEqual(['2027-01-01', '2027-01-31']);
  });

  test('ignores the other years of a service that runs on holidays only', async () => {
    const trips = [...TRIPS, { ...TRIPS[0], id: 'holiday', serviceId: 'holiday' }];

    const imported = await importWithExceptions(['holiday,20260101,1', 'holiday,20270111,1'], {
      trips,
    });

    expect(getRange(imported)).toEqual(['2027-01-01', '2027-01-31']);
  });

  test('includes added dates that adjoin the calendar', async () => {
    const imported = await importWithExceptions(['weekend,20261231,1', 'weekday,20270201,1']);

    expect(getRange(imported)).toEqual(['2026-12-31', '2027-02-01']);
  });

  test('starts no earlier than feed_start_date', async () => {
    const tables = { 'feed_info.txt': 'feed_start_date\n20270120\n' };

    expect(getRange(await importWithExceptions([], { tables }))).toEqual([
      '2027-01-20',
      '2027-01-31',
    ]);
  });

  test('of an open-ended calendar is cut to about five years on each side of today', async () => {
    const imported = await buildTestRelease({ startDate: '19700101', endDate: '99991231' });

    expect(getRange(imported)).toEqual(['2022-01-07', '2032-01-15']);
  });

  test('leaves the dates outside it without a schedule', async () => {
    const { active } = await buildTestRelease(JANUARY);

    const scheduleIds = ['2026-12-31', '2027-02-01'].map(
      (date) => active.getServiceDay(date).scheduleId,
    );

    expect(scheduleIds).toEqual([null, null]);
  });
});
