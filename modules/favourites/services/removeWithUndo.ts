import { showToast } from '@/store/useToastStore';
import { playHaptic } from '@/utils/haptics';

import {
  type FavouriteStation,
  insertFavourite,
  removeFavourite,
} from '../store/useFavouritesStore';

export function removeWithUndo(favourite: FavouriteStation): void {
  playHaptic('impact');
  removeFavourite(favourite.stationId);
  showToast(`${favourite.name} removed`, {
    label: 'Undo',
    onPress() {
      if (insertFavourite(favourite) === 'limitReached')
        showToast(`There's no room to put ${favourite.name} back.`);
    },
  });
}
