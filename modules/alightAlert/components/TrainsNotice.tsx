import { Notice } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTimeSelector } from '@/hooks/useNow';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { getAgeLabel } from '@/modules/network/components/DataAgeNotice';
import { getFreshness } from '@/utils/freshness';

import { createBeaconTrainsQuery } from '../services/createBeaconTrainsQuery';

/** Says so when the phone may be unable to recognise a train. Renders nothing otherwise. */
export function TrainsNotice({ lineId }: { lineId: string }) {
  const query = useScreenQuery(createBeaconTrainsQuery(useServices(), lineId));
  const isOnline = useIsOnline();
  const { data, isError } = query;
  const times = { fetchedAtMs: data?.fetchedAtMs ?? 0, observedAt: null };
  const freshness = useTimeSelector((nowMs) => getFreshness(times, nowMs));

  if (!isOnline || isError) {
    const problem = isOnline ? 'server' : 'offline';
    const label = getAgeLabel({ problem, freshness, updatedAtMs: times.fetchedAtMs });
    const message =
      freshness === 'stale'
        ? 'We may need a moment of signal to recognise your train.'
        : 'We can still recognise the trains that are running now.';
    const action = isOnline ? { label: 'Try again', onPress: () => query.refetch() } : undefined;
    return <Notice {...label} message={message} action={action} />;
  }
  if (data?.value.trains.length !== 0) return null;
  return (
    <Notice
      icon="train-outline"
      title="No trains with alerts right now"
      message="An alert starts working once you board one."
    />
  );
}
