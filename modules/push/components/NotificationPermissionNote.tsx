import { Notice } from '@/components/Notice';
import { useServices } from '@/hooks/useServices';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { selectHasSubscriptions, usePushStore } from '../store/usePushStore';

/** Renders nothing while notifications are allowed, or before the first opt-in asks for them. */
export function NotificationPermissionNote() {
  const { notifier } = useServices();
  const { permission, requestPermission } = useNotificationPermission('disruption');
  const hasSubscriptions = usePushStore(selectHasSubscriptions);
  const canPrompt = permission === 'undetermined' && hasSubscriptions;
  if (permission !== 'denied' && !canPrompt) return null;

  return (
    <Notice
      isError
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Allow them to get alerts for your lines."
      action={
        canPrompt
          ? { label: 'Allow', onPress: () => void requestPermission() }
          : { label: 'Open settings', onPress: () => void notifier.openPermissionSettings() }
      }
    />
  );
}
