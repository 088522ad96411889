import type { BusStop } from '@ekimae/contract/bus';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { BoardCard } from '@/modules/departures/components/BoardCard';

import { BusRows } from './BusRows';
import { StopHeader } from './StopHeader';
import { describeWalk, formatStopName } from '../services/busWording';

const ROW_COUNT = 3;

interface BayBoardProps {
  stop: BusStop;
  /** For a station whose bays belong to several stops, which can repeat bay numbers. */
  isNameShown: boolean;
}

/** One forecourt bay, in the form of the station's departure board. */
export function BayBoard({ stop, isNameShown }: BayBoardProps) {
  const { colours, board } = useAppTheme();
  const marker = (
    <View style={[styles.marker, { backgroundColor: colours.paper }]}>
      <Icon name="bus" colour={colours.onPaper} />
    </View>
  );
  return (
    <BoardCard>
      <StopHeader
        marker={marker}
        title={isNameShown || stop.bay === null ? formatStopName(stop) : `Bay ${stop.bay}`}
        subtitle={describeWalk(stop)}
        palette={board}
      />
      <BusRows departures={stop.departures} rowCount={ROW_COUNT} palette={board} />
    </BoardCard>
  );
}

const styles = StyleSheet.create({ marker: { padding: 6, borderRadius: SPACING.sm } });
