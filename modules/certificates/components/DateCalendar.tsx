import { CERTIFICATE_HISTORY_DAY_COUNT } from '@ekimae/contract/certificates';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScrollContent } from '@/components/ScrollContent';
import { SPACING } from '@/constants/layout';
import { formatDate } from '@/utils/formatTime';

import { DateButton, type DateChoiceProps } from './DateButton';
import { listCalendarWeeks, listCertificateDates } from '../services/certificateBands';

export function DateCalendar(props: DateChoiceProps) {
  const availableDates = listCertificateDates(props.today);
  const weeks = listCalendarWeeks(props.today);
  const getCaption = (date: string) => {
    if (date === props.today) return 'Today';
    return date === availableDates[0] || date.endsWith('-01') ? formatDate(date, 'MMM') : ' ';
  };
  return (
    <ScrollContent>
      <View role="radiogroup" aria-label="Calendar" style={styles.calendar}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((date) => (
            <AppText
              key={date}
              variant="micro"
              isMuted
              isCentred
              maxFontSizeMultiplier={1.3}
              style={styles.day}
            >
              {formatDate(date, 'EEE')}
            </AppText>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((date) => (
              <DateButton
                key={date}
                {...props}
                date={date}
                caption={getCaption(date)}
                isDisabled={!availableDates.includes(date)}
                style={styles.day}
              />
            ))}
          </View>
        ))}
      </View>
      <AppText variant="caption" isMuted isCentred>
        A dot marks a day with a certificate. They are kept for {CERTIFICATE_HISTORY_DAY_COUNT}{' '}
        days.
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point days fit a 320-point screen only with the padding taken back.
  calendar: { gap: 2, marginHorizontal: -SPACING.md },
  week: { flexDirection: 'row', justifyContent: 'center' },
  day: { flex: 1, maxWidth: 50 },
});
