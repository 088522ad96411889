import {
  boardDownTrain,
  findDownTrain,
  runTrainTo,
  setBluetoothStatus,
} from '../../support/beacons';
import type { Phone } from '../../support/Phone';
import type { Scene } from '../Scene';

const path = '/alert?lineId=main&stationId=yunohara';
/** A down limited express is between Shiomi and Sakuragaoka. */
const railway = { time: '2027-01-11T14:17:00+09:00' };
const TRAINS_PATH = '/v1/lines/main/beacon-trains';
const START_LABEL = /^Start alert/;

async function dismissNotification(phone: Phone) {
  await phone.page.evaluate(() => ekimaeDev.notifier.dismissBanner());
}

export const scenes: Scene[] = [
  { name: 'alert-setup', path },
  {
    name: 'alert-setup-trip',
    path: '/alert',
    async act(phone) {
      const { trip } = await findDownTrain(phone);
      await phone.launch(`/alert?lineId=main&tripId=${trip.tripId}`);
    },
  },
  { name: 'alert-setup-unserved', path: '/alert?lineId=main&stationId=honmachi' },
  { name: 'alert-setup-loading', path, beforeLaunch: (phone) => phone.hangRequests(TRAINS_PATH) },
  {
    name: 'alert-setup-error',
    path,
    beforeLaunch: (phone) => phone.failRequests(TRAINS_PATH),
    act: (phone) => phone.getByText('Try again').waitFor(),
  },
  { name: 'alert-unsupported', path: '/alert?lineId=airport' },
  ...(['poweredOff', 'locationImprecise'] as const).map((status) => ({
    name: status === 'poweredOff' ? 'alert-guidance-bluetooth' : 'alert-guidance-location',
    path,
    async act(phone: Phone) {
      await setBluetoothStatus(phone, status);
      await phone.tap(START_LABEL);
    },
  })),
  {
    name: 'alert-guidance-notifications',
    path,
    async act(phone) {
      await phone.page.evaluate(() => ekimaeDev.notifier.setPermission('denied'));
      await phone.tap(START_LABEL);
    },
  },
  { name: 'alert-waiting', path, act: (phone) => phone.tap(START_LABEL) },
  {
    name: 'alert-wrong-train',
    path: '/alert?lineId=main&stationId=minato-central',
    railway,
    act: (phone) => boardDownTrain(phone).then(() => dismissNotification(phone)),
  },
  { name: 'alert-on-board', path, railway, act: boardDownTrain },
  {
    name: 'alert-on-board-exact-alarm',
    path,
    railway,
    async act(phone) {
      await phone.page.evaluate(() => void (ekimaeDev.notifier.needsExactAlarmSetting = true));
      await boardDownTrain(phone);
    },
  },
  {
    name: 'alert-on-board-offline',
    path,
    railway,
    async act(phone) {
      await boardDownTrain(phone);
      await phone.setOffline(true);
      await phone.advanceTime(6 * 60_000);
    },
  },
  {
    name: 'alert-home',
    path,
    favourites: ['sakuragaoka'],
    railway,
    act: (phone) => boardDownTrain(phone).then(() => phone.tap('Back')),
  },
  {
    name: 'alert-approaching',
    path,
    railway,
    async act(phone) {
      await runTrainTo(phone, await boardDownTrain(phone), 'kawabe', 'expectedDepartureAt');
      await dismissNotification(phone);
    },
  },
  {
    name: 'alert-done',
    path,
    railway,
    async act(phone) {
      await runTrainTo(phone, await boardDownTrain(phone), 'yunohara', 'expectedArrivalAt');
      await dismissNotification(phone);
    },
  },
  {
    name: 'alert-failed',
    path,
    async act(phone) {
      await phone.tap(START_LABEL);
      await phone.getByText('Waiting for your train').waitFor();
      await setBluetoothStatus(phone, 'poweredOff');
      await phone.getByText('Set the alert again').waitFor();
      await dismissNotification(phone);
    },
  },
];
