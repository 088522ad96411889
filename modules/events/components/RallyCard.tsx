import { getEventPhase, type RallyEvent } from '@ekimae/contract/events';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useTimeSelector } from '@/hooks/useNow';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { RallyDetailsSheet } from './RallyDetailsSheet';
import { StampGrid } from './StampGrid';
import { formatDay } from '../services/eventWording';

export function RallyCard({ event }: { event: RallyEvent }) {
  const { board } = useAppTheme();
  const { utcOffsets } = useRailway();
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const phase = useTimeSelector((nowMs) => getEventPhase(event, nowMs));
  const dates = useTimeSelector((nowMs) =>
    phase === 'upcoming'
      ? `starts ${formatDay(event.startAt, nowMs, utcOffsets)}`
      : `${phase === 'ended' ? 'ended' : 'until'} ${formatDay(event.endAt, nowMs, utcOffsets)}`,
  );
  const collectedCount = event.stampPoints.filter((point) => point.collectedAt).length;
  const isComplete = collectedCount === event.stampPoints.length;
  const count = isComplete ? 'Complete' : `${collectedCount} of ${event.stampPoints.length}`;
  const progress = phase === 'upcoming' ? 'Soon' : count;

  return (
    <Card style={[styles.card, { backgroundColor: board.background }]}>
      <Touchable
        aria-label={`${event.title}, stamp rally, ${dates}, ${progress}. Details`}
        onPress={() => setAreDetailsVisible(true)}
        style={styles.header}
      >
        <View style={styles.row}>
          <AppText variant="caption" colour={board.textMuted} style={styles.grow}>
            Stamp rally · {dates}
          </AppText>
          <AppText variant="caption" weight="bold" colour={board.highlight}>
            {progress}
          </AppText>
        </View>
        <View style={styles.row}>
          <AppText variant="title" colour={board.text} style={styles.grow}>
            {event.title}
          </AppText>
          <Icon name="information-circle-outline" size={22} colour={board.textMuted} />
        </View>
      </Touchable>
      {phase !== 'upcoming' && <StampGrid points={event.stampPoints} />}
      {!!event.rewardTitle && <RewardLine title={event.rewardTitle} isEarned={isComplete} />}
      {phase === 'running' && !isComplete && (
        <ActionButton
          label="Collect stamp"
          onPress={() =>
            router.push({ pathname: '/events/[eventId]/collect', params: { eventId: event.id } })
          }
        />
      )}
      <RallyDetailsSheet
        event={event}
        isVisible={areDetailsVisible}
        onClose={() => setAreDetailsVisible(false)}
      />
    </Card>
  );
}

function RewardLine({ title, isEarned }: { title: string; isEarned: boolean }) {
  const { board } = useAppTheme();
  const colour = isEarned ? board.success : board.textMuted;
  return (
    <View style={styles.row}>
      <Icon name={isEarned ? 'gift' : 'gift-outline'} size={18} colour={colour} />
      <AppText variant="caption" colour={colour} style={styles.grow}>
        {isEarned ? 'Earned' : 'Reward'}: {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  grow: { flex: 1 },
});
