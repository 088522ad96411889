import type { Line } from '@ekimae/contract/network';
import { router } from 'expo-router';
import { useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Divider } from '@/components/Divider';
import { HeaderButton } from '@/components/IconButton';
import { PillSelector } from '@/components/PillSelector';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useDataAge } from '@/hooks/useDataAge';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { RailwayScreen } from '@/modules/network/components/RailwayScreen';
import { StationBrowser } from '@/modules/network/components/StationBrowser';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { useStationIdParam } from '@/modules/network/hooks/useStationIdParam';
import { formatFreshness } from '@/modules/network/services/formatFreshness';
import { DisruptionBanner } from '@/modules/status/components/StatusBanner';
import { PinnedControls } from '@/modules/trains/components/PinnedControls';
import { usePreferredLineId } from '@/modules/trains/hooks/usePreferredLineId';

import { LineStrip } from './LineStrip';
import { PositionsNotice } from './PositionsNotice';
import { StripSkeleton } from './StripSkeleton';
import { createPositionsQuery } from '../services/positionsQuery';

const TITLE = 'Train positions';

export function PositionsScreen() {
  return (
    <RailwayScreen title={TITLE}>
      <SelectedLinePositions />
    </RailwayScreen>
  );
}

function SelectedLinePositions() {
  const { network, linesById } = useRailway();
  const stationId = useStationIdParam();
  const preferredLine = linesById.get(usePreferredLineId(stationId) ?? '');
  const stationLine = network.lines.find(({ stationIds }) =>
    stationIds.some((id) => id === stationId),
  );
  const line = preferredLine ?? stationLine ?? network.lines[0];
  return line && <LinePositions line={line} stationId={stationId} />;
}

function LinePositions({ line, stationId }: { line: Line; stationId: string | undefined }) {
  const { network, utcOffsets } = useRailway();
  const [isChoosingStation, setIsChoosingStation] = useState(false);
  const query = useScreenQuery(createPositionsQuery(useServices(), line.id));
  const age = useDataAge(query);
  const response = query.data?.value;
  const hasFeed = Boolean(response?.observedAt);

  const actions = (
    <>
      {line.alightAlertSupported && (
        <HeaderButton
          icon="notifications-outline"
          label="Alighting alert"
          onPress={() => router.push({ pathname: '/alert', params: { lineId: line.id } })}
        />
      )}
      <HeaderButton
        icon="chevron-down"
        label="Change station"
        onPress={() => setIsChoosingStation(true)}
      />
    </>
  );

  return (
    <Screen
      title={TITLE}
      subtitle={(age && hasFeed && formatFreshness(age, utcOffsets)) || line.name}
      actions={actions}
    >
      <PinnedControls>
        {network.lines.length > 1 && (
          <PillSelector
            label="Line"
            options={network.lines.map(({ id, name }) => ({ value: id, label: name }))}
            selectedValue={line.id}
            onSelect={(lineId) => router.setParams({ lineId })}
          />
        )}
        {response && age && (
          <PositionsNotice response={response} age={age} stationId={stationId} lineId={line.id} />
        )}
        <DisruptionBanner lines={[line]} />
      </PinnedControls>
      {network.lines.length > 1 && <Divider />}
      {response ? (
        <LineStrip
          key={`${line.id} ${stationId}`}
          line={line}
          positions={response.positions}
          riderStationId={stationId}
          isStale={hasFeed && age?.freshness === 'stale'}
          onRefresh={query.refetch}
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<StripSkeleton />} />
        </ScrollContent>
      )}
      <BottomSheet
        isVisible={isChoosingStation}
        title="Choose a station"
        isFullHeight
        onClose={() => setIsChoosingStation(false)}
      >
        <StationBrowser
          initialLineId={line.id}
          onSelect={({ id, lineIds }) => {
            setIsChoosingStation(false);
            router.setParams({
              stationId: id,
              lineId: lineIds.includes(line.id) ? line.id : lineIds[0],
            });
          }}
        />
      </BottomSheet>
    </Screen>
  );
}
