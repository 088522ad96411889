import { useServices } from '@/hooks/useServices';

import { GuidanceSheet } from './GuidanceSheet';
import { useBluetoothStatus } from '../hooks/useBluetoothStatus';
import { BLUETOOTH_GUIDANCE } from '../services/bluetoothGuidance';

interface BluetoothGuidanceSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Follows the status while it is open, so it leads the rider through each obstacle in turn. */
export function BluetoothGuidanceSheet({ isVisible, onClose }: BluetoothGuidanceSheetProps) {
  const { beaconScanner } = useServices();
  const { status, requestAccess } = useBluetoothStatus();
  if (!status) return null;

  const guidance = BLUETOOTH_GUIDANCE[status];
  let action = { label: 'Done', onPress: onClose };
  if (status === 'notRequested') {
    action = { label: 'Continue', onPress: requestAccess };
  } else if (guidance.steps.length > 0) {
    action = { label: 'Open settings', onPress: () => beaconScanner.openSystemSettings(status) };
  }
  return (
    <GuidanceSheet isVisible={isVisible} guidance={guidance} action={action} onClose={onClose} />
  );
}
