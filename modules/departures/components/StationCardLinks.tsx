import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useBoardColours } from '@/hooks/useBoardColours';

const BOARD_LINK = {
  label: 'Board',
  icon: 'list-outline',
  pathname: '/stations/[stationId]/board',
} as const;
const LAYOUT_LINK = {
  label: 'Layout',
  icon: 'layers-outline',
  pathname: '/stations/[stationId]/layout',
} as const;
const STATION_LINK = {
  label: 'Station',
  icon: 'storefront-outline',
  pathname: '/stations/[stationId]',
} as const;

interface StationCardLinksProps {
  stationId: string;
  hasStationLink: boolean;
  isGreyed: boolean;
}

export const StationCardLinks = memo(function StationCardLinks({
  stationId,
  hasStationLink,
  isGreyed,
}: StationCardLinksProps) {
  const board = useBoardColours(isGreyed);
  const links = [BOARD_LINK, LAYOUT_LINK, ...(hasStationLink ? [STATION_LINK] : [])];
  return (
    <View style={[styles.links, { borderTopColor: board.divider }]}>
      {links.map(({ label, icon, pathname }) => (
        <Touchable
          key={label}
          aria-label={label}
          style={styles.link}
          onPress={() => router.push({ pathname, params: { stationId } })}
        >
          <Icon name={icon} size={17} colour={board.highlight} />
          <AppText variant="label" colour={board.highlight} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1 },
  link: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
  label: { fontSize: 14 },
});
