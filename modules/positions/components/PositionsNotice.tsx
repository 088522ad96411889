import type { PositionsResponse } from '@ekimae/contract/live';
import { router } from 'expo-router';

import { Notice } from '@/components/Notice';
import type { DataAge } from '@/hooks/useDataAge';
import { DataAgeNotice } from '@/modules/network/components/DataAgeNotice';

interface PositionsNoticeProps {
  response: PositionsResponse;
  age: DataAge;
  stationId: string | undefined;
  lineId: string;
}

/** Says why the strip is out of date or has no trains. */
export function PositionsNotice({ response, age, stationId, lineId }: PositionsNoticeProps) {
  const action = {
    label: 'Timetable',
    onPress: () => router.push({ pathname: '/timetable', params: { stationId, lineId } }),
  };
  if (response.observedAt === null) {
    const message = "This railway doesn't publish them.";
    return (
      <Notice
        icon="information-circle-outline"
        title="No live positions"
        message={message}
        action={action}
      />
    );
  }
  if (age.problem || age.freshness === 'stale') return <DataAgeNotice age={age} action={action} />;
  if (response.positions.length > 0) return null;
  const message = 'No train on this line is reporting its position.';
  return (
    <Notice icon="train-outline" title="No trains right now" message={message} action={action} />
  );
}
