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
  if (!cars) return null;
  return (
    <Card isFlush>
      <ListRow
        icon="exit-outline"
        title={`Way out from platform ${platform}`}
        subtitle={describeBoardingCars(cars)}
        onPress={() =>
          router.push({ pathname: '/stations/[stationId]/layout', params: { stationId, platform } })
        }
      />
    </Card>
  );
}
