import { Notice } from '@/components/Notice';
import { useDataAge } from '@/hooks/useDataAge';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { PROBLEM_LABELS } from '@/modules/network/components/DataAgeNotice';

import { createBeaconTrainsQuery } from '../services/createBeaconTrainsQuery';

/** Says so when the phone may be unable to recognise a train. Renders nothing otherwise. */
export function TrainsNotice({ lineId }: { lineId: string }) {
  const query = useScreenQuery(createBeaconTrainsQuery(useServices(), lineId));
  const isOnline = useIsOnline();
  const { data, isError } = query;
  const age = useDataAge({
    data: data && { fetchedAtMs: data.fetchedAtMs, value: { observedAt: null } },
    isError,
  });

  if (!isOnline || isError) {
    const message =
      age?.freshness === 'scheduled'
        ? 'We can still recognise the trains that are running now.'
        : 'We may need a moment of signal to recognise your train.';
    const action = isOnline ? { label: 'Try again', onPress: query.refetch } : undefined;
    return (
      <Notice
        {...PROBLEM_LABELS[isOnline ? 'server' : 'offline']}
        message={message}
        action={action}
      />
    );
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
