import { useState } from 'react';

import { ListRow } from '@/components/ListRow';

import { BluetoothGuidanceSheet } from './BluetoothGuidanceSheet';
import { useBluetoothStatus } from '../hooks/useBluetoothStatus';
import { BLUETOOTH_GUIDANCE } from '../services/bluetoothGuidance';

export function BluetoothSettingsRow() {
  const { status } = useBluetoothStatus();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="bluetooth"
        title="Bluetooth"
        value={status && BLUETOOTH_GUIDANCE[status].summary}
        onPress={() => setIsSheetVisible(true)}
      />
      <BluetoothGuidanceSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
