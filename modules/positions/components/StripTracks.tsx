import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

import type { StripRow } from '../services/stripLayout';

const LANE_WIDTH = 18;
const TRACK_WIDTH = 6;
const DOT_SIZE = 18;
const CORNER_RADIUS = 16;

export function getTracksWidth(laneCount: number): number {
  return laneCount * LANE_WIDTH;
}

function getTrackLeft(lane: number): number {
  return lane * LANE_WIDTH + (LANE_WIDTH - TRACK_WIDTH) / 2;
}

interface TracksProps {
  row: StripRow;
  colour: string;
}

function StraightTracks({ lanes, colour }: { lanes: number[]; colour: string }) {
  return lanes.map((lane) => (
    <View
      key={lane}
      style={[styles.track, { left: getTrackLeft(lane), backgroundColor: colour }]}
    />
  ));
}

/** The tracks that end at the station, in the upper or lower half of its row. */
function HalfTracks({ row, colour, isUpper }: TracksProps & { isUpper: boolean }) {
  const lanes = isUpper ? row.incomingLanes : row.outgoingLanes;
  return (
    <View style={styles.half}>
      <StraightTracks lanes={lanes.filter((lane) => lane === row.lane)} colour={colour} />
      {lanes
        .filter((lane) => lane !== row.lane)
        .map((lane) => (
          <View
            key={lane}
            style={[
              styles.curve,
              isUpper ? styles.upperCurve : styles.lowerCurve,
              {
                left: getTrackLeft(row.lane),
                width: (lane - row.lane) * LANE_WIDTH + TRACK_WIDTH,
                borderColor: colour,
              },
            ]}
          />
        ))}
    </View>
  );
}

/** Fills its parent, so that the tracks stretch with a row that holds several trains. */
export function StationTracks({
  row,
  colour,
  isHighlighted,
}: TracksProps & { isHighlighted: boolean }) {
  const { colours } = useAppTheme();
  const dotColours = {
    borderColor: colour,
    backgroundColor: isHighlighted ? colours.accent : colours.card,
  };
  return (
    <View style={StyleSheet.absoluteFill}>
      <StraightTracks lanes={row.passingLanes} colour={colour} />
      <HalfTracks row={row} colour={colour} isUpper />
      <HalfTracks row={row} colour={colour} isUpper={false} />
      <View style={[styles.dot, dotColours, { left: row.lane * LANE_WIDTH }]} />
    </View>
  );
}

export function GapTracks({ row, colour }: TracksProps) {
  return <StraightTracks lanes={[...row.passingLanes, ...row.outgoingLanes]} colour={colour} />;
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  track: { position: 'absolute', top: 0, bottom: -0.5, width: TRACK_WIDTH },
  curve: { position: 'absolute', borderRightWidth: TRACK_WIDTH },
  upperCurve: {
    top: 0,
    bottom: -TRACK_WIDTH / 2,
    borderBottomWidth: TRACK_WIDTH,
    borderBottomRightRadius: CORNER_RADIUS,
  },
  lowerCurve: {
    top: -TRACK_WIDTH / 2,
    bottom: 0,
    borderTopWidth: TRACK_WIDTH,
    borderTopRightRadius: CORNER_RADIUS,
  },
  dot: {
    position: 'absolute',
    top: '50%',
    marginTop: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 4,
  },
});
