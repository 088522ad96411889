import type { LayoutImage } from '@ekimae/contract/stationDetail';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { ScrollContent } from '@/components/ScrollContent';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { StationScreen } from '@/modules/network/components/StationScreen';
import { goBack } from '@/utils/navigation';

import { FloorMap } from './FloorMap';
import { LevelSelector } from './LevelSelector';
import { useStationDetail } from '../hooks/useStationDetail';

export function FloorMapScreen() {
  return (
    <StationScreen title="Station map">
      {(station) => <FloorMapContent stationId={station.id} />}
    </StationScreen>
  );
}

function FloorMapContent({ stationId }: { stationId: string }) {
  const { level } = useLocalSearchParams<{ level?: string }>();
  const query = useStationDetail(stationId);
  const images = query.data?.value.layoutImages;
  const selected = images?.find((image) => image.level === level) ?? images?.[0];
  if (images && selected) return <FullScreenMap images={images} selected={selected} />;
  return (
    <ScrollContent>
      {images ? (
        <EmptyState
          icon="map-outline"
          title="Map not available"
          message="The railway hasn't published a map of this station."
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScrollContent>
  );
}

function FullScreenMap({ images, selected }: { images: LayoutImage[]; selected: LayoutImage }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.content}>
      <FloorMap key={selected.url} image={selected} isFullScreen />
      <View style={[styles.controls, { paddingBottom: bottom + SPACING.md }]}>
        <LevelSelector
          images={images}
          selectedLevel={selected.level}
          onSelect={(level) => router.setParams({ level })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between' },
  controls: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.md },
});
