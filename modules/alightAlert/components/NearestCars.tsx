import { router } from 'expo-router';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useBoardingCars } from '@/modules/stations/hooks/useBoardingCars';
import { describeBoardingCars } from '@/modules/stations/services/boardingCars';

import type { Journey } from '../validation/alertSchema';

/** Renders nothing when the platform or its layout is unknown. */
export function NearestCars({ journey: { trip, destinationStopIndex } }: { journey: Journey }) {
  const { stationId = '', platform = null } = trip.stops[destinationStopIndex] ?? {};
  const cars = useBoardingCars(stationId, platform);
  // A platform can be longer than the train.
  const isOnTrain = (car: number) => car <= (trip.cars ?? Infinity);
  const trainCars = {
    lift: cars?.lift.filter(isOnTrain) ?? [],
    escalator: cars?.escalator.filter(isOnTrain) ?? [],
    stairs: cars?.stairs.filter(isOnTrain) ?? [],
  };
  const description =
    describeBoardingCars(trainCars, ['lift', 'escalator']) || describeBoardingCars(trainCars);
  if (!description) return null;
  return (
    <Card isFlush>
      <ListRow
        icon="exit-outline"
        title={`Way out from platform ${platform}`}
        subtitle={description}
        onPress={() =>
          router.push({ pathname: '/stations/[stationId]/layout', params: { stationId, platform } })
        }
      />
    </Card>
  );
}
