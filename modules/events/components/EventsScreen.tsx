import { router } from 'expo-router';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { HeaderButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { RADIUS } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MemberGate } from '@/modules/auth/components/MemberGate';
import { useMember } from '@/modules/auth/hooks/useMember';
import { DataAgeNotice } from '@/modules/network/components/DataAgeNotice';
import { RailwayScreen } from '@/modules/network/components/RailwayScreen';

import { RallyCard } from './RallyCard';
import { WalletSection } from './WalletSection';
import { useEvents } from '../hooks/useEvents';
import { useWallet } from '../hooks/useWallet';

const TITLE = 'Events & coupons';

export function EventsScreen() {
  const accountButton = useMember() && (
    <HeaderButton
      icon="person-circle-outline"
      label="Account"
      onPress={() => router.push('/account')}
    />
  );
  return (
    <RailwayScreen title={TITLE}>
      <Screen title={TITLE} actions={accountButton}>
        <MemberGate>
          <EventsAndWallet />
        </MemberGate>
      </Screen>
    </RailwayScreen>
  );
}

function EventsAndWallet() {
  const isOnline = useIsOnline();
  const eventsQuery = useEvents();
  const walletQuery = useWallet();
  const events = eventsQuery.data?.value.events;
  const holdings = walletQuery.data?.value.holdings;
  const refetchQueries = () => Promise.all([eventsQuery.refetch(), walletQuery.refetch()]);

  const serverProblem = eventsQuery.isError || walletQuery.isError ? 'server' : null;
  const problem = isOnline ? serverProblem : 'offline';
  const updatedAtMs = (walletQuery.data ?? eventsQuery.data)?.fetchedAtMs;
  const retryAction = isOnline ? { label: 'Try again', onPress: refetchQueries } : undefined;

  if (problem && updatedAtMs === undefined) {
    return (
      <ScrollContent>
        <ErrorState error={walletQuery.error} onRetry={refetchQueries} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent onRefresh={refetchQueries}>
      {updatedAtMs !== undefined && (
        <DataAgeNotice
          age={{ freshness: 'scheduled', updatedAtMs, problem }}
          action={retryAction}
        />
      )}
      {!events && !problem && (
        <Skeleton>
          <SkeletonBlock height={260} radius={RADIUS.card} />
        </Skeleton>
      )}
      {events?.map((event) => (
        <RallyCard key={event.id} event={event} />
      ))}
      {events?.length === 0 && (
        <Card isFlush>
          <EmptyState
            icon="ribbon-outline"
            title="Upcoming events will appear here"
            message="Check back for stamp rallies along the line."
          />
        </Card>
      )}
      {!holdings && !problem && (
        <Skeleton>
          <SkeletonBlock width={120} height={22} />
          <SkeletonBlock height={44} radius={RADIUS.button} />
          <SkeletonBlock height={84} radius={RADIUS.card} />
        </Skeleton>
      )}
      {holdings && <WalletSection holdings={holdings} />}
    </ScrollContent>
  );
}
