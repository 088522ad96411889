import type { BusStop } from '@ekimae/contract/bus';
import type { Station } from '@ekimae/contract/network';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { BoardColours } from '@/constants/themes';
import { useAppTheme } from '@/hooks/useAppTheme';
import { StationMap } from '@/modules/stations/components/StationMap';

import { BusRows } from './BusRows';
import { StopHeader } from './StopHeader';
import { describeWalk, formatStopName, getStopLetter } from '../services/busWording';

const ROW_COUNT = 2;
const PIN_SIZE = 30;

/** `stops` is nearest first. */
export function NearbyStops({ station, stops }: { station: Station; stops: BusStop[] }) {
  const { colours, board } = useAppTheme();
  const palette: BoardColours = {
    ...board,
    text: colours.text,
    textMuted: colours.textMuted,
    highlight: colours.accentText,
    divider: colours.border,
    fill: colours.fill,
  };
  const markers = stops.map(({ id, lat, lon }, index) => ({
    id,
    lat,
    lon,
    pin: <StopPin index={index} />,
  }));
  return (
    <>
      <StationMap
        station={station}
        // Reversed, so that a nearer stop covers a farther one.
        markers={markers.reverse()}
        label={`Map of the bus stops around ${station.name}`}
      />
      {stops.map((stop, index) => (
        <Card key={stop.id} isFlush>
          <StopHeader
            marker={<StopPin index={index} />}
            title={formatStopName(stop)}
            subtitle={describeWalk(stop)}
            palette={palette}
          />
          <BusRows departures={stop.departures} rowCount={ROW_COUNT} palette={palette} />
        </Card>
      ))}
    </>
  );
}

function StopPin({ index }: { index: number }) {
  const { colours } = useAppTheme();
  return (
    <View style={[styles.pin, { backgroundColor: colours.accent, borderColor: colours.card }]}>
      <AppText variant="caption" weight="bold" colour={colours.onAccent} allowFontScaling={false}>
        {getStopLetter(index)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
