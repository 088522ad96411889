import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { BoardColours } from '@/constants/themes';

import type { Countdown } from '../services/departureDisplay';

interface CountdownLabelProps {
  countdown: Countdown;
  isEmphasised: boolean;
  board: BoardColours;
}

export function CountdownLabel({ countdown, isEmphasised, board }: CountdownLabelProps) {
  const colour = isEmphasised ? board.highlight : board.text;
  switch (countdown.kind) {
    case 'hidden':
      return null;
    case 'cancelled':
    case 'suspended':
      return (
        <AppText variant="caption" weight="semibold" colour={board.danger}>
          {countdown.kind === 'cancelled' ? 'Cancelled' : 'Suspended'}
        </AppText>
      );
    case 'due':
      return (
        <AppText variant="title" colour={colour}>
          Due
        </AppText>
      );
    case 'minutes':
    case 'hours':
      return (
        <AppText
          variant="title"
          isTabular
          colour={colour}
          style={isEmphasised ? styles.emphasised : styles.count}
        >
          {countdown.count}
          <AppText variant="caption" colour={colour} style={isEmphasised && styles.emphasisedLine}>
            {countdown.kind === 'minutes' ? ' min' : ' h'}
          </AppText>
        </AppText>
      );
  }
}

const styles = StyleSheet.create({
  count: { fontSize: 19 },
  emphasised: { fontSize: 25, lineHeight: 30 },
  emphasisedLine: { lineHeight: 30 },
});
