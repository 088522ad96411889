import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useDataAge } from '@/hooks/useDataAge';
import { DataAgeNotice } from '@/modules/network/components/DataAgeNotice';
import { RailwayScreen } from '@/modules/network/components/RailwayScreen';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { NotificationPermissionNote } from '@/modules/push/components/NotificationPermissionNote';

import { LineStatusCard } from './LineStatusCard';
import { useStatusQuery } from '../hooks/useStatusQuery';
import { isDisrupted } from '../services/summariseStatus';

const TITLE = 'Service status';

export function ServiceStatusScreen() {
  return (
    <RailwayScreen title={TITLE}>
      <ServiceStatusContent />
    </RailwayScreen>
  );
}

function ServiceStatusContent() {
  const { network } = useRailway();
  const query = useStatusQuery();
  const age = useDataAge(query);
  const rows = network.lines.map((line) => ({
    line,
    status: query.data?.value.statuses.find(({ lineId }) => lineId === line.id),
  }));
  const disruptedRows = rows.filter(({ status }) => isDisrupted(status?.state ?? null));
  const otherRows = rows.filter((row) => !disruptedRows.includes(row));

  return (
    <Screen title={TITLE} subtitle={network.name}>
      <ScrollContent onRefresh={query.refetch}>
        {age ? (
          <>
            <DataAgeNotice age={age} />
            <NotificationPermissionNote />
            {[...disruptedRows, ...otherRows].map((row) => (
              <LineStatusCard key={row.line.id} {...row} isStale={age.freshness === 'stale'} />
            ))}
            <RowGroup>
              <ListRow
                icon="document-text-outline"
                title="Delay certificate"
                subtitle="Proof of a delay, for work or school"
                onPress={() => router.push('/certificates')}
              />
            </RowGroup>
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}
