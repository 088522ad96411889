import type { Station } from '@ekimae/contract/network';
import { useState } from 'react';

import { HeaderButton } from '@/components/IconButton';
import { FavouriteLimitDialog } from '@/modules/favourites/components/FavouriteLimitDialog';
import { removeWithUndo } from '@/modules/favourites/services/removeWithUndo';
import { addFavourite, useFavouritesStore } from '@/modules/favourites/store/useFavouritesStore';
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

  return (
    <>
      <HeaderButton
        icon={favourite ? 'star' : 'star-outline'}
        label={favourite ? 'Remove from my stations' : 'Add to my stations'}
        onPress={() => (favourite ? removeWithUndo(favourite) : addStation())}
      />
      <FavouriteLimitDialog isVisible={isLimitShown} onClose={() => setIsLimitShown(false)} />
    </>
  );
}
