import type { Line } from '@ekimae/contract/network';
import { formatClockTime } from '@ekimae/contract/serviceTime';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { StationBadge } from '@/modules/network/components/StationBadge';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { playHaptic } from '@/utils/haptics';

import type { DestinationOption } from '../services/destinationOptions';

interface DestinationListProps {
  line: Line;
  options: DestinationOption[];
  selectedStationId?: string;
  onSelect(stationId: string): void;
}

export function DestinationList({
  line,
  options,
  selectedStationId,
  onSelect,
}: DestinationListProps) {
  const { colours } = useAppTheme();
  const { stationsById, utcOffsets } = useRailway();
  return (
    <RowGroup>
      {options.map(({ stationId, arrivalAt }, index) => {
        const station = stationsById.get(stationId);
        if (!station) return null;
        const isSelected = stationId === selectedStationId;
        const time = arrivalAt && formatClockTime(Date.parse(arrivalAt), utcOffsets);
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            aria-label={time ? `${station.name}, arrives ${time}` : station.name}
            onPress={() => {
              playHaptic('selection');
              onSelect(stationId);
            }}
            style={[styles.row, isSelected && { backgroundColor: colours.accentSoft }]}
          >
            <StationBadge station={station} line={line} />
            <AppText variant="label" style={styles.name}>
              {station.name}
            </AppText>
            {!!time && (
              <AppText isMuted={!isSelected} isTabular>
                {time}
              </AppText>
            )}
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              colour={isSelected ? colours.accentText : colours.outline}
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    minHeight: 56,
  },
  name: { flex: 1 },
});
