import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { StationBadge } from '@/modules/network/components/StationBadge';
import { useRailwayQuery } from '@/modules/network/hooks/useRailway';
import { getStationLines } from '@/modules/network/services/railway';
import { playHaptic } from '@/utils/haptics';

import { FavouriteActionsSheet } from './FavouriteActionsSheet';
import { SwipeToRemove } from './SwipeToRemove';
import { removeWithUndo } from '../services/removeWithUndo';
import type { FavouriteStation } from '../store/useFavouritesStore';

export function FavouriteRow({ favourite }: { favourite: FavouriteStation }) {
  const { colours } = useAppTheme();
  const { railway } = useRailwayQuery();
  const startDrag = useReorderableDrag();
  const [areActionsShown, setAreActionsShown] = useState(false);
  const station = railway?.stationsById.get(favourite.stationId);
  const lines = railway && station ? getStationLines(railway, station) : [];
  const name = station?.name ?? favourite.name;
  const description =
    railway && !station ? 'No longer in the timetable' : lines.map((line) => line.name).join(' · ');

  return (
    <View style={styles.spacing}>
      <SwipeToRemove onRemove={() => removeWithUndo(favourite)}>
        <Card isFlush style={styles.card}>
          <Touchable
            aria-label={`${name}, position ${favourite.order + 1}`}
            accessibilityHint="Move or remove"
            onPress={() => setAreActionsShown(true)}
            style={styles.content}
          >
            {station && lines[0] && <StationBadge station={station} line={lines[0]} />}
            <View style={styles.names}>
              <AppText variant="heading">{name}</AppText>
              <AppText variant="caption" isMuted>
                {description}
              </AppText>
            </View>
          </Touchable>
          <Touchable
            aria-hidden
            testID={`drag-handle-${favourite.stationId}`}
            onPressIn={() => {
              playHaptic('selection');
              startDrag();
            }}
            style={styles.handle}
          >
            <Icon name="reorder-three" size={26} colour={colours.textMuted} />
          </Touchable>
        </Card>
      </SwipeToRemove>
      <FavouriteActionsSheet
        favourite={favourite}
        title={name}
        isVisible={areActionsShown}
        onClose={() => setAreActionsShown(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spacing: { paddingBottom: SPACING.sm },
  card: { flexDirection: 'row', borderRadius: RADIUS.tile },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  names: { flex: 1 },
  handle: { paddingHorizontal: SPACING.lg },
});
