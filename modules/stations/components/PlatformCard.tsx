import type { Platform, PlatformCar } from '@ekimae/contract/stationDetail';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LineBadge } from '@/components/LineBadge';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { PlatformDiagram } from './PlatformDiagram';
import { findBoardingCars, getBoardingAdvice } from '../services/boardingCars';

interface PlatformCardProps {
  platform: Platform;
  platformCars: PlatformCar[];
}

export function PlatformCard({ platform, platformCars }: PlatformCardProps) {
  const boardingCars = findBoardingCars(platformCars, platform.platform);
  const advice = boardingCars && getBoardingAdvice(boardingCars);
  return (
    <Card style={styles.card}>
      <TravelDirection platform={platform} />
      <PlatformDiagram
        cars={platformCars.filter((car) => car.platform === platform.platform)}
        frontCar={platform.frontCar}
        boardingCars={boardingCars}
        highlightedCars={advice?.cars ?? []}
      />
      {advice ? (
        <View accessible style={styles.advice}>
          <AppText variant="heading">{advice.headline}</AppText>
          {!!advice.alternatives && (
            <AppText variant="caption" isMuted>
              {advice.alternatives}
            </AppText>
          )}
        </View>
      ) : (
        <AppText isMuted>No lift, escalator or stairs is listed for this platform.</AppText>
      )}
    </Card>
  );
}

/** The arrow is at the end of the diagram where the train's front is. */
function TravelDirection({ platform: { towards, frontCar, lineId } }: { platform: Platform }) {
  const { colours } = useAppTheme();
  const line = useRailway().linesById.get(lineId ?? '');
  if (towards === null && frontCar === null) return null;
  const text = towards === null ? 'Direction of travel' : `Towards ${towards}`;
  const isRightward = frontCar !== null && frontCar > 1;
  const label = [line?.name, text, frontCar !== null && `car ${frontCar} is at the front`];
  return (
    <View
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.direction, isRightward && styles.reversed]}
    >
      {frontCar !== null && (
        <Icon
          name={isRightward ? 'arrow-forward' : 'arrow-back'}
          size={18}
          colour={colours.textMuted}
        />
      )}
      <AppText variant="label" isMuted style={[styles.towards, isRightward && styles.rightAligned]}>
        {text}
      </AppText>
      {line && <LineBadge line={line} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  direction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  reversed: { flexDirection: 'row-reverse' },
  towards: { flex: 1 },
  rightAligned: { textAlign: 'right' },
  advice: { gap: SPACING.xs },
});
