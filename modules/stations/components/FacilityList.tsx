import type { Facility } from '@ekimae/contract/stationDetail';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AccessIcon } from './AccessIcon';
import { FACILITY_LABELS, type FacilityIconName } from '../services/facilityLabels';

const MIN_TWO_COLUMN_WIDTH = 360;
const ICON_SIZE = 20;

export function FacilityList({ facilities }: { facilities: Facility[] }) {
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  // A kind that a later server added has nothing to show without its note.
  const shownFacilities = facilities.filter(({ kind, note }) => kind !== 'other' || note);
  if (shownFacilities.length === 0) {
    return <Notice icon="accessibility-outline" title="Facility details aren't available here" />;
  }
  const hasTwoColumns = !isLargeText && width >= MIN_TWO_COLUMN_WIDTH;
  return (
    <Card style={styles.grid}>
      {shownFacilities.map((facility, index) => (
        <View key={index} accessible style={[styles.cell, hasTwoColumns && styles.halfCell]}>
          <FacilityItem facility={facility} />
        </View>
      ))}
    </Card>
  );
}

function FacilityItem({ facility: { kind, note } }: { facility: Facility }) {
  const { colours } = useAppTheme();
  const { label, icon } = FACILITY_LABELS[kind];
  const [title, subtitle] = kind === 'other' ? [note, null] : [label, note];
  return (
    <>
      <View style={[styles.tile, { backgroundColor: colours.accentSoft }]}>
        <FacilityIcon name={icon} colour={colours.accentText} />
      </View>
      <View style={styles.texts}>
        <AppText variant="caption" weight="semibold">
          {title}
        </AppText>
        {subtitle !== null && (
          <AppText variant="caption" isMuted>
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
}

function FacilityIcon({ name, colour }: { name: FacilityIconName; colour: string }) {
  switch (name) {
    case 'lift':
    case 'escalator':
      return <AccessIcon kind={name} size={ICON_SIZE} colour={colour} />;
    case 'wc':
      return (
        <AppText
          variant="caption"
          weight="semibold"
          colour={colour}
          allowFontScaling={false}
          aria-hidden
        >
          WC
        </AppText>
      );
    default:
      return <Icon name={name} size={ICON_SIZE} colour={colour} />;
  }
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, columnGap: 0 },
  cell: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  halfCell: { width: '50%', paddingRight: SPACING.xs },
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});
