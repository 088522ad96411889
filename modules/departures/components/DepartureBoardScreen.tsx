import type { Station } from '@ekimae/contract/network';
import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { ScrollContent } from '@/components/ScrollContent';
import { useAppTheme } from '@/hooks/useAppTheme';
import { DataAgeNotice } from '@/modules/network/components/DataAgeNotice';
import { StationScreen } from '@/modules/network/components/StationScreen';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { formatFreshness } from '@/modules/network/services/formatFreshness';
import { getStationLines } from '@/modules/network/services/railway';
import { DisruptionBanner } from '@/modules/status/components/StatusBanner';

import { BoardCard } from './BoardCard';
import { BoardSkeleton } from './BoardSkeleton';
import { PlatformCard } from './PlatformCard';
import { SourceLabel } from './SourceLabel';
import { useStationDepartures } from '../hooks/useStationDepartures';
import { getSectionDisplay } from '../services/departureDisplay';
import { isBoardGreyed } from '../services/isBoardGreyed';
import { groupByPlatform } from '../services/platformGroups';

export function DepartureBoardScreen() {
  return (
    <StationScreen title="Departures">
      {(station) => <DepartureBoard station={station} />}
    </StationScreen>
  );
}

function DepartureBoard({ station }: { station: Station }) {
  const { colours } = useAppTheme();
  const railway = useRailway();
  const { query, age, context, departures, isLoaded, isTimetablePublished } = useStationDepartures(
    station.id,
  );
  const platforms = groupByPlatform(station, departures).map((group) => ({
    group,
    section: getSectionDisplay(group.departures, context),
  }));
  const isGreyed = isBoardGreyed(
    age,
    platforms.map(({ section }) => section),
  );
  const freshnessText = age && formatFreshness(age, railway.utcOffsets);
  const timetableAction = {
    label: 'Timetable',
    onPress: () => router.push({ pathname: '/timetable', params: { stationId: station.id } }),
  };

  if (!isTimetablePublished && departures.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <EmptyState
          icon="calendar-outline"
          title="Timetable not available"
          message="The railway hasn't published today's trains."
          action={{ label: 'Service status', onPress: () => router.push('/status') }}
        />
      </ScrollContent>
    );
  }
  if (!isLoaded) {
    const skeleton = [0, 1].map((index) => (
      <BoardCard key={index}>
        <BoardSkeleton sectionCount={1} />
      </BoardCard>
    ));
    return (
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent onRefresh={query.refetch}>
      {freshnessText && (
        <SourceLabel
          text={freshnessText}
          isLive={age.freshness === 'live'}
          colour={colours.textMuted}
        />
      )}
      {age && <DataAgeNotice age={age} action={timetableAction} />}
      {!age && (query.isPaused || query.isError) && (
        <Notice
          icon="cloud-offline-outline"
          title="No live times"
          message="These trains are from the saved timetable."
          action={timetableAction}
        />
      )}
      <DisruptionBanner lines={getStationLines(railway, station)} />
      {platforms.map(({ group, section }) => (
        <PlatformCard
          key={group.key}
          group={group}
          section={section}
          isGreyed={isGreyed}
          isSourceShown={age?.freshness !== 'scheduled'}
        />
      ))}
      {platforms.length === 0 && (
        <EmptyState
          icon="moon-outline"
          title="No more trains today"
          message="The timetable shows the trains on other days."
          action={timetableAction}
        />
      )}
    </ScrollContent>
  );
}
