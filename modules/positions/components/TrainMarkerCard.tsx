import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { describeLocation, getStationName } from '@/modules/trains/services/describeLocation';
import { openTrain } from '@/modules/trains/services/openTrain';
import { getContrastRatio, getTextColourOn, MIN_TEXT_CONTRAST } from '@/utils/contrast';

import type { TrainMarker } from '../services/markerPlacement';

interface TrainMarkerCardProps {
  marker: TrainMarker;
  riderStationId: string | undefined;
  lineColour: string;
  isStale: boolean;
  /** Smaller type, so that the name of a train type is not broken in a narrow column. */
  isCompact: boolean;
}

export function TrainMarkerCard({
  marker,
  riderStationId,
  lineColour,
  isCompact,
  isStale,
}: TrainMarkerCardProps) {
  const { colours, staleBoard } = useAppTheme();
  const railway = useRailway();
  const { position, headingStationId } = marker;
  const { trainType, destination, delayMin } = position;
  const type = trainType === null ? undefined : railway.trainTypesByName.get(trainType);
  const arrowColour = isStale ? colours.neutral : (type?.colour ?? lineColour);
  const textColour = isStale ? staleBoard.text : colours.text;
  const mutedColour = isStale ? staleBoard.text : colours.textMuted;
  const isTypeColourLegible =
    type && !isStale && getContrastRatio(type.colour, colours.card) >= MIN_TEXT_CONTRAST;
  const titleVariant = isCompact ? 'micro' : 'caption';
  const captions = [
    trainType !== null && destination,
    headingStationId !== null && `Next: ${getStationName(railway, headingStationId)}`,
  ];
  const sentence = [
    `${trainType ?? 'Train'} to ${destination}`,
    describeLocation(railway, position),
    delayMin > 0 && `${delayMin} min late`,
  ];

  return (
    <Touchable
      aria-label={sentence.filter(Boolean).join(', ')}
      onPress={() =>
        openTrain({
          tripId: position.trainId,
          serviceDate: position.serviceDate,
          stationId: riderStationId,
        })
      }
      style={[
        styles.card,
        isStale
          ? { backgroundColor: staleBoard.background }
          : { backgroundColor: colours.card, boxShadow: colours.shadow },
      ]}
    >
      <View style={styles.heading}>
        <View style={styles.title}>
          <View style={[styles.arrow, { backgroundColor: arrowColour }]}>
            <Icon
              name={position.direction === 'up' ? 'caret-up' : 'caret-down'}
              size={10}
              colour={getTextColourOn(arrowColour)}
            />
          </View>
          <AppText
            variant={titleVariant}
            weight="bold"
            colour={isTypeColourLegible ? type.colour : textColour}
            style={styles.shrinkable}
          >
            {type?.shortName ?? trainType ?? destination}
          </AppText>
        </View>
        {delayMin > 0 && (
          <AppText
            variant={titleVariant}
            weight="bold"
            colour={isStale ? textColour : colours.danger}
          >
            +{delayMin}
          </AppText>
        )}
      </View>
      {captions.filter(Boolean).map((caption, index) => (
        <AppText key={index} variant="micro" weight="regular" colour={mutedColour}>
          {caption}
        </AppText>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.button },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 2,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  arrow: { width: 14, height: 14, borderRadius: 7, alignItems: 'center', justifyContent: 'center' },
  shrinkable: { flexShrink: 1 },
});
