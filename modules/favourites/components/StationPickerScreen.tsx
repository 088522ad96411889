import type { Station } from '@ekimae/contract/network';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '@/components/Screen';
import { RailwayScreen } from '@/modules/network/components/RailwayScreen';
import { StationBrowser } from '@/modules/network/components/StationBrowser';
import { playHaptic } from '@/utils/haptics';

import { FavouriteLimitDialog } from './FavouriteLimitDialog';
import {
  addFavourite,
  MAX_FAVOURITE_COUNT,
  showFavourite,
  useFavouritesStore,
} from '../store/useFavouritesStore';

const TITLE = 'Add a station';

export function StationPickerScreen() {
  const favouriteCount = useFavouritesStore((state) => state.favourites.length);
  const [isLimitShown, setIsLimitShown] = useState(false);

  function addStation(station: Station) {
    Keyboard.dismiss();
    if (addFavourite(station) === 'limitReached') {
      playHaptic('warning');
      setIsLimitShown(true);
      return;
    }
    playHaptic('success');
    showFavourite(station.id);
    router.dismissTo('/');
  }

  return (
    <RailwayScreen title={TITLE}>
      <Screen title={TITLE} subtitle={`${favouriteCount} of ${MAX_FAVOURITE_COUNT} stations`}>
        <StationBrowser isAdding onSelect={addStation} />
      </Screen>
      <FavouriteLimitDialog isVisible={isLimitShown} onClose={() => setIsLimitShown(false)} />
    </RailwayScreen>
  );
}
