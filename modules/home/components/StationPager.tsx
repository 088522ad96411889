import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
  Pagination,
} from 'react-native-reanimated-carousel';

import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import {
  type FavouriteStation,
  showFavourite,
  useFavouritesStore,
} from '@/modules/favourites/store/useFavouritesStore';
import { playHaptic } from '@/utils/haptics';

import { FavouritePage } from './FavouritePage';
import { HomeScroll, homeStyles } from './HomeScroll';

/** A typical card, until the real one has been measured. */
const ESTIMATED_PAGE_HEIGHT = 500;

/** Sideways only, so that the card can scroll and be pulled to refresh. */
function configureGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-12, 12]).failOffsetY([-12, 12]);
}

/** Give it a `key` that changes with the list of stations: it starts on the current one. */
export function StationPager({ favourites }: { favourites: FavouriteStation[] }) {
  const { colours } = useAppTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const currentStationId = useFavouritesStore((state) => state.currentStationId);
  const currentIndex = Math.max(
    0,
    favourites.findIndex(({ stationId }) => stationId === currentStationId),
  );
  const [initialIndex] = useState(currentIndex);
  const [pageHeights, setPageHeights] = useState<Record<number, number>>({});
  const carouselRef = useRef<CarouselRef>(null);
  const progress = useSharedValue(initialIndex);

  useEffect(() => {
    if (carouselRef.current?.getCurrentIndex() === currentIndex) return;
    carouselRef.current?.scrollTo({ index: currentIndex, animated: !isMotionReduced });
  }, [currentIndex, isMotionReduced]);

  function showPage(index: number) {
    const favourite = favourites[index];
    if (!favourite || favourite.stationId === useFavouritesStore.getState().currentStationId)
      return;
    playHaptic('selection');
    showFavourite(favourite.stationId);
  }

  return (
    <>
      <HomeScroll>
        <Carousel
          ref={carouselRef}
          testID="station-pager"
          data={favourites}
          keyExtractor={({ stationId }) => stationId}
          defaultIndex={initialIndex}
          loop={false}
          itemSize={width}
          renderWindowSize={3}
          progress={progress}
          animation={{ type: 'timing', duration: 280 }}
          style={[
            styles.carousel,
            { width, height: pageHeights[currentIndex] ?? ESTIMATED_PAGE_HEIGHT },
          ]}
          onConfigurePanGesture={configureGesture}
          onSnapToItem={showPage}
          renderItem={({ item, index }) => (
            <View
              aria-hidden={index !== currentIndex}
              style={[styles.page, homeStyles.page]}
              onLayout={({ nativeEvent: { layout } }) => {
                // A screen that is covered can report a height of 0.
                if (layout.height > 0)
                  setPageHeights((heights) => ({ ...heights, [index]: layout.height }));
              }}
            >
              <FavouritePage favourite={item} />
            </View>
          )}
        />
      </HomeScroll>
      {favourites.length > 1 && (
        <Touchable
          aria-label={`Station ${currentIndex + 1} of ${favourites.length}`}
          accessibilityHint="Shows the next station"
          onPress={() => showPage((currentIndex + 1) % favourites.length)}
          style={styles.dotsButton}
        >
          <View aria-hidden style={[styles.dots, { backgroundColor: colours.background }]}>
            <Pagination
              count={favourites.length}
              progress={progress}

              dotStyle={{ width: 7, height: 7, borderRadius: 4, backgroundColor: colours.outline }}
              activeDotStyle={{
                width: 20,
                height: 7,
                borderRadius: 4,
                backgroundColor: colours.accent,
              }}
            />
          </View>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { overflow: 'visible' },
  page: { position: 'absolute', top: 0, left: 0, right: 0 },
  // The touch area overlaps the gaps above and below the dots.
  dotsButton: {
    alignSelf: 'center',
    marginTop: -14,
    marginBottom: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  dots: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
