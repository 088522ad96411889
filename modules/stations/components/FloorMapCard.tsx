import type { LayoutImage } from '@ekimae/contract/stationDetail';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/layout';

import { FloorMap } from './FloorMap';
import { formatLevel } from '../services/formatLevel';

export function FloorMapCard({ stationId, image }: { stationId: string; image: LayoutImage }) {
  const openFullScreen = () =>
    router.push({
      pathname: '/stations/[stationId]/floor-map',
      params: { stationId, level: image.level },
    });
  return (
    <Card isFlush>
      <View style={styles.header}>
        <AppText variant="label" role="heading" style={styles.title}>
          {formatLevel(image)}
        </AppText>
        <IconButton icon="expand-outline" label="Show map full screen" onPress={openFullScreen} />
      </View>
      <FloorMap key={image.url} image={image} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
