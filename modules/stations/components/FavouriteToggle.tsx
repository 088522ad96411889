import type { Station } from '@ekimae/contract/network';
import { useState } from 'react';

import { HeaderButton } from '@/components/IconButton';
import { FavouriteLimitDialog } from '@/modules/favourites/components/FavouriteLimitDialog';
import {
  addFavourite,
  type FavouriteStation,
  insertFavourite,
  removeFavourite,
  useFavouritesStore,
} from '@/modules/favourites/store/useFavouritesStore';
import { showToast } from '@/store/useToastStore';
import { playHaptic } from '@/utils/haptics';

export function FavouriteToggle({ station }: { station: Station }) {
  const [isLimitShown, setIsLimitShown] = useState(false);
  const favourite = useFavouritesStore(({ favourites }) =>
    favourites.find(({ stationId }) => stationId === station.id),
  );

  function addStation() {
    if (addFavourite(station) === 'limitReached') {
      playHaptic('warning');
      setIsLimitShown(true);
      return;
    }
    playHaptic('success');
    showToast(`${station.name} added to your stations`);
  }

  function removeStation(removed: FavouriteStation) {
    removeFavourite(removed.stationId);
    showToast(`${station.name} removed`, {
      label: 'Undo',
      onPress: () => insertFavourite(removed),
    });
  }

  return (
    <>
      <HeaderButton
        icon={favourite ? 'star' : 'star-outline'}
        label={favourite ? 'Remove from my stations' : 'Add to my stations'}
        onPress={() => (favourite ? removeStation(favourite) : addStation())}
      />
      <FavouriteLimitDialog isVisible={isLimitShown} onClose={() => setIsLimitShown(false)} />
    </>
  );
}
