import { BottomSheet } from '@/components/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ScrollContent } from '@/components/ScrollContent';

import { removeWithUndo } from '../services/removeWithUndo';
import {
  type FavouriteStation,
  moveFavourite,
  useFavouritesStore,
} from '../store/useFavouritesStore';

interface FavouriteActionsSheetProps {
  favourite: FavouriteStation;
  title: string;
  isVisible: boolean;
  onClose(): void;
}

/** The alternative to dragging and swiping. */
export function FavouriteActionsSheet({
  favourite,
  title,
  isVisible,
  onClose,
}: FavouriteActionsSheetProps) {
  const lastOrder = useFavouritesStore((state) => state.favourites.length - 1);
  const { order } = favourite;
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <ScrollContent>
        <RowGroup>
          {order > 0 && (
            <ListRow
              icon="arrow-up"
              title="Move up"
              trailing={false}
              onPress={closeAndRun(() => moveFavourite(order, order - 1))}
            />
          )}
          {order < lastOrder && (
            <ListRow
              icon="arrow-down"
              title="Move down"
              trailing={false}
              onPress={closeAndRun(() => moveFavourite(order, order + 1))}
            />
          )}
          <ListRow
            icon="trash-outline"
            title="Remove"
            isDestructive
            trailing={false}
            onPress={closeAndRun(() => removeWithUndo(favourite))}
          />
        </RowGroup>
      </ScrollContent>
    </BottomSheet>
  );
}
