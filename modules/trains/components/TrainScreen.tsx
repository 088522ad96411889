import type { Trip } from '@ekimae/contract/live';
import { useLocalSearchParams } from 'expo-router';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { RADIUS } from '@/constants/layout';
import { type DataAge, useDataAge } from '@/hooks/useDataAge';
import { AlertEntry } from '@/modules/alightAlert/components/AlertEntry';
import { DataAgeNotice } from '@/modules/network/components/DataAgeNotice';
import { RailwayScreen } from '@/modules/network/components/RailwayScreen';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { useServiceDate } from '@/modules/network/hooks/useServiceDate';
import { formatFreshness } from '@/modules/network/services/formatFreshness';
import { DisruptionBanner } from '@/modules/status/components/StatusBanner';
import { useSuspendedLineIds } from '@/modules/status/hooks/useSuspendedLineIds';
import { ApiError } from '@/services/api/ApiError';
import { formatDate } from '@/utils/formatTime';
import { goBack } from '@/utils/navigation';

import { TrainStopsCard } from './TrainStopsCard';
import { TrainSummaryCard } from './TrainSummaryCard';
import { useTrip } from '../hooks/useTrip';

const TITLE = 'Train';
/** An unknown trip, and a malformed date in a link. */
const NOT_FOUND_STATUSES = [400, 404];

export function TrainScreen() {
  return (
    <RailwayScreen title={TITLE}>
      <TrainView />
    </RailwayScreen>
  );
}

function TrainView() {
  const { tripId, serviceDate, stationId } = useLocalSearchParams<{
    tripId: string;
    serviceDate?: string;
    stationId?: string;
  }>();
  const { utcOffsets } = useRailway();
  const today = useServiceDate();
  const query = useTrip(tripId, serviceDate);
  const age = useDataAge(query);
  const trip = query.data?.value;

  if (query.error instanceof ApiError && NOT_FOUND_STATUSES.includes(query.error.status ?? 0)) {
    return (
      <Screen title={TITLE}>
        <ScrollContent>
          <EmptyState
            icon="train-outline"
            title="Train not found"
            message="This train isn't in the railway's current timetable."
            action={{ label: 'Go back', onPress: goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  if (!trip || !age) {
    return (
      <Screen title={TITLE}>
        <ScrollContent>
          <QueryFallback query={query} skeleton={<TrainSkeleton />} />
        </ScrollContent>
      </Screen>
    );
  }

  const isLaterDay = trip.serviceDate > today && trip.state === 'scheduled';
  const tripAge: DataAge =
    trip.state === 'scheduled' && age.freshness === 'live'
      ? { ...age, freshness: 'scheduled' }
      : age;
  const subtitle = isLaterDay
    ? `Scheduled · ${formatDate(trip.serviceDate)}`
    : formatFreshness(tripAge, utcOffsets);
  return (
    <Screen title={TITLE} subtitle={subtitle}>
      <ScrollContent onRefresh={query.refetch}>
        {isLaterDay ? (
          <>
            <TrainSummaryCard
              trip={trip}
              stationId={stationId}
              isStale={false}
              isSuspended={false}
            />
            <TrainStopsCard trip={trip} stationId={stationId} isStale={false} />
          </>
        ) : (
          <RunningTrain trip={trip} stationId={stationId} age={age} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function RunningTrain({ trip, stationId, age }: { trip: Trip; stationId?: string; age: DataAge }) {
  const isSuspended = useSuspendedLineIds().includes(trip.lineId);
  const lines = useRailway().network.lines.filter((line) => line.id === trip.lineId);
  const isStale = age.freshness === 'stale';
  return (
    <>
      <DataAgeNotice age={age} />
      <DisruptionBanner lines={lines} />
      <TrainSummaryCard
        trip={trip}
        stationId={stationId}
        isStale={isStale}
        isSuspended={isSuspended}
      />
      <TrainStopsCard trip={trip} stationId={stationId} isStale={isStale} />
      {trip.state !== 'cancelled' && <AlertEntry lineIds={[trip.lineId]} tripId={trip.tripId} />}
    </>
  );
}

function TrainSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={156} radius={RADIUS.card} />
      <Card>
        <SkeletonRows rowCount={7} />
      </Card>
    </Skeleton>
  );
}
