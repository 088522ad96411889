import type { Station } from '@ekimae/contract/network';
import { router } from 'expo-router';
import { Fragment, type ReactNode, useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { EmptyState } from '@/components/EmptyState';
import { HeaderButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

import { RailwayScreen } from './RailwayScreen';
import { StationBrowser } from './StationBrowser';
import { useRailwayQuery } from '../hooks/useRailway';
import { useStationIdParam } from '../hooks/useStationIdParam';

interface StationScreenProps {
  title: string;
  /** Adds the header button that switches to another station. */
  canChangeStation?: boolean;
  renderActions?(station: Station): ReactNode;
  /** Remounted when the station changes. */
  children(station: Station): ReactNode;
}

/** A screen about the route's station, with the states for no station and an unknown one. */
export function StationScreen({
  title,
  canChangeStation,
  renderActions,
  children,
}: StationScreenProps) {
  const stationId = useStationIdParam();
  const { railway } = useRailwayQuery();
  const [isChoosing, setIsChoosing] = useState(false);
  const station = stationId === undefined ? undefined : railway?.stationsById.get(stationId);

  const chooseStation = ({ id }: Station) => {
    setIsChoosing(false);
    router.setParams({ stationId: id });
  };

  const actions = station && (
    <>
      {renderActions?.(station)}
      {canChangeStation && (
        <HeaderButton
          icon="chevron-down"
          label="Change station"
          onPress={() => setIsChoosing(true)}
        />
      )}
    </>
  );

  return (
    <RailwayScreen title={title}>
      <Screen
        title={title}
        subtitle={stationId === undefined ? 'Choose a station' : station?.name}
        actions={actions}
      >
        {station && <Fragment key={station.id}>{children(station)}</Fragment>}
        {stationId === undefined && <StationBrowser onSelect={chooseStation} />}
        {stationId !== undefined && !station && (
          <ScrollContent>
            <EmptyState
              icon="help-outline"
              title="Station not found"
              message="This station isn't in the railway's current timetable."
              action={{ label: 'Choose a station', onPress: () => setIsChoosing(true) }}
            />
          </ScrollContent>
        )}
      </Screen>
      <BottomSheet
        isVisible={isChoosing}
        title="Choose a station"
        isFullHeight
        onClose={() => setIsChoosing(false)}
      >
        <StationBrowser onSelect={chooseStation} initialLineId={station?.lineIds[0]} />
      </BottomSheet>
    </RailwayScreen>
  );
}
