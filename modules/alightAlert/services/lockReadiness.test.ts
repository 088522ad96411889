import { ALERT_ID, AlertReplay, buildTrip, toInstantMs } from '@/dev/testing/alertJourney';

import { getLockReadiness } from './lockReadiness';

const STOPS = [
  { stationId: 'A', arrival: 0, departure: 60 },
  { stationId: 'B', arrival: 300, departure: 300 },
];
const DUE_TIMES = { [`${ALERT_ID}/estimate`]: toInstantMs(60) };
const PHONE = { canNotify: true, isExactAlarmUnconfirmed: false, nowMs: toInstantMs(30) };

test.each([
  ['ready', 'the estimate is scheduled', DUE_TIMES, {}],
  ['notScheduled', 'the system has not accepted the estimate', {}, {}],
  ['estimateDelivered', 'the estimate has already fired', DUE_TIMES, { nowMs: toInstantMs(60) }],
  ['notificationsOff', 'notifications are off', DUE_TIMES, { canNotify: false }],
  [
    'exactAlarmUnconfirmed',
    'exact alarms are unconfirmed',
    DUE_TIMES,
    { isExactAlarmUnconfirmed: true },
  ],
])(
  'on board, the readiness is %s when %s',
  async (expected, _condition, dueTimesById, phoneChange) => {
    const replay = new AlertReplay();
    await replay.board('B', buildTrip(STOPS, 0));

    const readiness = getLockReadiness(
      { alert: replay.alert, dueTimesById },
      { ...PHONE, ...phoneChange },
    );

    expect(readiness).toBe(expected);
  },
);
