import { Notice } from '@/components/Notice';
import { useServices } from '@/hooks/useServices';

import { useAlertDispatch } from '../hooks/useAlertDispatch';
import { useIsExactAlarmUnconfirmed } from '../hooks/useLockReadiness';
import { useAlertStore } from '../store/useAlertStore';

/** Renders nothing where the setting does not exist, or once the rider has been through it. */
export function ExactAlarmNotice() {
  const { notifier } = useServices();
  const dispatch = useAlertDispatch();
  if (!useIsExactAlarmUnconfirmed()) return null;

  async function openSetting() {
    await notifier.openExactAlarmSetting();
    useAlertStore.setState({ hasOpenedExactAlarmSetting: true });
    dispatch({ type: 'resumed' });
  }

  return (
    <Notice
      icon="alarm-outline"
      title="Allow alarms and reminders"
      message="Without this setting, a locked phone can warn you late."
      action={{ label: 'Allow', onPress: openSetting }}
    />
  );
}
