import { getNetworkFingerprint, type RouteMap, routeMapSchema } from '@ekimae/contract/routeMap';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { RADIUS, SCREEN_PADDING } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { RailwayScreen } from '@/modules/network/components/RailwayScreen';
import { StationBrowser } from '@/modules/network/components/StationBrowser';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { useStationIdParam } from '@/modules/network/hooks/useStationIdParam';
import { openStation } from '@/modules/trains/services/openStation';

import { ZoomableMap } from './ZoomableMap';
import type { Size } from '../services/mapGeometry';

const TITLE = 'Route map';
const LIST_LABEL = 'Stations by line';

export function RouteMapScreen() {
  return (
    <RailwayScreen title={TITLE}>
      <MapOrStationList />
    </RailwayScreen>
  );
}

function MapOrStationList() {
  const { network, stationsById } = useRailway();
  const { routeMap: asset } = useServices();
  const stationId = useStationIdParam();
  const [isListChosen, setIsListChosen] = useState(false);
  const routeMap = useMemo(() => routeMapSchema.safeParse(asset).data, [asset]);
  const fingerprint = useMemo(() => getNetworkFingerprint(network), [network]);
  const isMapCurrent = routeMap?.networkFingerprint === fingerprint;

  if (isMapCurrent && !isListChosen) {
    const listButton = (
      <HeaderButton icon="list" label={LIST_LABEL} onPress={() => setIsListChosen(true)} />
    );
    return (
      <Screen title={TITLE} subtitle="Tap a station" actions={listButton}>
        <MapViewport routeMap={routeMap} riderStationId={stationId} />
      </Screen>
    );
  }
  const mapButton = (
    <HeaderButton icon="map-outline" label="Show the map" onPress={() => setIsListChosen(false)} />
  );
  return (
    <Screen title={TITLE} subtitle={LIST_LABEL} actions={isMapCurrent && mapButton}>
      {routeMap && !isMapCurrent && (
        <View style={styles.notice}>
          <Notice
            icon="map-outline"
            title="The railway has changed"
            message="Update the app for the new map. The list below is current."
          />
        </View>
      )}
      <StationBrowser
        initialLineId={stationsById.get(stationId ?? '')?.lineIds[0]}
        onSelect={({ id }) => openStation(id)}
      />
    </Screen>
  );
}

function MapViewport({
  routeMap,
  riderStationId,
}: {
  routeMap: RouteMap;
  riderStationId?: string;
}) {
  const { bottom } = useSafeAreaInsets();
  const [viewport, setViewport] = useState<Size>();
  return (
    <View style={[styles.clip, { paddingBottom: bottom }]}>
      <View
        testID="route-map-viewport"
        style={styles.viewport}
        // A covered screen can be laid out with no size.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewport(layout)}
      >
        {viewport && (
          <ZoomableMap
            routeMap={routeMap}
            viewport={viewport}
            riderStationId={riderStationId}
            onPressStation={openStation}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_PADDING, paddingTop: SCREEN_PADDING },
  // The map continues behind the header's round corners.
  clip: { flex: 1, overflow: 'hidden', marginTop: -RADIUS.card, paddingTop: RADIUS.card },
  viewport: { flex: 1 },
});
