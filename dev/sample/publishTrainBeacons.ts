import type { SampleTarget } from './SampleTarget';
import { publishContent } from '../backend/publishContent';

const TRAIN_BEACON_UUID = '8b0ca750-e7a7-4e14-bd99-095477cb3e77';
/** More than the simulator needs on any day. */
const UNIT_COUNT = 12;
const CAR_NUMBERS = [2, 6];

/** Fits each limited express of the simulator with beacons: `major` is the unit, `minor` the car. */
export async function publishSampleTrainBeacons({ operator }: SampleTarget): Promise<void> {
  const unitNumbers = Array.from({ length: UNIT_COUNT }, (_, index) => index + 1);
  const trainBeacons = unitNumbers.flatMap((major) =>
    CAR_NUMBERS.map((minor) => ({
      uuid: TRAIN_BEACON_UUID,
      major,
      minor,
      vehicleId: `main-Limited Express-${major}`,
    })),
  );
  await publishContent(operator, { trainBeacons });
}
