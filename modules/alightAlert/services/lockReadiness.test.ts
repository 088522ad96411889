import { ALERT_ID, AlertReplay, buildTrip, toInstantMs } from '@/dev/testing/alertJourney';

import { getLockReadiness } from './lockReadiness';

const STOPS = [
  { stationId: 'A', arrival: 0, departure: 60 },
  { stationId: 'B', arrival: 300, departure: 300 },
];
const LEDGER = { [`${ALERT_ID}/estimate`]: toInstantMs(60) };
const PHONE = { canNotify: true, isExactAlarmUnconfirmed: false, nowMs: toInstantMs(30) };

test.each([
  ['ready', 'the estimate is scheduled', LEDGER, {}],
  ['notScheduled', 'the system has not accepted the estimate', {}, {}],
  ['estimateDelivered', 'the estimate has already fired', LEDGER, { nowMs: toInstantMs(60) }],
  ['notificationsOff', 'notifications are off', LEDGER, { canNotify: false }],
  [
    'exactAlarmUnconfirmed',
    'exact alarms are unconfirmed',
    LEDGER,
    { isExactAlarmUnconfirmed: true },
  ],
])('on board, the readiness is %s when %s', async (expected, _condition, ledger, phoneChange) => {
  const replay = new AlertReplay();
  await replay.board('B', buildTrip(STOPS, 0));

  const readiness = getLockReadiness({ alert: replay.alert, ledger }, { ...PHONE, ...phoneChange });

  expect(readiness).toBe(expected);
});
