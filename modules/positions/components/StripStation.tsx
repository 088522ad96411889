import type { Line, Station } from '@ekimae/contract/network';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFavouritesStore } from '@/modules/favourites/store/useFavouritesStore';
import { getStationNumber } from '@/modules/network/services/railway';
import { openStation } from '@/modules/trains/services/openStation';

export function StripStation({ station, line }: { station: Station; line: Line }) {
  const { colours } = useAppTheme();
  const isFavourite = useFavouritesStore(({ favourites }) =>
    favourites.some(({ stationId }) => stationId === station.id),
  );
  const stationNumber = getStationNumber(station, line);
  return (
    <Touchable
      aria-label={isFavourite ? `${station.name}, favourite` : station.name}
      onPress={() => openStation(station.id)}
    >
      <AppText variant="label" style={styles.name}>
        {station.name}
      </AppText>
      <View style={styles.details}>
        {stationNumber !== undefined && (
          <AppText variant="micro" weight="regular" isMuted>
            {line.code + stationNumber}
          </AppText>
        )}
        {isFavourite && <Icon name="star" size={12} colour={colours.accent} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 14, lineHeight: 18 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
