import { type ComponentProps, type ComponentType, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

// The library's declaration predates explicit `children`.
const TypedSwipeRow = SwipeRow as ComponentType<PropsWithChildren<ComponentProps<typeof SwipeRow>>>;

/** The share of the screen's width that a swipe must cover to remove the row. */
const REMOVAL_WIDTH_RATIO = 0.3;
/** At the library's default of 2 points, the slip of a finger cancels a tap on the row. */
const MIN_SWIPE_DISTANCE = 12;

export function SwipeToRemove({ onRemove, children }: PropsWithChildren<{ onRemove(): void }>) {
  const { colours } = useAppTheme();
  const { width } = useWindowDimensions();
  return (
    <TypedSwipeRow
      disableRightSwipe
      directionalDistanceChangeThreshold={MIN_SWIPE_DISTANCE}
      rightOpenValue={-width}
      swipeToOpenPercent={REMOVAL_WIDTH_RATIO * 100}
      onRowOpen={onRemove}
    >
      <View aria-hidden style={[styles.background, { backgroundColor: colours.critical }]}>
        <Icon name="trash-outline" colour={colours.onCritical} />
        <AppText variant="label" colour={colours.onCritical}>
          Remove
        </AppText>
      </View>
      <View>{children}</View>
    </TypedSwipeRow>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    // Inset, so that no red shows around the row's rounded corners.
    margin: 1,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
  },
});
