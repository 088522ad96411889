import { ActionButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/store/useToastStore';

import { AlertSteps } from './AlertSteps';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { JourneyView } from './JourneyView';
import { TrainsNotice } from './TrainsNotice';
import { WaitingCard } from './WaitingCard';
import { useAlertDispatch } from '../hooks/useAlertDispatch';
import { useLockReadiness } from '../hooks/useLockReadiness';
import type { AlightAlert } from '../validation/alertSchema';

export function ActiveAlertView({ alert }: { alert: AlightAlert }) {
  const { notifier } = useServices();
  const dispatch = useAlertDispatch();
  const lockReadiness = useLockReadiness();

  function cancelAlert() {
    dispatch({ type: 'cancelled' });
    showToast('Alert cancelled');
  }

  return (
    <ScrollContent>
      <AlertSteps state={alert.state} />
      {lockReadiness === 'notificationsOff' && (
        <Notice
          isError
          icon="notifications-off-outline"
          title="Notifications are off"
          message="Your phone won't vibrate before your stop."
          action={{ label: 'Turn on', onPress: () => notifier.openPermissionSettings() }}
        />
      )}
      {alert.journey ? (
        <JourneyView alert={alert} journey={alert.journey} />
      ) : (
        <>
          <WaitingCard alert={alert} />
          <ExactAlarmNotice />
          <TrainsNotice lineId={alert.lineId} />
        </>
      )}
      <ActionButton label="Cancel alert" variant="outline" onPress={cancelAlert} />
    </ScrollContent>
  );
}
