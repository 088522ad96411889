import type { BusStop } from '@ekimae/contract/bus';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { BoardCard } from '@/modules/departures/components/BoardCard';

import { BusRows } from './BusRows';
import { StopHeader } from './StopHeader';
import { describeWalk } from '../services/busWording';

const ROW_COUNT = 3;

/** One forecourt bay, in the form of the station's departure board. */
export function BayBoard({ stop }: { stop: BusStop }) {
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
        title={stop.bay === null ? stop.name : `Bay ${stop.bay}`}
        subtitle={describeWalk(stop)}
        palette={board}
      />
      <BusRows departures={stop.departures} rowCount={ROW_COUNT} palette={board} />
    </BoardCard>
  );
}

const styles = StyleSheet.create({ marker: { padding: 6, borderRadius: SPACING.sm } });
