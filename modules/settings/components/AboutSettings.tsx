import Constants from 'expo-constants';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useRailwayQuery } from '@/modules/network/hooks/useRailway';

export function AboutSettings() {
  const { railway } = useRailwayQuery();
  return (
    <RowGroup>
      <ListRow
        icon="information-circle-outline"
        title="Version"
        value={Constants.expoConfig?.version}
      />
      {railway && (
        <ListRow icon="train-outline" title="Timetable data" value={railway.network.publisher} />
      )}
    </RowGroup>
  );
}
