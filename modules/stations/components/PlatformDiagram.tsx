import type { PlatformCar } from '@ekimae/contract/stationDetail';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AccessIcon } from './AccessIcon';
import { ACCESS_KINDS, type AccessKind, type BoardingCars } from '../services/boardingCars';

/** Ten cars fit on the narrowest phone. A longer train scrolls sideways. */
const MIN_CAR_WIDTH = 25;
const NOSE_RADIUS = 18;

interface PlatformDiagramProps {
  cars: PlatformCar[];
  frontCar: number | null;
  boardingCars: BoardingCars | null;
  highlightedCars: number[];
}

/** A train beside its platform. Screen readers get the same facts from the text below it. */
export function PlatformDiagram({
  cars,
  frontCar,
  boardingCars,
  highlightedCars,
}: PlatformDiagramProps) {
  const { colours, board, scheme } = useAppTheme();
  const carColour = scheme === 'dark' ? colours.neutral : board.background;
  const noseStyle = frontCar === 1 ? styles.leftNose : styles.rightNose;
  return (
    <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
      <View aria-hidden style={[styles.diagram, { minWidth: cars.length * MIN_CAR_WIDTH }]}>
        <View style={styles.row}>
          {cars.map(({ car }) => {
            const isHighlighted = highlightedCars.includes(car);
            const backgroundColor = isHighlighted ? board.highlight : carColour;
            return (
              <View key={car} style={styles.column}>
                <View style={[styles.car, car === frontCar && noseStyle, { backgroundColor }]}>
                  <AppText
                    variant="label"
                    weight="bold"
                    colour={isHighlighted ? board.background : colours.onNeutral}
                    allowFontScaling={false}
                  >
                    {car}
                  </AppText>
                </View>
              </View>
            );
          })}
        </View>
        <View
          style={[
            styles.row,
            styles.platform,
            { backgroundColor: colours.fill, borderTopColor: colours.warning },
          ]}
        >
          {cars.map(({ car }) => (
            <View key={car} style={styles.column}>
              {ACCESS_KINDS.filter((kind) => boardingCars?.[kind].includes(car)).map((kind) => (
                <AccessTile key={kind} kind={kind} />
              ))}
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

function AccessTile({ kind }: { kind: AccessKind }) {
  const { colours } = useAppTheme();
  const backgroundColor = kind === 'lift' ? colours.info : colours.neutral;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <AccessIcon kind={kind} size={20} colour={colours.onNeutral} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  diagram: { flexGrow: 1, gap: SPACING.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 1 },
  car: {
    alignSelf: 'stretch',
    height: 40,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leftNose: { borderTopLeftRadius: NOSE_RADIUS },
  rightNose: { borderTopRightRadius: NOSE_RADIUS },
  platform: {
    minHeight: 32,
    paddingVertical: SPACING.sm,
    borderTopWidth: 4,
    borderBottomLeftRadius: SPACING.sm,
    borderBottomRightRadius: SPACING.sm,
  },
  tile: {
    width: '100%',
    maxWidth: 30,
    aspectRatio: 1,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
