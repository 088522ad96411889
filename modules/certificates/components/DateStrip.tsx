import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatDate } from '@/utils/formatTime';

import { DateButton, type DateChoiceProps } from './DateButton';
import { listCertificateDates } from '../services/certificateBands';

const DATE_WIDTH = 60;
const DATE_PITCH = DATE_WIDTH + SPACING.sm;

export function DateStrip(props: DateChoiceProps) {
  const { colours } = useAppTheme();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const dates = listCertificateDates(props.today);
  const centredOffset =
    SCREEN_PADDING + dates.indexOf(props.selectedDate) * DATE_PITCH - (width - DATE_WIDTH) / 2;
  const endOffset = 2 * SCREEN_PADDING + dates.length * DATE_PITCH - SPACING.sm - width;
  const offset = Math.max(0, Math.min(centredOffset, endOffset));

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Date"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: offset, animated: false })}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {dates.map((date) => (
        <DateButton
          key={date}
          {...props}
          date={date}
          caption={date === props.today ? 'Today' : formatDate(date, 'EEE')}
          style={[
            styles.date,
            { borderColor: date === props.selectedDate ? colours.accent : colours.border },
          ]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  content: { paddingHorizontal: SCREEN_PADDING, gap: SPACING.sm },
  date: { width: DATE_WIDTH, minHeight: 60, borderWidth: 1 },
});
