import type { BeaconTrain, BeaconTrainsResponse } from '@ekimae/contract/alerts';
import type { BeaconId } from '@ekimae/contract/beacon';

import type { BluetoothStatus } from '@/services/BeaconScanner';

import type { Phone } from './Phone';

/** Shorter than the gap that would interrupt the contact with a train. */
const BOARDING_STEP_MS = 7_000;
const BOARDING_STEP_COUNT = 3;
/** Long enough for the fake scanner to broadcast once. */
const BROADCAST_WAIT_MS = 700;

export async function setBluetoothStatus(phone: Phone, status: BluetoothStatus): Promise<void> {
  await phone.page.evaluate((value) => ekimaeDev.beaconScanner.setStatus(value), status);
}

export async function setBeaconsInRange(phone: Phone, beaconIds: BeaconId[]): Promise<void> {
  await phone.page.evaluate((ids) => ekimaeDev.beaconScanner.setBeaconsInRange(ids), beaconIds);
}

/** The next limited express from Sakuragaoka towards Takamine. */
export async function findDownTrain(phone: Phone): Promise<BeaconTrain> {
  const { data } = await phone.railway.target.rider.get<BeaconTrainsResponse>(
    '/v1/lines/main/beacon-trains',
  );
  const nowMs = phone.railway.server.clock.getNowMs();
  const getCallMs = ({ trip }: BeaconTrain) =>
    Date.parse(trip.stops.find((stop) => stop.stationId === 'sakuragaoka')!.expectedArrivalAt);
  const [train] = data.trains
    .filter((candidate) => candidate.trip.direction === 'down' && getCallMs(candidate) > nowMs)
    .sort((left, right) => getCallMs(left) - getCallMs(right));
  if (!train) throw new Error('No down train with a beacon is running on the line "main".');
  return train;
}

/** Puts the train's beacons in range for 21 s of the phone's frozen clock. */
async function hearTrain(phone: Phone, train: BeaconTrain): Promise<void> {
  await setBeaconsInRange(phone, train.beaconIds);
  await phone.page.waitForTimeout(BROADCAST_WAIT_MS);
  for (let stepIndex = 0; stepIndex < BOARDING_STEP_COUNT; stepIndex++) {
    phone.railway.server.clock.advanceBy(BOARDING_STEP_MS);
    await phone.page.evaluate((value) => ekimaeDev.deviceClock.advanceBy(value), BOARDING_STEP_MS);
    await phone.page.waitForTimeout(BROADCAST_WAIT_MS);
  }
}

/** Starts the alert for the preselected station, and stays by the down train for 21 s. */
export async function boardDownTrain(phone: Phone): Promise<BeaconTrain> {
  const train = await findDownTrain(phone);
  await phone.tap(/^Start alert/);
  await phone.getByText('Waiting for your train').waitFor();
  await phone.waitUntilIdle();
  await hearTrain(phone, train);
  return train;
}

/** Runs the railway until 10 s after the train reaches or leaves `stationId`. */
export async function runTrainTo(
  phone: Phone,
  { trip }: BeaconTrain,
  stationId: string,
  field: 'expectedArrivalAt' | 'expectedDepartureAt',
): Promise<void> {
  const stop = trip.stops.find((candidate) => candidate.stationId === stationId);
  if (!stop) throw new Error(`Trip ${trip.tripId} does not stop at ${stationId}.`);
  await phone.advanceTime(Date.parse(stop[field]) + 10_000 - phone.railway.server.clock.getNowMs());
}
