import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import {
  FlatList,
  type ListRenderItemInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFontScale } from '@/hooks/useFontScale';
import { useTimeSelector } from '@/hooks/useNow';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { TrainRow } from './TrainRow';
import { measureRows, ROW_PADDING } from '../services/rowMetrics';
import {
  buildRows,
  findNextTrainIndex,
  type ScheduledTrain,
  type TimetableRow,
} from '../services/timetableRows';

/** Keeps the end of the list clear of the floating button. */
const BUTTON_CLEARANCE = 80;

interface TimetableListProps {
  trains: ScheduledTrain[];
  /** How far the listed date is after today. The list opens at the same time of day. */
  dayOffsetMs: number;
  hasCountdowns: boolean;
  footer: ReactNode;
}

export function TimetableList({ trains, dayOffsetMs, hasCountdowns, footer }: TimetableListProps) {
  const { colours } = useAppTheme();
  const { trainTypesByName } = useRailway();
  const { bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const fontScale = useFontScale();
  const listRef = useRef<FlatList<TimetableRow>>(null);
  const [listHeight, setListHeight] = useState(window.height);
  const [isAnchorVisible, setIsAnchorVisible] = useState(true);
  const isToday = dayOffsetMs === 0;

  const rows = useMemo(() => buildRows(trains), [trains]);
  const { offsets, arrangement, badgeWidth } = useMemo(() => {
    const typeNames = new Set(trains.flatMap(({ entry }) => entry.trainType ?? []));
    const badgeLabels = [...typeNames].map((name) => trainTypesByName.get(name)?.shortName ?? name);
    return measureRows(rows, { width: window.width - 2 * SCREEN_PADDING, fontScale, badgeLabels });
  }, [rows, trains, trainTypesByName, window.width, fontScale]);
  const getOffset = (index: number) => offsets[index] ?? 0;
  const getHeight = (index: number) => getOffset(index + 1) - getOffset(index);

  const nextIndex = useTimeSelector((nowMs) => findNextTrainIndex(rows, nowMs + dayOffsetMs));
  const anchorIndex = nextIndex < 0 ? rows.length - 1 : nextIndex;
  const [initialIndex] = useState(anchorIndex);
  // Late in the evening the remaining rows alone are too short to scroll the next train to the top.
  const footerHeight = listHeight - (getOffset(rows.length) - getOffset(anchorIndex));

  const scrollTopRef = useRef(getOffset(initialIndex));

  function updateAnchorVisibility(): void {
    const top = scrollTopRef.current;
    setIsAnchorVisible(
      getOffset(anchorIndex + 1) > top && getOffset(anchorIndex) < top + listHeight,
    );
  }

  // The next train also leaves the screen without a scroll, as when the app resumes hours later.
  const handleAnchorChange = useEffectEvent(updateAnchorVisibility);
  useEffect(() => handleAnchorChange(), [anchorIndex]);

  function getPhase(index: number) {
    if (!isToday) return 'upcoming';
    if (index === nextIndex) return 'next';
    return nextIndex < 0 || index < nextIndex ? 'departed' : 'upcoming';
  }

  const renderRow = ({ item, index }: ListRenderItemInfo<TimetableRow>) =>
    item.kind === 'hour' ? (
      <View
        style={[
          styles.hour,
          {
            height: getHeight(index),
            backgroundColor: colours.background,
            borderColor: colours.border,
          },
        ]}
      >
        <AppText role="heading" variant="caption" weight="semibold" isMuted isTabular>
          {item.label}
        </AppText>
      </View>
    ) : (
      <TrainRow
        train={item.train}
        phase={getPhase(index)}
        hasCountdown={hasCountdowns}
        height={getHeight(index)}
        arrangement={arrangement}
        badgeWidth={badgeWidth}
      />
    );

  return (
    <Card isFlush style={styles.card}>
      <FlatList
        ref={listRef}
        testID="timetable-list"
        data={rows}
        renderItem={renderRow}
        getItemLayout={(_rows, index) => ({
          index,
          offset: getOffset(index),
          length: getHeight(index),
        })}
        initialScrollIndex={initialIndex}
        initialNumToRender={14}
        windowSize={7}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          scrollTopRef.current = nativeEvent.contentOffset.y;
          updateAnchorVisibility();
        }}
        ListFooterComponent={
          <View
            style={{
              minHeight: Math.max(0, footerHeight),
              paddingBottom: bottom + BUTTON_CLEARANCE,
            }}
          >
            {footer}
          </View>
        }
      />
      {isToday && !isAnchorVisible && (
        <ActionButton
          label="Back to now"
          icon="time-outline"
          onPress={() => listRef.current?.scrollToIndex({ index: anchorIndex, animated: false })}
          style={[styles.nowButton, { bottom: bottom + SPACING.lg, boxShadow: colours.shadow }]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: SCREEN_PADDING,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  hour: { justifyContent: 'center', paddingHorizontal: ROW_PADDING, borderBottomWidth: 1 },
  nowButton: { position: 'absolute', alignSelf: 'center', borderRadius: RADIUS.pill },
});
