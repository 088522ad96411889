import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { ListSkeleton } from '@/components/Skeleton';
import { useRailwayQuery } from '@/modules/network/hooks/useRailway';

import { LinePushSwitch } from './LinePushSwitch';
import { NotificationPermissionNote } from './NotificationPermissionNote';
import { QuietHoursRow } from './QuietHoursRow';
import { useIsSyncDeferred } from '../hooks/useSubscriptionSync';

export function DisruptionAlertSettings() {
  const { railway } = useRailwayQuery();
  const isSyncDeferred = useIsSyncDeferred();
  return (
    <>
      <NotificationPermissionNote />
      {!railway && <LinesFallback />}
      <RowGroup>
        {railway?.network.lines.map((line) => (
          <LinePushSwitch key={line.id} line={line} isLineNamed />
        ))}
        <QuietHoursRow />
      </RowGroup>
      {isSyncDeferred && (
        <Notice
          icon="cloud-offline-outline"
          title="Saved on this phone"
          message="We couldn't reach the railway just now, and will try again for you."
        />
      )}
    </>
  );
}

/** Compact, because the other settings work without the network. */
function LinesFallback() {
  const { isError, isPaused, refetch } = useRailwayQuery();
  if (!isError && !isPaused) return <ListSkeleton rowCount={3} />;
  return (
    <Notice
      icon="cloud-offline-outline"
      title={isPaused ? "You're offline" : "Couldn't load the lines"}
      message="Connect to choose your lines."
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  );
}
