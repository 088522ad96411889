import { useServices } from '@/hooks/useServices';
import { GuidanceSheet } from '@/modules/beacons/components/GuidanceSheet';
import type { Guidance } from '@/modules/beacons/services/bluetoothGuidance';
import { useNotificationPermission } from '@/modules/push/hooks/useNotificationPermission';

const GUIDANCE: Guidance = {
  icon: 'notifications',
  title: 'Allow notifications',
  message: "An alert can't warn you while notifications are off or silent.",
  steps: ['Open settings, then Notifications.', 'Allow notifications, with sound.'],
};

interface NotificationGuidanceSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function NotificationGuidanceSheet({ isVisible, onClose }: NotificationGuidanceSheetProps) {
  const { notifier } = useServices();
  const { permission } = useNotificationPermission('alightAlert');
  return (
    <GuidanceSheet
      isVisible={isVisible && permission !== 'granted'}
      guidance={GUIDANCE}
      action={{ label: 'Open settings', onPress: () => notifier.openPermissionSettings() }}
      onClose={onClose}
    />
  );
}
