import type { Station } from '@ekimae/contract/network';
import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { ListSkeleton } from '@/components/Skeleton';
import { useServices } from '@/hooks/useServices';
import { AlertEntry } from '@/modules/alightAlert/components/AlertEntry';
import { StationCard } from '@/modules/departures/components/StationCard';
import { StationScreen } from '@/modules/network/components/StationScreen';

import { FacilityList } from './FacilityList';
import { FavouriteToggle } from './FavouriteToggle';
import { ShopList } from './ShopList';
import { StationMap } from './StationMap';
import { useStationDetail } from '../hooks/useStationDetail';

export function StationDetailScreen() {
  return (
    <StationScreen
      title="Station"
      renderActions={(station) => <FavouriteToggle station={station} />}
    >
      {(station) => <StationDetailContent station={station} />}
    </StationScreen>
  );
}

function StationDetailContent({ station }: { station: Station }) {
  const { queryClient, MapView } = useServices();
  const query = useStationDetail(station.id);
  const detail = query.data?.value;
  const params = { stationId: station.id };
  // The stale queries are the station card's live ones.
  const refreshQueries = () =>
    Promise.all([queryClient.refetchQueries({ type: 'active', stale: true }), query.refetch()]);
  return (
    <ScrollContent onRefresh={refreshQueries}>
      <StationCard station={station} hasStationLink={false} />
      <RowGroup>
        <ListRow
          icon="time-outline"
          title="Timetable"
          onPress={() => router.push({ pathname: '/timetable', params })}
        />
        <ListRow
          icon="bus-outline"
          title="Buses"
          onPress={() => router.push({ pathname: '/bus', params })}
        />
      </RowGroup>
      <AlertEntry lineIds={station.lineIds} stationId={station.id} />
      <SectionTitle>Facilities</SectionTitle>
      {detail ? (
        <>
          <FacilityList facilities={detail.facilities} />
          <SectionTitle>Shops and dining</SectionTitle>
          <ShopList shops={detail.shops} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={4} />} />
      )}
      {MapView && <SectionTitle>Location</SectionTitle>}
      <StationMap station={station} label={`Map of the area around ${station.name}`} />
    </ScrollContent>
  );
}
