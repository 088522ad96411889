import type { Phone } from '../../support/Phone';
import type { Scene } from '../Scene';

const path = '/timetable?stationId=sakuragaoka';

async function openNextTrain(phone: Phone): Promise<void> {
  await phone.tap(/, in \d+ min$/);
  await phone.waitUntilIdle();
}

async function overrideNextTrain(
  phone: Phone,
  override: { delayMin: number } | { isCancelled: true },
) {
  await openNextTrain(phone);
  const tripId = new URL(phone.page.url()).pathname.split('/').at(-1) ?? '';
  phone.railway.simulator.setOverride(tripId, override);
  await phone.advanceTime(1_000);
}

export const scenes: Scene[] = [
  { name: 'train-live', path, act: openNextTrain },
  {
    name: 'train-late',
    path,
    railway: {},
    act: (phone) => overrideNextTrain(phone, { delayMin: 4 }),
  },
  {
    name: 'train-cancelled',
    path,
    railway: {},
    act: (phone) => overrideNextTrain(phone, { isCancelled: true }),
  },
  {
    name: 'train-offline',
    path,
    railway: {},
    async act(phone) {
      await openNextTrain(phone);
      await phone.setOffline(true);
      await phone.advanceTime(6 * 60_000);
    },
  },
  { name: 'train-not-found', path: '/trains/unknown' },
  {
    name: 'train-loading',
    path: '/trains/any',
    beforeLaunch: (phone) => phone.hangRequests('/v1/trips'),
  },
  {
    name: 'train-error',
    path: '/trains/any',
    beforeLaunch: (phone) => phone.failRequests('/v1/trips'),
    act: (phone) => phone.getByText('Try again').waitFor(),
  },
];
