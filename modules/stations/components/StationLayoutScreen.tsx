import type { StationDetail } from '@ekimae/contract/stationDetail';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PillSelector } from '@/components/PillSelector';
import { QueryFallback } from '@/components/QueryFallback';
import { ScrollContent } from '@/components/ScrollContent';
import { StationScreen } from '@/modules/network/components/StationScreen';
import { StoredCopyNotice } from '@/modules/network/components/StoredCopyNotice';

import { FloorMapCard } from './FloorMapCard';
import { LayoutSkeleton } from './LayoutSkeleton';
import { LevelSelector } from './LevelSelector';
import { PlatformCard } from './PlatformCard';
import { useFloorMapDownloads } from '../hooks/useFloorMapDownloads';
import { useStationDetail } from '../hooks/useStationDetail';

export function StationLayoutScreen() {
  return (
    <StationScreen title="Station layout">
      {(station) => <StationLayout stationId={station.id} />}
    </StationScreen>
  );
}

function StationLayout({ stationId }: { stationId: string }) {
  const query = useStationDetail(stationId);
  return (
    <ScrollContent onRefresh={query.refetch}>
      <StoredCopyNotice query={query} />
      {query.data ? (
        <LayoutContent detail={query.data.value} />
      ) : (
        <QueryFallback query={query} skeleton={<LayoutSkeleton />} />
      )}
    </ScrollContent>
  );
}

function LayoutContent({ detail }: { detail: StationDetail }) {
  if (detail.platforms.length === 0 && detail.layoutImages.length === 0) {
    const { stationId } = detail;
    const openBoard = () =>
      router.dismissTo({ pathname: '/stations/[stationId]/board', params: { stationId } });
    return (
      <EmptyState
        icon="layers-outline"
        title="Layout not available"
        message="The railway hasn't published boarding positions or a map for this station."
        action={{ label: 'See departures', onPress: openBoard }}
      />
    );
  }
  return (
    <>
      <Platforms detail={detail} />
      <Levels detail={detail} />
    </>
  );
}

function Platforms({ detail: { platforms, platformCars } }: { detail: StationDetail }) {
  const params = useLocalSearchParams<{ platform?: string }>();
  const [selectedName, setSelectedName] = useState(params.platform);
  const selected = platforms.find(({ platform }) => platform === selectedName) ?? platforms[0];
  if (!selected) {
    return <Notice icon="train-outline" title="Boarding positions aren't available here" />;
  }
  return (
    <>
      <PillSelector
        label="Platform"
        options={platforms.map(({ platform }) => ({
          value: platform,
          label: `Platform ${platform}`,
        }))}
        selectedValue={selected.platform}
        onSelect={setSelectedName}
      />
      <PlatformCard platform={selected} platformCars={platformCars} />
    </>
  );
}

function Levels({ detail: { stationId, layoutImages } }: { detail: StationDetail }) {
  const [selectedLevel, setSelectedLevel] = useState<string>();
  useFloorMapDownloads(layoutImages);
  const selected = layoutImages.find(({ level }) => level === selectedLevel) ?? layoutImages[0];
  if (!selected) return <Notice icon="map-outline" title="A station map isn't available here" />;
  return (
    <>
      <LevelSelector
        images={layoutImages}
        selectedLevel={selected.level}
        onSelect={setSelectedLevel}
      />
      <FloorMapCard stationId={stationId} image={selected} />
    </>
  );
}
