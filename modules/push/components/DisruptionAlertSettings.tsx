import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { ListSkeleton } from '@/components/Skeleton';
import { SwitchRow } from '@/components/SwitchRow';
import { useRailwayQuery } from '@/modules/network/hooks/useRailway';

import { LinePushSwitch } from './LinePushSwitch';
import { NotificationPermissionNote } from './NotificationPermissionNote';
import { QuietHoursRow } from './QuietHoursRow';
import { useIsSyncDeferred } from '../hooks/useSubscriptionSync';
import { removeSubscription, usePushStore } from '../store/usePushStore';

export function DisruptionAlertSettings() {
  const { railway } = useRailwayQuery();
  const isSyncDeferred = useIsSyncDeferred();
  const subscriptions = usePushStore((state) => state.subscriptions);
  const removedLineSubscriptions = subscriptions.filter(
    ({ lineId }) => railway && !railway.linesById.has(lineId),
  );
  return (
    <>
      <NotificationPermissionNote />
      {!railway && <LinesFallback />}
      <RowGroup>
        {railway?.network.lines.map((line) => (
          <LinePushSwitch key={line.id} line={line} isLineNamed />
        ))}
        {removedLineSubscriptions.map(({ lineId, lineName }) => (
          <SwitchRow
            key={lineId}
            icon="help-circle-outline"
            title={lineName}
            subtitle="No longer in the timetable"
            isOn
            onChange={() => removeSubscription(lineId)}
          />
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
      message={isPaused ? 'Connect to choose your lines.' : 'Your other settings still work.'}
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  );
}
