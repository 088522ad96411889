import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { HeaderButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';

import { FavouriteRow } from './FavouriteRow';
import {
  MAX_FAVOURITE_COUNT,
  moveFavourite,
  useFavouritesStore,
} from '../store/useFavouritesStore';

/** Room for the undo toast below the last row. */
const TOAST_CLEARANCE = 72;

const openPicker = () => router.navigate('/favourites/add');

export function FavouritesEditorScreen() {
  const favourites = useFavouritesStore((state) => state.favourites);
  const { bottom } = useSafeAreaInsets();
  // Vertical only, so that a sideways swipe reaches the row.
  const dragGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-6, 6]).failOffsetX([-12, 12]),
    [],
  );

  return (
    <Screen
      title="My stations"
      subtitle={`${favourites.length} of ${MAX_FAVOURITE_COUNT} stations`}
      actions={<HeaderButton icon="add" label="Add a station" onPress={openPicker} />}
    >
      {favourites.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon="star-outline"
            title="No stations yet"
            message="Add the stations you use, and their next trains will be on Home."
            action={{ label: 'Choose a station', onPress: openPicker }}
          />
        </ScrollContent>
      ) : (
        <ReorderableList
          data={favourites}
          keyExtractor={({ stationId }) => stationId}
          renderItem={({ item }) => <FavouriteRow favourite={item} />}
          onReorder={({ from, to }) => moveFavourite(from, to)}
          panGesture={dragGesture}
          contentContainerStyle={[styles.list, { paddingBottom: bottom + TOAST_CLEARANCE }]}
          ListFooterComponent={
            <AppText variant="caption" isMuted isCentred style={styles.hint}>
              Drag a handle to reorder. Swipe left to remove.
            </AppText>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_PADDING },
  hint: { marginTop: SPACING.sm },
});
