import { memo } from 'react';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StationCard } from '@/modules/departures/components/StationCard';
import { removeWithUndo } from '@/modules/favourites/services/removeWithUndo';
import type { FavouriteStation } from '@/modules/favourites/store/useFavouritesStore';
import { useRailway } from '@/modules/network/hooks/useRailway';

export const FavouritePage = memo(function FavouritePage({
  favourite,
}: {
  favourite: FavouriteStation;
}) {
  const station = useRailway().stationsById.get(favourite.stationId);
  if (station) return <StationCard station={station} />;
  return (
    <Card>
      <EmptyState
        icon="help-outline"
        title={favourite.name}
        message="This station is no longer in the timetable. If it returns, its trains will show here again."
        action={{ label: 'Remove from my stations', onPress: () => removeWithUndo(favourite) }}
      />
    </Card>
  );
});
