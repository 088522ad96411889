import { getBeaconId } from '@ekimae/contract/beacon';

import { setSampleEventsEnabled } from '@/dev/sample/publishEvents';
import { SAMPLE_STAMP_POINTS } from '@/dev/sample/stampPoints';

import { setBeaconsInRange, setBluetoothStatus } from '../../support/beacons';
import { signIn } from '../../support/members';
import type { Phone } from '../../support/Phone';
import type { Scene } from '../Scene';

function createScene(name: string, act: (phone: Phone) => Promise<unknown>): Scene {
  return {
    name,
    path: '/events',
    railway: {},
    beforeLaunch: (phone) => setSampleEventsEnabled(phone.railway.target, true),
    act: (phone) => signIn(phone).then(() => act(phone)),
  };
}

async function collectStamp(phone: Phone, stampPointId: string) {
  const points = SAMPLE_STAMP_POINTS.filter(({ id }) => id === stampPointId);
  await setBeaconsInRange(
    phone,
    points.map(({ beacon }) => getBeaconId(beacon)),
  );
  await phone.tap('Collect stamp');
  await phone.getByText('Done').waitFor();
}

export const scenes: Scene[] = [
  createScene('stamp-scanning', (phone) => phone.tap('Collect stamp')),
  createScene('stamp-collected', (phone) => collectStamp(phone, 'yunohara')),
  createScene('stamp-already-collected', (phone) => collectStamp(phone, 'shiomi')),
  createScene('stamp-reward', async (phone) => {
    await collectStamp(phone, 'yunohara');
    await phone.tap('Done');
    await collectStamp(phone, 'takamine');
  }),
  createScene('stamp-not-found', async (phone) => {
    await phone.tap('Collect stamp');
    await phone.getByText('Try again').waitFor();
  }),
  createScene('stamp-offline', async (phone) => {
    await phone.setOffline(true);
    await phone.tap('Collect stamp');
  }),
  createScene('stamp-bluetooth-off', async (phone) => {
    await setBluetoothStatus(phone, 'poweredOff');
    await phone.tap('Collect stamp');
    await phone.tap('Close');
  }),
  createScene('stamp-unknown-rally', (phone) => phone.launch('/events/unknown/collect')),
];
