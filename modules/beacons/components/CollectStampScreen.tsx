import type { RallyEvent } from '@ekimae/contract/events';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { MemberGate } from '@/modules/auth/components/MemberGate';
import { StampGrid } from '@/modules/events/components/StampGrid';
import { useEvents } from '@/modules/events/hooks/useEvents';

import { StampCollector } from './StampCollector';

export function CollectStampScreen() {
  return (
    <Screen title="Collect stamp">
      <MemberGate>
        <ScrollContent>
          <CollectStampContent />
        </ScrollContent>
      </MemberGate>
    </Screen>
  );
}

function CollectStampContent() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useEvents();
  const event = query.data?.value.events.find(({ id }) => id === eventId);
  if (event) {
    return (
      <>
        <StampCollector event={event} />
        <RallyProgress event={event} />
      </>
    );
  }
  if (!query.data || query.isFetching) {
    return <QueryFallback query={query} skeleton={<CollectSkeleton />} />;
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="This rally isn't available"
      message="It may have ended. Current rallies are in Events."
      action={{ label: 'See events', onPress: () => router.dismissTo('/events') }}
    />
  );
}

function CollectSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={250} radius={RADIUS.card} />
      <SkeletonBlock height={140} radius={RADIUS.card} />
    </Skeleton>
  );
}

function RallyProgress({ event: { title, stampPoints } }: { event: RallyEvent }) {
  const { board } = useAppTheme();
  const remainingPoints = stampPoints.filter((point) => !point.collectedAt);
  return (
    <Card style={[styles.progress, { backgroundColor: board.background }]}>
      <View style={styles.heading}>
        <AppText variant="heading" colour={board.text} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" weight="bold" colour={board.highlight}>
          {stampPoints.length - remainingPoints.length} of {stampPoints.length}
        </AppText>
      </View>
      <StampGrid points={stampPoints} />
      {remainingPoints
        .filter((point) => point.hint)
        .map(({ id, name, hint }) => (
          <View key={id} accessible>
            <AppText variant="caption" weight="semibold" colour={board.text}>
              {name}
            </AppText>
            <AppText variant="caption" colour={board.textMuted}>
              {hint}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
