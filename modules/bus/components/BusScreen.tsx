import { MAX_WALK_METRES, type StationBuses } from '@ekimae/contract/bus';
import type { Station } from '@ekimae/contract/network';
import { router } from 'expo-router';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { SourceLabel } from '@/modules/departures/components/SourceLabel';
import { StationScreen } from '@/modules/network/components/StationScreen';
import { StoredCopyNotice } from '@/modules/network/components/StoredCopyNotice';

import { BayBoard } from './BayBoard';
import { NearbyStops } from './NearbyStops';
import { createBusQuery } from '../services/busQuery';

export function BusScreen() {
  return (
    <StationScreen title="Bus" canChangeStation>
      {(station) => <StationBusesView station={station} />}
    </StationScreen>
  );
}

function StationBusesView({ station }: { station: Station }) {
  const query = useScreenQuery(createBusQuery(useServices(), station.id));
  return (
    <ScrollContent onRefresh={query.refetch}>
      <StoredCopyNotice query={query} />
      {query.data ? (
        <BusContent station={station} buses={query.data.value} />
      ) : (
        <QueryFallback query={query} skeleton={<BusSkeleton />} />
      )}
    </ScrollContent>
  );
}

function BusContent({ station, buses }: { station: Station; buses: StationBuses }) {
  const { colours } = useAppTheme();
  const { timetable, hasForecourt, stops } = buses;
  const hasSeveralNames = new Set(stops.map(({ name }) => name)).size > 1;
  const stationAction = {
    label: 'See station information',
    onPress: () =>
      router.push({ pathname: '/stations/[stationId]', params: { stationId: station.id } }),
  };
  if (!timetable) {
    return (
      <EmptyState
        icon="bus-outline"
        title="Bus times not available"
        message="The railway hasn't published buses for this station."
        action={stationAction}
      />
    );
  }
  if (stops.length === 0) {
    return (
      <EmptyState
        icon="bus-outline"
        title="No bus stops nearby"
        message={`There's no stop within a ${MAX_WALK_METRES} m walk of ${station.name}.`}
        action={stationAction}
      />
    );
  }
  return (
    <>
      {!timetable.coversToday && (
        <Notice
          icon="calendar-outline"
          title="Bus times not available for today"
          message="Check the times at the stop."
        />
      )}
      <SectionTitle>{hasForecourt ? 'Station forecourt' : 'Stops nearby'}</SectionTitle>
      <SourceLabel
        text={`Scheduled times from ${timetable.publisher}`}
        isLive={false}
        colour={colours.textMuted}
      />
      {hasForecourt ? (
        stops.map((stop) => <BayBoard key={stop.id} stop={stop} isNameShown={hasSeveralNames} />)
      ) : (
        <NearbyStops station={station} stops={stops} />
      )}
    </>
  );
}

function BusSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="45%" height={22} />
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <SkeletonBlock width="55%" height={32} />
          <SkeletonRows rowCount={2} />
        </Card>
      ))}
    </Skeleton>
  );
}
