import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { HeaderButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { TitleBar } from '@/components/TitleBar';
import { ActiveAlertBanner } from '@/modules/alightAlert/components/ActiveAlertBanner';
import { useFavouritesStore } from '@/modules/favourites/store/useFavouritesStore';
import { useRailwayQuery } from '@/modules/network/hooks/useRailway';
import { Wallpaper } from '@/modules/settings/components/Wallpaper';
import { OfflineLayouts } from '@/modules/stations/components/OfflineLayouts';

import { AddStationCard } from './AddStationCard';
import { FavouritesSync } from './FavouritesSync';
import { HomeScroll, homeStyles } from './HomeScroll';
import { LauncherTray } from './LauncherTray';
import { StationPager } from './StationPager';
import { useIsTrayOpen } from '../hooks/useIsTrayOpen';

export function HomeScreen() {
  const isTrayOpen = useIsTrayOpen();
  return (
    <View style={styles.fill}>
      {!isTrayOpen && <Wallpaper />}
      <TitleBar
        title="Ekimae"
        onBack={null}
        actions={
          <>
            <HeaderButton
              icon="add"
              label="Add station"
              onPress={() => router.push('/favourites/add')}
            />
            <HeaderButton
              icon="swap-vertical"
              label="Edit my stations"
              onPress={() => router.push('/favourites')}
            />
          </>
        }
      />
      <View style={styles.fill}>
        <ActiveAlertBanner />
        <HomeContent />
      </View>
      <LauncherTray />
    </View>
  );
}

function HomeContent() {
  const favourites = useFavouritesStore((state) => state.favourites);
  const railwayQuery = useRailwayQuery();
  // False in the first frame, which need not wait for the stored layouts to be read.
  const isFirstFrameRendered = useDeferredValue(true, false);
  if (favourites.length > 0 && railwayQuery.railway) {
    return (
      <>
        <FavouritesSync />
        {isFirstFrameRendered && <OfflineLayouts />}
        <StationPager
          key={favourites.map(({ stationId }) => stationId).join()}
          favourites={favourites}
        />
      </>
    );
  }
  return (
    <HomeScroll>
      <View style={homeStyles.page}>
        {favourites.length === 0 ? (
          <AddStationCard />
        ) : (
          <Card isFlush>
            <QueryFallback query={railwayQuery} />
          </Card>
        )}
      </View>
    </HomeScroll>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
